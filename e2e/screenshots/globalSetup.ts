import { createTestClock, startTestServer, TEST_NOW } from "../../backend/tests/support/testServer";
import { spendAiActions } from "../../backend/tests/support/usage";
import { RestClient } from "../../dev/restClient";
import { WEB_ROOTS } from "../support/app";
import { saveAccounts } from "./accounts";
import { seedCrowdedHousehold } from "./crowdedHousehold";
import { startDemoServer } from "./demoServer";

/** No family consents, so these hosts are only displayed. */
const AI_SERVER_SETTINGS = {
  MODEL_SERVER_URL: "http://models.wrenhouse.test/v1",
  MODEL_SERVER_MODEL: "unused",
  IMAGE_SERVER_URL: "http://images.wrenhouse.test/v1",
  IMAGE_SERVER_MODEL: "unused",
};

/** Returns a client in child mode. The request revokes the token of `adult`. */
async function enterChildMode(adult) {
  const { member } = await adult.get("/me");
  const child = (await adult.list("/members")).find(({ displayName }) =>
    displayName.startsWith("Maximiliana"),
  );
  await adult.request("PUT", `/members/${member.id}/pin`, { pin: "4417" });
  const { token } = await adult.post("/child-mode/enter", { memberId: child.id, pin: "4417" });
  return new RestClient(adult.baseUrl, token);
}

/** Starts one server with every optional service and one with none. Returns the teardown function. */
export default async function startServers() {
  const demoServer = await startDemoServer({ settings: AI_SERVER_SETTINGS });
  const { dana, alex, mia, robin } = demoServer.clients;
  await seedCrowdedHousehold(demoServer);
  const [freeFamily] = await robin.list("/families");
  await spendAiActions(demoServer, { family: freeFamily }, 20);

  const minimalServer = await startTestServer({
    clock: createTestClock(TEST_NOW, true),
    webRoots: WEB_ROOTS,
  });
  const wallParent = await minimalServer.createFamily();

  saveAccounts({
    crowdedParent: [demoServer, dana],
    crowdedAdult: [demoServer, alex],
    crowdedChild: [demoServer, mia],
    childMode: [demoServer, await enterChildMode(demoServer.signIn(alex.email))],
    parentAtLimit: [demoServer, robin],
    emptyParent: [minimalServer, await minimalServer.createFamily()],
    wallParent: [minimalServer, wallParent],
    emptyChild: [minimalServer, await minimalServer.joinFamily(wallParent, "child", "Mia")],
    newUser: [minimalServer, minimalServer.signIn("maximiliana.featherstonehaugh@mail.example.com")],
  });
  return () => Promise.all([demoServer.stop(), minimalServer.stop()]);
}

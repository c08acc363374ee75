import { runMeteredAction } from "../../src/services/plans/planLimits";
import { setBasePlan } from "../../src/services/plans/subscriptions";
import { createFamilyScope } from "../../src/services/scopes";
import { setUpServer } from "../support/setUpServer";
import { countAiActions, spendAiActions } from "../support/usage";

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

const runAction = (action = async () => "done") =>
  runMeteredAction(createFamilyScope(server.context, parent.family.id), "aiActions", action);

test("the 21st action of a free family is a 402 that names the limit", async () => {
  await spendAiActions(server, parent, 20);
  await expect(runAction()).rejects.toMatchObject({ status: 402, details: { limit: "aiActions" } });
});

test("simultaneous actions cannot pass the limit", async () => {
  await spendAiActions(server, parent, 18);
  await Promise.allSettled(Array.from({ length: 5 }, () => runAction()));
  expect(await countAiActions(parent)).toBe(20);
});

test("a failed action costs nothing", async () => {
  await expect(runAction(() => Promise.reject(new Error("reader failed")))).rejects.toThrow("reader failed");
  expect(await countAiActions(parent)).toBe(0);
});

test("the month turns at midnight in the family's zone", async () => {
  await spendAiActions(server, parent, 20);
  server.clock.set("2027-04-01T04:59:00Z");
  await expect(runAction()).rejects.toMatchObject({ status: 402 });
  server.clock.set("2027-04-01T05:00:00Z");
  await expect(runAction()).resolves.toBe("done");
});

test("premium lifts the limit", async () => {
  await spendAiActions(server, parent, 20);
  setBasePlan(server.context, parent.family.id, "premium");
  await expect(runAction()).resolves.toBe("done");
});

test("a server with no verifier refuses purchases", async () => {
  const response = await parent.send("POST", "/purchases", { proof: "anything" });
  expect(response).toMatchObject({ status: 409, body: { error: { code: "purchases_unavailable" } } });
});

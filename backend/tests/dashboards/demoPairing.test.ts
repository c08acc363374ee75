import { once } from "node:events";
import express from "express";
import { RestClient } from "../../../dev/restClient";
import { createTestLoginRouter } from "../../../dev/testLoginRouter";
import { TEST_LOGINS } from "../../../dev/testLogins";
import { addDemoPairing } from "../../../dev/wall/demoPairing";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
const PAIRING_REQUEST = { method: "POST", path: "/dashboards/pairing" };

let parent;
let toolsServer;
let transport;
beforeEach(async () => {
  parent = await server.createFamily({ email: TEST_LOGINS.dana.email });
  toolsServer = express().use(createTestLoginRouter(server.context)).listen(0, "127.0.0.1");
  await once(toolsServer, "listening");
  transport = addDemoPairing(
    ({ method, path, headers }) => new RestClient(server.url).send(method, path, undefined, headers),
    `http://127.0.0.1:${toolsServer.address().port}`,
  );
});
afterEach(() => void toolsServer.close());

test("the dev wall pairs itself with the demo family", async () => {
  await transport(PAIRING_REQUEST);
  expect(await parent.list("/dashboards")).toMatchObject([{ name: "Kitchen" }]);
});

test("a dev wall that was removed while open stays unpaired", async () => {
  const { token } = (await transport(PAIRING_REQUEST)).body;
  await transport({ method: "GET", path: "/dashboards/view", headers: { authorization: `Bearer ${token}` } });
  const [dashboard] = await parent.list("/dashboards");
  await parent.delete(`/dashboards/${dashboard.id}`);

  await transport(PAIRING_REQUEST);
  expect(await parent.list("/dashboards")).toEqual([]);
});

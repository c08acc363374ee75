import { createServer } from "node:http";
import { once } from "node:events";
import { createAxiosTransport } from "@wrenhouse/client";
import { HOUR_MS, taskCollection } from "@wrenhouse/domain";
import { setUpServer } from "../../../backend/tests/support/setUpServer";
import { listTitles, NETWORKS, startDevice, waitUntil } from "./support/testDevice";

const server = setUpServer();
let parent;
let device;
beforeEach(async () => {
  parent = await server.createFamily();
  device = await startDevice(server, parent, { hasSocket: true });
});

const isOnline = () => device.engine.connection.store.getState().isOnline;

test("an offline edit survives a restart with no network", async () => {
  await parent.post("/tasks", { title: "Pulled" });
  await device.reconnect();
  device.network = NETWORKS.offline;
  await device.addTask("Unsent");
  await device.restart();
  expect(listTitles(device.listRecords())).toEqual(["Pulled", "Unsent"]);
});

test("a request that hangs counts as offline and keeps its edit", async () => {
  const silentServer = createServer(() => {})
    .listen(0, "127.0.0.1")
    .unref();
  await once(silentServer, "listening");
  const transport = createAxiosTransport(`http://127.0.0.1:${silentServer.address().port}`);
  device.network = (request) => transport({ ...request, timeoutMs: request.timeoutMs / 100 });
  await device.addTask("Buy milk");
  await waitUntil(() => !isOnline());
  expect(device.engine.outbox.countWaiting()).toBe(1);
});

test("a captive portal's 200 is not an acknowledgement", async () => {
  device.network = async () => ({ status: 200, body: "<html>Sign in to Wi-Fi</html>" });
  await device.addTask("Buy milk");
  await device.engine.synchronize();
  expect(device.engine.outbox.countWaiting()).toBe(1);
});

test("the device comes back online by itself after a screen's own request failed", async () => {
  device = await startDevice(server, parent);
  device.network = NETWORKS.offline;
  await expect(device.engine.connection.get("/me")).rejects.toThrow("No response");
  device.network = NETWORKS.healthy;
  expect(isOnline()).toBe(false);
  await waitUntil(isOnline);
});

test("a response that arrives an hour late does not set the corrected clock back", async () => {
  device = await startDevice(server, parent, { clockSkewMs: 5 * HOUR_MS });
  device.network = (_request, send) => send().finally(() => server.clock.advance(HOUR_MS));
  await device.engine.connection.get("/me");
  expect(device.engine.connection.getServerTime()).toBe(server.clock.now());
});

describe("after a 401 with five edits waiting", () => {
  const TITLES = ["A", "B", "C", "D", "E"];
  beforeEach(async () => {
    device.network = NETWORKS.offline;
    for (const title of TITLES) await device.addTask(title);
    await parent.post("/auth/sign-out");
    await device.reconnect();
    await waitUntil(() => device.isSignedOut);
  });

  test("the cache is gone from storage", () => {
    expect(device.dumpStorage()).not.toContain("Test Home");
  });

  test("all five land when the same person signs in", async () => {
    const sameParent = server.signIn(parent.email);
    await device.signIn({ ...parent, token: sameParent.token });
    await device.reconnect();
    expect(listTitles(await sameParent.list("/tasks"))).toEqual(TITLES);
  });

  test("another person neither sees nor sends them", async () => {
    const partner = await server.joinFamily(server.signIn(parent.email), "adult", "Alex");
    await device.signIn(partner);
    await device.reconnect();
    expect([device.listRecords(), await partner.list("/tasks")]).toEqual([[], []]);
  });
});

describe("a delete that can be undone", () => {
  let undoDelete;
  beforeEach(async () => {
    const { id } = await parent.post("/tasks", { title: "Held" });
    await device.reconnect();
    undoDelete = await device.engine.writer.deleteRecord(taskCollection, id);
    await device.addTask("Later");
    await device.reconnect();
  });
  // Cancels the hold's timer.
  afterEach(() => undoDelete());

  test("holds later entries, so that the order is kept", async () => {
    expect(listTitles(await parent.list("/tasks"))).toEqual(["Held"]);
  });

  test("never reaches the server once undone", async () => {
    await undoDelete();
    await waitUntil(() => device.engine.outbox.entries.length === 0);
    expect(listTitles(await parent.list("/tasks"))).toEqual(["Held", "Later"]);
  });

  test("is sent when the undo window ends, and can then not be undone", async () => {
    await waitUntil(() => device.engine.outbox.entries.length === 0);
    expect([await undoDelete(), listTitles(await parent.list("/tasks"))]).toEqual([false, ["Later"]]);
  });

  test("is sent after a restart", async () => {
    await device.restart();
    await device.reconnect();
    expect(listTitles(await parent.list("/tasks"))).toEqual(["Later"]);
  });
});

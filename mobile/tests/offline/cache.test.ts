import { dashboardCollection, taskCollection } from "@wrenhouse/domain";
import { pairDashboard } from "../../../backend/tests/support/dashboards";
import { setUpServer } from "../../../backend/tests/support/setUpServer";
import { listTitles, NETWORKS, startDevice, waitUntil } from "./support/testDevice";

const server = setUpServer();
let parent;
let device;
beforeEach(async () => {
  parent = await server.createFamily();
  device = await startDevice(server, parent);
});

const listStoredCacheKeys = () => [...device.storage.values.keys()].filter((key) => key.includes("/cache/"));

function failStorageWrites(shouldFail) {
  const { setMany } = device.storage;
  device.storage.setMany = (entries) =>
    entries.some(([key]) => shouldFail(key))
      ? Promise.reject(new Error("Storage is full"))
      : setMany(entries);
}

test("a partner's edit arrives by a socket hint", async () => {
  device = await startDevice(server, parent, { hasSocket: true });
  for (const title of ["First", "Second"]) {
    await parent.post("/tasks", { title });
    await waitUntil(() => listTitles(device.listRecords()).includes(title));
  }
  expect(device.listRecords()).toHaveLength(2);
});

test("catching up after a restart pulls only the collection that changed", async () => {
  await parent.post("/tasks", { title: "Buy milk" });
  await device.restart();
  device.network = jest.fn(NETWORKS.healthy);
  await device.engine.synchronize();
  expect(device.network.mock.calls.map(([{ path }]) => path.split("?")[0])).toEqual(["/changes", "/tasks"]);
});

test("a change whose pull failed is pulled at the next catch-up", async () => {
  await parent.post("/tasks", { title: "Buy milk" });
  device.network = (request, send) => (request.path.startsWith("/tasks") ? NETWORKS.offline() : send());
  await device.engine.synchronize();
  await device.reconnect();
  expect(listTitles(device.listRecords())).toEqual(["Buy milk"]);
});

test("a failed cache write drops the stored cache and keeps the outbox", async () => {
  device.network = (request, send) => (request.method === "GET" ? send() : NETWORKS.offline());
  await device.addTask("Unsent");
  await parent.post("/tasks", { title: "Pulled" });
  failStorageWrites((key) => key.includes("/cache/"));
  await device.engine.pull([taskCollection]);
  expect(listStoredCacheKeys()).toEqual([]);

  await device.restart();
  await device.reconnect();
  expect(listTitles(device.listRecords())).toEqual(["Pulled", "Unsent"]);
});

test("the stored cache makes room for an edit when storage is full", async () => {
  device.network = NETWORKS.offline;
  failStorageWrites(() => listStoredCacheKeys().length > 0);
  await device.addTask("Buy milk");
  expect(device.dumpStorage()).toContain("Buy milk");
});

test("an edit that cannot be stored is rejected and never shown", async () => {
  failStorageWrites(() => true);
  await expect(device.addTask("Buy milk")).rejects.toThrow("Storage is full");
  expect(device.listRecords()).toEqual([]);
});

test("a corrupt cache is dropped and pulled again", async () => {
  // The persist library logs the parse error.
  for (const method of ["error", "warn"]) jest.spyOn(console, method).mockImplementationOnce(() => {});
  await parent.post("/tasks", { title: "Pulled" });
  await device.reconnect();
  device.storage.values.set(listStoredCacheKeys()[0], "{ truncated");
  await device.restart();
  await device.reconnect();
  expect(listTitles(device.listRecords())).toEqual(["Pulled"]);
});

test("an edit is shown after a crash at any point between storing it and retiring it", async () => {
  const storageStates = [];
  for (const method of ["setMany", "removeMany"]) {
    const write = device.storage[method];
    device.storage[method] = (values) =>
      write(values).then(() => storageStates.push(new Map(device.storage.values)));
  }
  await device.addTask("Buy milk");
  await device.reconnect();

  for (const values of [...storageStates]) {
    device.storage = { values };
    await device.restart();
    expect(listTitles(device.listRecords())).toEqual(["Buy milk"]);
  }
});

test("a pull that ends after the engine stopped writes nothing to storage", async () => {
  await parent.post("/tasks", { title: "Pulled late" });
  device.network = (_request, send) => send().finally(() => device.engine.stop());
  await device.engine.pull([taskCollection]);
  expect(device.dumpStorage()).not.toContain("Pulled late");
});

describe("when an adult becomes a child", () => {
  beforeEach(async () => {
    const adult = await server.joinFamily(parent, "adult", "Alex");
    await parent.post("/tasks", { title: "Hidden task" });
    await parent.post("/tasks", { title: "Own task", assigneeId: adult.member.id });
    await pairDashboard(parent, "Hidden screen");
    device = await startDevice(server, adult);
    await parent.patch(`/members/${adult.member.id}`, { role: "child" });
    await device.reconnect();
  });

  test("the device shows only what a child may see", () => {
    expect([listTitles(device.listRecords()), device.listRecords(dashboardCollection)]).toEqual([
      ["Own task"],
      [],
    ]);
  });

  test("the hidden records leave its storage", () => {
    expect(device.dumpStorage()).not.toContain("Hidden");
  });
});

import { mealSlotCollection } from "@wrenhouse/domain";
import { setUpServer } from "../../../backend/tests/support/setUpServer";
import { listTitles, NETWORKS, startDevice } from "./support/testDevice";

const server = setUpServer();
let parent;
let device;
beforeEach(async () => {
  parent = await server.createFamily();
  device = await startDevice(server, parent);
  device.network = NETWORKS.offline;
});

async function attemptSends(attemptCount, network = NETWORKS.healthy) {
  await Promise.allSettled([device.engine.sender.sendEntries()]);
  device.network = network;
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await Promise.allSettled([device.engine.sender.sendEntries()]);
}

test("a refused create and its edits become one notice with the latest text", async () => {
  const { id } = await device.addTask("First title", { assigneeId: crypto.randomUUID() });
  await device.editTask(id, { title: "Second title" });
  await device.addTask("Unrelated");
  await device.reconnect();
  await device.restart();
  expect(device.listRefusals()).toMatchObject([
    { body: { title: "Second title" }, refusalReason: "That member could not be found." },
  ]);
  expect(listTitles(device.listRecords())).toEqual(["Unrelated"]);
});

test("a refused write to a derived id does not take the next write with it", async () => {
  const slot = { date: "2027-03-10", meal: "dinner" };
  await device.engine.writer.createRecord(mealSlotCollection, { ...slot, recipeId: crypto.randomUUID() });
  await device.engine.writer.createRecord(mealSlotCollection, { ...slot, note: "Tacos" });
  await device.reconnect();
  expect(await parent.list("/meal-slots")).toMatchObject([{ note: "Tacos" }]);
});

test.each([
  [{ title: "Typed text" }, 1],
  [{ points: 5 }, 0],
])("the edit %j of a deleted record leaves %i notices", async (changes, noticeCount) => {
  const { id } = await parent.post("/tasks", { title: "Feed the dog" });
  await parent.delete(`/tasks/${id}`);
  await device.editTask(id, changes);
  await device.reconnect();
  expect(device.engine.outbox.entries).toHaveLength(noticeCount);
});

test.each([429, 500, 503])("an entry is kept while the whole server answers %i", async (status) => {
  await device.addTask("Buy milk");
  await attemptSends(8, async () => ({ status, body: {}, serverTimeMs: server.clock.now() }));
  expect([device.engine.outbox.countWaiting(), device.engine.sender.store.getState().isStalled]).toEqual([
    1,
    true,
  ]);
});

describe("an entry on which a healthy server fails", () => {
  let internalErrorCount;
  const executeSql = (sql) => server.context.database.connection.exec(sql);

  beforeEach(async () => {
    server.context.logger.level = "silent";
    executeSql(`CREATE TRIGGER fail_insert BEFORE INSERT ON tasks WHEN new.title = 'Failing'
      BEGIN SELECT raise(ABORT, 'injected failure'); END`);
    await device.addTask("Failing");
    await device.addTask("Next");
    internalErrorCount = 0;
    await attemptSends(8, async (_request, send) => {
      const response = await send();
      if (response.status === 500) internalErrorCount += 1;
      return response;
    });
  });

  test("is set aside after five 500s, so that the next entry lands", async () => {
    expect([internalErrorCount, listTitles(await parent.list("/tasks"))]).toEqual([5, ["Next"]]);
  });

  test("can be sent again by hand", async () => {
    executeSql("DROP TRIGGER fail_insert");
    device.engine.writer.releaseEntry(device.listRefusals().find((entry) => entry.isRetryable).id);
    await device.reconnect();
    expect(listTitles(device.listRecords())).toEqual(["Failing", "Next"]);
  });
});

test("a refusal that arrives after signing out stores nothing", async () => {
  await device.addTask("Private text", { assigneeId: crypto.randomUUID() });
  await attemptSends(1, (_request, send) => device.engine.wipe().then(send));
  expect(device.dumpStorage()).toBe("");
});

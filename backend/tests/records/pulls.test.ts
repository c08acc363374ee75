import { randomUUID } from "node:crypto";
import { createRecord } from "../../src/services/records/recordCommands";
import { insertRecords } from "../../src/services/records/recordStore";
import { reminderRules } from "../../src/services/reminders/reminderRules";
import { createCaller } from "../../src/services/scopes";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

test("a cursor returns only what changed after it", async () => {
  await parent.post("/tasks", { title: "Unchanged" });
  const deleted = await parent.post("/tasks", { title: "Deleted" });
  const { cursor } = await parent.get("/tasks");
  await parent.post("/tasks", { title: "Added" });
  await parent.delete(`/tasks/${deleted.id}`);
  expect(await parent.get(`/tasks?since=${cursor}`)).toMatchObject({
    items: [{ title: "Added" }],
    removed: [deleted.id],
    more: false,
  });
});

test("a large collection arrives in pages, each record once", async () => {
  const caller = createCaller(server.context, parent.member);
  for (let index = 0; index < 2100; index++)
    createRecord(caller, reminderRules, { title: `Reminder ${index}` });
  const titles = (await parent.list("/reminders")).map((reminder) => reminder.title);
  expect((await parent.get("/reminders")).more).toBe(true);
  expect([titles.length, new Set(titles).size]).toEqual([2100, 2100]);
});

test("a bulk insert that is larger than a page arrives complete after an earlier cursor", async () => {
  const caller = createCaller(server.context, parent.member);
  const reminder = createRecord(caller, reminderRules, { title: "Water the plants" });
  const { cursor } = await parent.get("/reminders");
  const copies = Array.from({ length: 2100 }, () => ({ ...reminder, id: randomUUID() }));
  insertRecords(caller, reminderRules, copies);

  const pulledIds = [];
  let page = { cursor, more: true, items: [] };
  while (page.more) {
    page = await parent.get(`/reminders?since=${page.cursor}`);
    pulledIds.push(...page.items.map(({ id }) => id));
  }
  expect(pulledIds).toEqual(copies.map(({ id }) => id));
});

test("a record that a child may no longer see arrives in removed", async () => {
  const child = await server.joinFamily(parent, "child", "Sam");
  const task = await parent.post("/tasks", { title: "Dishes", assigneeId: child.member.id });
  const { cursor } = await child.get("/tasks");
  await parent.patch(`/tasks/${task.id}`, { assigneeId: parent.member.id });
  expect(await child.get(`/tasks?since=${cursor}`)).toMatchObject({ items: [], removed: [task.id] });
});

describe("a cursor gives 410", () => {
  test("after the member's role changes", async () => {
    const adult = await server.joinFamily(parent, "adult", "Alex");
    const { cursor } = await adult.get("/tasks");
    await parent.patch(`/members/${adult.member.id}`, { role: "child" });
    expect((await adult.send("GET", `/tasks?since=${cursor}`)).status).toBe(410);
  });

  test("after the database's epoch changes", async () => {
    const { cursor } = await parent.get("/tasks");
    server.context.database.prepare("UPDATE database_epoch SET epoch = 'restored'").run();
    expect((await parent.send("GET", `/tasks?since=${cursor}`)).status).toBe(410);
  });

  test("if it is ahead of the server", async () => {
    const { cursor } = await parent.get("/tasks");
    expect((await parent.send("GET", `/tasks?since=${cursor}000`)).status).toBe(410);
  });
});

import { eventRules } from "../../src/services/calendar/eventRules";
import { createRecord } from "../../src/services/records/recordCommands";
import { createCaller } from "../../src/services/scopes";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
let parent;
let child;
beforeEach(async () => {
  parent = await server.createFamily();
  child = await parent.post("/members", { displayName: "Sam", role: "child" });
});

/** Removes the child, and returns the first page of what that changed at `path`. */
async function pullAfterRemoval(path) {
  const { cursor } = await parent.get("/changes");
  await parent.delete(`/members/${child.id}`);
  return parent.get(`${path}?since=${cursor}`);
}

test("a removed member leaves a list, whose other ids keep their order", async () => {
  const sibling = await parent.post("/members", { displayName: "Mia", role: "child" });
  const memberIds = [sibling.id, child.id, parent.member.id];
  await parent.post("/events", { title: "Picnic", start: "2027-03-12", memberIds });
  expect((await pullAfterRemoval("/events")).items).toMatchObject([
    { memberIds: [sibling.id, parent.member.id] },
  ]);
});

test("a record that does not name the removed member is unchanged", async () => {
  await parent.post("/events", { title: "Picnic", start: "2027-03-12", memberIds: [parent.member.id] });
  expect((await pullAfterRemoval("/events")).items).toEqual([]);
});

test("more cleared records than fit in a page all arrive", async () => {
  const caller = createCaller(server.context, parent.member);
  for (let index = 0; index < 1100; index++)
    createRecord(caller, eventRules, { title: "Swim", start: "2027-03-12", memberIds: [child.id] });
  const firstPage = await pullAfterRemoval("/events");
  const secondPage = await parent.get(`/events?since=${firstPage.cursor}`);
  expect(firstPage.items.length + secondPage.items.length).toBe(1100);
});

test("each record that is deleted with the member arrives in removed", async () => {
  for (const title of ["Feed the cat", "Make the bed"]) {
    const task = await parent.post("/tasks", { title, assigneeId: child.id, points: 5 });
    await parent.post(`/tasks/${task.id}/complete`);
  }
  const [firstEntry, secondEntry] = await parent.list("/point-entries");
  const { removed } = await pullAfterRemoval("/point-entries");
  expect(removed.toSorted()).toEqual([firstEntry.id, secondEntry.id].toSorted());
});

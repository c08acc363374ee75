import { proposeDrafts } from "../../src/services/drafts/proposeDrafts";
import { createCaller } from "../../src/services/scopes";
import { sendAction, setUpChores } from "./setUpChores";

const home = setUpChores();

async function addFinishedTask(fields = {}) {
  const task = await home.addTask(fields);
  await sendAction(home.sam, task, "complete");
  return task;
}

describe("a task that needs no approval", () => {
  test("pays its assignee once when two people complete it", async () => {
    await sendAction(home.parent, await addFinishedTask(), "complete");
    expect([await home.getBalance(), await home.getBalance(home.parent)]).toEqual([10, 0]);
  });

  test("reverses what it paid on undo, even after its points and assignee were edited", async () => {
    const task = await addFinishedTask();
    await home.parent.patch(`/tasks/${task.id}`, { points: 3, assigneeId: home.mia.member.id });
    await sendAction(home.parent, task, "reopen");
    expect(await home.parent.list("/point-entries")).toMatchObject([
      { memberId: home.sam.member.id, delta: 10, reason: "task", refId: task.id },
      { memberId: home.sam.member.id, delta: -10, reason: "task", refId: task.id },
    ]);
  });

  test("keeps its points when it is deleted", async () => {
    await home.parent.delete(`/tasks/${(await addFinishedTask()).id}`);
    expect(await home.getBalance()).toBe(10);
  });

  test("ignores a completion that is older than an undo", async () => {
    const task = await home.addTask();
    await sendAction(home.parent, task, "reopen", "2027-03-10T14:00:00Z");
    const { body } = await sendAction(home.sam, task, "complete", "2027-03-10T13:00:00Z");
    expect(body.status).toBe("open");
  });
});

describe("a task that needs approval", () => {
  const addAwaitingTask = () => addFinishedTask({ requiresApproval: true });

  test("pays nothing before approval", async () => {
    await addAwaitingTask();
    expect(await home.listTasks("awaiting_approval")).toHaveLength(1);
    expect(await home.getBalance()).toBe(0);
  });

  test("pays once when it is approved twice", async () => {
    const task = await addAwaitingTask();
    await sendAction(home.parent, task, "approve");
    expect((await sendAction(home.parent, task, "approve")).body.status).toBe("done");
    expect(await home.getBalance()).toBe(10);
  });

  test("pays the child at once when an adult completes it", async () => {
    await sendAction(home.parent, await home.addTask({ requiresApproval: true }), "complete");
    expect(await home.getBalance()).toBe(10);
  });

  test("cannot be approved after the child has undone it", async () => {
    const task = await addAwaitingTask();
    await sendAction(home.sam, task, "reopen");
    expect((await sendAction(home.parent, task, "approve")).status).toBe(409);
  });

  test("goes back to the child with the reason, and can be completed again", async () => {
    const task = await addAwaitingTask();
    await home.parent.post(`/tasks/${task.id}/reject`, { reason: "Fill the water bowl too" });
    expect(await home.sam.list("/tasks")).toMatchObject([
      { status: "rejected", rejectionReason: "Fill the water bowl too" },
    ]);
    const { body } = await sendAction(home.sam, task, "complete");
    expect(body).toMatchObject({ status: "awaiting_approval", rejectionReason: null });
  });

  test("can be undone after approval only by an adult", async () => {
    const task = await addAwaitingTask();
    await sendAction(home.parent, task, "approve");
    expect((await sendAction(home.sam, task, "reopen")).status).toBe(403);
    expect((await sendAction(home.parent, task, "reopen")).body.status).toBe("open");
  });
});

describe("a child", () => {
  test("cannot complete a sibling's task", async () => {
    expect((await sendAction(home.mia, await home.addTask(), "complete")).status).toBe(403);
  });

  test("sees none of a sibling's tasks or points", async () => {
    await addFinishedTask();
    expect(await home.mia.list("/tasks")).toEqual([]);
    expect(await home.mia.list("/point-entries")).toEqual([]);
    expect((await home.mia.list("/members")).map((member) => member.pointsBalance)).toEqual([0, 0, 0]);
  });
});

test("a removed member's tasks become unassigned", async () => {
  await home.addTask();
  await home.parent.delete(`/members/${home.sam.member.id}`);
  expect(await home.listTasks("open")).toMatchObject([{ assigneeId: null }]);
});

test("an edit cannot set the status", async () => {
  const { id } = await home.addTask();
  expect((await home.parent.patch(`/tasks/${id}`, { status: "done" })).status).toBe("open");
});

test("a draft that repeats an open task is marked as its duplicate", async () => {
  const { id, assigneeId } = await home.addTask();
  const caller = createCaller(home.server.context, home.parent.member);
  const proposal = { kind: "task", payload: { title: "feed the DOG", assigneeId }, rawText: "" };
  expect(proposeDrafts(caller, { origin: "voice", batchId: null }, [proposal])[0].duplicateOfId).toBe(id);
});

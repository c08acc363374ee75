import { sendAction, setUpChores } from "./setUpChores";

const [WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = ["2027-03-10", "2027-03-11", "2027-03-12", "2027-03-13"];
const WEDNESDAY_EDIT_HEADERS = { "x-edited-at": `${WEDNESDAY}T17:00:00Z` };

const home = setUpChores();

let task;
beforeEach(async () => {
  task = await home.addTask({ repeat: "daily", dueAt: WEDNESDAY });
});

const startDay = (day) => home.runJobsAt(`${day}T16:00:00Z`);
const getOpenInstance = async () => (await home.listTasks("open"))[0];
const sendWednesdayEdit = (changes) =>
  home.parent.send("PATCH", `/tasks/${task.id}`, changes, WEDNESDAY_EDIT_HEADERS);
const sendWednesdayDelete = () =>
  home.parent.send("DELETE", `/tasks/${task.id}`, undefined, WEDNESDAY_EDIT_HEADERS);

test("a chore that was postponed by a day is still to do when the edit arrives on that day", async () => {
  await startDay(THURSDAY);
  await sendWednesdayEdit({ dueAt: THURSDAY });
  expect(await home.listDueDates("open")).toEqual([THURSDAY]);
});

test("an edit of an instance that has awaited approval for days changes only that instance", async () => {
  await home.parent.patch(`/tasks/${task.id}`, { requiresApproval: true });
  await sendAction(home.sam, task, "complete");
  await startDay(FRIDAY);
  await home.parent.patch(`/tasks/${task.id}`, { points: 3 });
  expect(await getOpenInstance()).toMatchObject({ points: 10 });
});

test("an undo after an edit still removes the next instance", async () => {
  await sendAction(home.sam, task, "complete");
  await home.parent.patch(`/tasks/${task.id}`, { points: 3, repeat: "weekly" });
  await sendAction(home.sam, task, "reopen");
  expect(await home.listDueDates("open")).toEqual([WEDNESDAY]);
});

test("repeats can be stopped and restarted after the next instance was edited", async () => {
  await sendAction(home.sam, task, "complete");
  await home.parent.patch(`/tasks/${(await getOpenInstance()).id}`, { points: 3 });
  await home.parent.patch(`/tasks/${task.id}`, { repeat: "none" });
  await home.parent.patch(`/tasks/${task.id}`, { repeat: "daily" });
  expect(await home.listDueDates("open")).toEqual([THURSDAY]);
});

describe("a change from Wednesday that arrives on Friday", () => {
  beforeEach(() => startDay(FRIDAY));

  test.each([
    ["title and points", { title: "Feed the cat", points: 3 }, { title: "Feed the cat", points: 3 }],
    ["time of day", { dueAt: `${WEDNESDAY}T23:00:00Z` }, { dueAt: `${FRIDAY}T23:00:00.000Z` }],
  ])("sets the current instance's %s", async (_fields, changes, expectedFields) => {
    await sendWednesdayEdit(changes);
    expect(await home.listTasks("open")).toMatchObject([expectedFields]);
  });

  test.each([
    ["stops the repeats", { repeat: "none" }, [WEDNESDAY]],
    ["makes the series weekly", { repeat: "weekly" }, [WEDNESDAY, "2027-03-17"]],
    ["postpones the series", { dueAt: SATURDAY }, [SATURDAY]],
  ])("%s", async (_change, changes, expectedDueDates) => {
    await sendWednesdayEdit(changes);
    expect(await home.listDueDates("open")).toEqual(expectedDueDates);
  });

  test("counts a new rotation's turns from Wednesday", async () => {
    await sendWednesdayEdit({ rotation: [home.sam, home.parent, home.mia].map(({ member }) => member.id) });
    expect(await getOpenInstance()).toMatchObject({ assigneeId: home.mia.member.id });
  });

  test("makes a Done for Thursday pay the new assignee", async () => {
    const { body } = await sendWednesdayEdit({ assigneeId: home.mia.member.id });
    await sendAction(home.parent, { id: body.nextInstanceId }, "complete", `${THURSDAY}T17:00:00Z`);
    expect([await home.getBalance(home.sam), await home.getBalance(home.mia)]).toEqual([0, 10]);
  });

  test("does not revive a series that was deleted meanwhile", async () => {
    await home.parent.delete(`/tasks/${(await getOpenInstance()).id}`);
    await sendWednesdayEdit({ dueAt: SATURDAY });
    expect(await home.listTasks("open")).toEqual([]);
  });

  test("leaves no missed days if it is a delete", async () => {
    await sendWednesdayDelete();
    expect(await home.parent.list("/tasks")).toEqual([]);
  });
});

describe("after another edit on Thursday, an edit from Wednesday", () => {
  beforeEach(async () => {
    await startDay(THURSDAY);
    await home.parent.patch(`/tasks/${(await getOpenInstance()).id}`, { points: 7, repeat: "weekly" });
    await startDay("2027-03-18");
  });

  test("changes only the other fields", async () => {
    await sendWednesdayEdit({ title: "Feed the cat", points: 3 });
    expect(await home.listTasks("open")).toMatchObject([{ title: "Feed the cat", points: 7 }]);
  });

  test("does not replace the schedule", async () => {
    await sendWednesdayEdit({ dueAt: "2027-03-20" });
    expect(await home.listDueDates("open")).toEqual(["2027-03-18"]);
  });
});

describe("after the child's Done on Thursday, a change from Wednesday", () => {
  beforeEach(async () => {
    await startDay(THURSDAY);
    await sendAction(home.sam, await getOpenInstance(), "complete");
  });

  test("reaches the instance after the done one", async () => {
    await sendWednesdayEdit({ assigneeId: home.mia.member.id, points: 3 });
    expect(await getOpenInstance()).toMatchObject({ assigneeId: home.mia.member.id, points: 3 });
  });

  test("leaves the done instance unchanged", async () => {
    await sendWednesdayEdit({ assigneeId: home.mia.member.id, points: 3 });
    expect(await home.listTasks("done")).toMatchObject([{ assigneeId: home.sam.member.id, points: 10 }]);
  });

  test.each([
    ["stops the repeats", { repeat: "none" }, []],
    ["makes the series weekly", { repeat: "weekly" }, ["2027-03-17"]],
    ["postpones the series", { dueAt: SATURDAY }, [SATURDAY, "2027-03-14"]],
    ["adds no second chore for Thursday", { dueAt: THURSDAY }, [FRIDAY]],
  ])("%s", async (_change, changes, expectedDueDates) => {
    await sendWednesdayEdit(changes);
    expect(await home.listDueDates("open")).toEqual(expectedDueDates);
  });

  test("is refused if it restarts the repeats that an earlier one stopped", async () => {
    await sendWednesdayEdit({ repeat: "none" });
    const response = await sendWednesdayEdit({ repeat: "daily" });
    expect(response).toMatchObject({ status: 409, body: { error: { code: "task_series_ended" } } });
  });

  test("keeps the done instance if it is a delete", async () => {
    await sendWednesdayDelete();
    expect(await home.parent.list("/tasks")).toMatchObject([{ dueAt: THURSDAY, status: "done" }]);
  });
});

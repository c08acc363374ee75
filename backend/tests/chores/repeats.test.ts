import { sendAction, setUpChores } from "./setUpChores";

const home = setUpChores();

const addDailyTask = (fields = {}) => home.addTask({ repeat: "daily", dueAt: "2027-03-10", ...fields });

async function completeOpenInstance() {
  await sendAction(home.parent, (await home.listTasks("open"))[0], "complete");
  return (await home.listTasks("open"))[0];
}

describe("completion", () => {
  test("weekly, due Monday 4 January and done on the 20th, leaves one open, due the 25th", async () => {
    home.server.clock.set("2027-01-04T15:00:00Z");
    const task = await home.addTask({ repeat: "weekly", dueAt: "2027-01-04" });
    await home.runJobsAt("2027-01-20T15:00:00Z");
    await sendAction(home.sam, task, "complete");
    expect(await home.listDueDates("open")).toEqual(["2027-01-25"]);
  });

  test("monthly from 31 January gives 28 February, then 31 March", async () => {
    home.server.clock.set("2027-01-31T15:00:00Z");
    await home.addTask({ repeat: "monthly", dueAt: "2027-01-31" });
    expect((await completeOpenInstance()).dueAt).toBe("2027-02-28");
    expect((await completeOpenInstance()).dueAt).toBe("2027-03-31");
  });

  test("done, undone leaves only the original", async () => {
    const task = await addDailyTask();
    for (const action of ["complete", "reopen"]) await sendAction(home.sam, task, action);
    expect(await home.listDueDates("open")).toEqual(["2027-03-10"]);
  });

  test("done, undone, done leaves one next instance", async () => {
    const task = await addDailyTask();
    for (const action of ["complete", "reopen", "complete"]) await sendAction(home.sam, task, action);
    expect(await home.listDueDates("open")).toEqual(["2027-03-11"]);
  });

  test("a rotation starts with its first member and wraps around", async () => {
    const rotation = [home.mia.member.id, home.sam.member.id];
    const instances = [
      await addDailyTask({ assigneeId: null, rotation }),
      await completeOpenInstance(),
      await completeOpenInstance(),
    ];
    expect(instances.map((task) => task.assigneeId)).toEqual([...rotation, rotation[0]]);
  });

  test("a child cannot complete tomorrow's instance today", async () => {
    await addDailyTask();
    expect((await sendAction(home.sam, await completeOpenInstance(), "complete")).status).toBe(409);
  });
});

describe("the passing of time", () => {
  test("five days with the server off leave one open daily chore", async () => {
    await addDailyTask();
    await home.runJobsAt("2027-03-15T15:00:00Z");
    await home.server.runJobs();
    expect(await home.listDueDates("open")).toEqual(["2027-03-15"]);
  });

  test("the days on which the server was off count as missed", async () => {
    await addDailyTask();
    await home.runJobsAt("2027-03-13T15:00:00Z");
    expect(await home.listDueDates("missed")).toEqual(["2027-03-10", "2027-03-11", "2027-03-12"]);
  });

  test("a year with the server off adds only the last 90 days as missed", async () => {
    await addDailyTask();
    await home.runJobsAt("2028-03-10T15:00:00Z");
    home.parent = home.server.signIn(home.parent.email);
    expect(await home.listTasks("missed")).toHaveLength(1 + 90);
  });

  test("a series that is added with a past date has no instances for the days between", async () => {
    await addDailyTask({ dueAt: "2027-03-01" });
    await home.server.runJobs();
    expect(await home.listDueDates("missed")).toEqual(["2027-03-01"]);
  });

  test("an instance stays overdue until the next one's day begins in the family's zone", async () => {
    await home.addTask({ repeat: "weekly", dueAt: "2027-03-10" });
    await home.runJobsAt("2027-03-16T23:59:00-05:00");
    expect(await home.listDueDates("open")).toEqual(["2027-03-10", "2027-03-17"]);
    await home.runJobsAt("2027-03-17T00:00:00-05:00");
    expect(await home.listDueDates("open")).toEqual(["2027-03-17"]);
  });

  test("a completion made offline pays once after the instance was missed", async () => {
    const task = await addDailyTask();
    await home.runJobsAt("2027-03-12T15:00:00Z");
    await sendAction(home.sam, task, "complete", "2027-03-10T20:00:00Z");
    expect(await home.getBalance()).toBe(10);
    expect(await home.listDueDates("open")).toEqual(["2027-03-12"]);
  });

  test.each([
    ["online", undefined, 409],
    ["offline", "2027-03-11T20:00:00Z", 200],
  ])("a child's %s completion of an instance missed days ago", async (_mode, editedAt, expectedStatus) => {
    const task = await addDailyTask();
    await home.runJobsAt("2027-03-11T15:00:00Z");
    await home.runJobsAt("2027-03-12T15:00:00Z");
    expect((await sendAction(home.sam, task, "complete", editedAt)).status).toBe(expectedStatus);
  });

  test("an instance that awaits approval is never missed", async () => {
    await sendAction(home.sam, await addDailyTask({ requiresApproval: true }), "complete");
    await home.runJobsAt("2027-03-20T15:00:00Z");
    expect(await home.listDueDates("awaiting_approval")).toEqual(["2027-03-10"]);
  });

  test("an instance rejected a day late stays with the child for that day", async () => {
    const task = await addDailyTask({ requiresApproval: true });
    await sendAction(home.sam, task, "complete");
    await home.runJobsAt("2027-03-11T15:00:00Z");
    await sendAction(home.parent, task, "reject");
    await home.runJobsAt("2027-03-11T23:00:00Z");
    expect(await home.listDueDates("rejected")).toEqual(["2027-03-10"]);
  });

  test("a one-off stays overdue", async () => {
    await home.addTask({ dueAt: "2027-03-10" });
    await home.runJobsAt("2027-04-10T15:00:00Z");
    expect(await home.listDueDates("open")).toEqual(["2027-03-10"]);
  });
});

describe("an adult's changes", () => {
  test("a series with no date starts on its first weekday from today", async () => {
    expect((await home.addTask({ repeat: "weekly", weekdays: [1, 5] })).dueAt).toBe("2027-03-12");
  });

  test("a series from a device whose clock is years slow starts today", async () => {
    const headers = { "x-edited-at": "2001-01-01T00:00:00Z" };
    await home.parent.send("POST", "/tasks", { title: "Dishes", repeat: "daily" }, headers);
    await home.server.runJobs();
    expect(await home.parent.list("/tasks")).toMatchObject([{ dueAt: "2027-03-10", status: "open" }]);
  });

  test("a skip brings the next instance and pays nothing", async () => {
    await sendAction(home.parent, await addDailyTask(), "skip");
    expect(await home.listDueDates("open")).toEqual(["2027-03-11"]);
    expect(await home.getBalance()).toBe(0);
  });

  test("a completion made offline before a skip still pays", async () => {
    const task = await addDailyTask();
    await sendAction(home.parent, task, "skip");
    await sendAction(home.sam, task, "complete", "2027-03-10T14:00:00Z");
    expect(await home.getBalance()).toBe(10);
  });

  test("an edit of a completed instance reaches the next one", async () => {
    const { id } = await addDailyTask();
    await completeOpenInstance();
    await home.parent.patch(`/tasks/${id}`, { title: "Feed the cat" });
    expect(await home.listTasks("open")).toMatchObject([{ title: "Feed the cat" }]);
  });

  test("a delete that arrives days late still ends the series", async () => {
    const { id } = await addDailyTask();
    await home.runJobsAt("2027-03-11T15:00:00Z");
    await home.runJobsAt("2027-03-12T15:00:00Z");
    await home.parent.delete(`/tasks/${id}`);
    expect(await home.listTasks("open")).toEqual([]);
  });

  test("a deleted next instance does not come back", async () => {
    const task = await addDailyTask();
    await home.parent.delete(`/tasks/${(await completeOpenInstance()).id}`);
    for (const action of ["reopen", "complete"]) await sendAction(home.parent, task, action);
    expect(await home.listTasks("open")).toEqual([]);
  });
});

describe("a child's pull while a sibling has the turn", () => {
  const addRotatingTask = (rotation) =>
    addDailyTask({ assigneeId: null, rotation: rotation.map(({ member }) => member.id) });
  const pullWithTurns = async () => (await home.sam.get("/tasks?turns=true")).items;

  test("holds nothing by default", async () => {
    await addRotatingTask([home.mia, home.sam]);
    expect(await home.sam.list("/tasks")).toEqual([]);
  });

  test("holds only the child's own next turn with turns=true", async () => {
    await addRotatingTask([home.mia, home.parent, home.sam]);
    expect(await pullWithTurns()).toMatchObject([{ assigneeId: home.sam.member.id, dueAt: "2027-03-12" }]);
  });

  test("holds no turn of a rotation that leaves the child out", async () => {
    await addRotatingTask([home.mia, home.parent]);
    expect(await pullWithTurns()).toEqual([]);
  });
});

import { sendAction, setUpChores } from "./setUpChores";

const home = setUpChores();

const DAY_89 = "2027-06-07T15:00:00Z";
const DAY_91 = "2027-06-09T15:00:00Z";

async function addCompletedTask(fields) {
  const task = await home.addTask({ dueAt: "2027-03-10", ...fields });
  await sendAction(home.sam, task, "complete");
  return task;
}

const listTaskIds = async () => (await home.parent.list("/tasks")).map(({ id }) => id);

test("a done daily instance is kept for 90 days", async () => {
  const task = await addCompletedTask({ repeat: "daily" });
  await home.runJobsAt(DAY_89);
  expect(await listTaskIds()).toContain(task.id);
});

test("a device that cached a pruned instance receives its removal", async () => {
  const task = await addCompletedTask({ repeat: "daily" });
  const { cursor } = await home.parent.get("/tasks");
  await home.runJobsAt(DAY_91);
  expect((await home.parent.get(`/tasks?since=${cursor}`)).removed).toContain(task.id);
});

test("pruning a missed instance leaves the series running", async () => {
  await home.addTask({ repeat: "weekly", dueAt: "2027-03-10" });
  await home.runJobsAt(DAY_91);
  expect(await home.parent.list("/tasks")).toMatchObject([{ status: "open", dueAt: "2027-06-09" }]);
});

test("pruning keeps the instance's point entry", async () => {
  await addCompletedTask({ repeat: "daily" });
  await home.runJobsAt(DAY_91);
  expect(await home.sam.list("/point-entries")).toMatchObject([{ delta: 10, note: "Feed the dog" }]);
});

test("the age of an instance that was done late counts from its completion", async () => {
  const task = await addCompletedTask({ repeat: "weekly", dueAt: "2027-03-04" });
  await home.runJobsAt(DAY_89);
  expect(await listTaskIds()).toContain(task.id);
});

test.each([
  ["a one-off", {}],
  ["a monthly instance", { repeat: "monthly" }],
  ["an instance that awaits approval", { repeat: "daily", requiresApproval: true }],
])("%s is never pruned", async (_description, fields) => {
  const task = await addCompletedTask(fields);
  await home.runJobsAt(DAY_91);
  expect(await listTaskIds()).toContain(task.id);
});

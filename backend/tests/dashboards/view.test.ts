import { pairDashboard } from "../support/dashboards";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
let parent;
let screen;
beforeEach(async () => {
  parent = await server.createFamily();
  screen = await pairDashboard(parent);
});

const getView = () => screen.get("/dashboards/view");
const listTitles = (items) => items.map((item) => item.title);

test("events are listed on each of the four days that they touch", async () => {
  await parent.post("/events", { title: "Late film", start: "2027-03-11T03:00:00Z" });
  await parent.post("/events", { title: "Trip", start: "2027-03-12", end: "2027-03-20" });
  await parent.post("/events", { title: "Chess", start: "2027-02-05T20:00:00Z", rrule: "FREQ=WEEKLY" });
  await parent.post("/events", { title: "Too far ahead", start: "2027-03-14" });
  expect((await getView()).days.map(({ day, events }) => [day, listTitles(events)])).toEqual([
    ["2027-03-10", ["Late film"]],
    ["2027-03-11", []],
    ["2027-03-12", ["Trip", "Chess"]],
    ["2027-03-13", ["Trip"]],
  ]);
});

test.each([
  ["2027-03-11T05:59:00Z", "2027-03-10"],
  ["2027-03-11T06:00:00Z", "2027-03-11"],
])("at %s the family's today is %s", async (instant, expectedDay) => {
  server.clock.set(instant);
  expect((await getView()).days[0].day).toBe(expectedDay);
});

test("tasks due by tonight come first, then undated ones, then later ones", async () => {
  await parent.post("/tasks", { title: "Tomorrow", dueAt: "2027-03-11" });
  await parent.post("/tasks", { title: "Undated" });
  await parent.post("/tasks", { title: "Tonight", dueAt: "2027-03-11T03:00:00Z" });
  await parent.post("/tasks", { title: "Overdue", dueAt: "2027-03-09" });
  expect(listTitles((await getView()).tasks.items)).toEqual(["Overdue", "Tonight", "Undated", "Tomorrow"]);
});

test("a daily chore that was done today leaves the view", async () => {
  const { id } = await parent.post("/tasks", { title: "Feed the dog", dueAt: "2027-03-10", repeat: "daily" });
  await parent.post(`/tasks/${id}/complete`);
  expect((await getView()).tasks).toEqual({ items: [], totalCount: 0 });
});

test("a long task list is truncated and counted", async () => {
  for (let index = 0; index < 25; index += 1) await parent.post("/tasks", { title: `Task ${index}` });
  const { items, totalCount } = (await getView()).tasks;
  expect([items.length, totalCount]).toEqual([20, 25]);
});

test("reminders that are done or beyond the four days are left out", async () => {
  await parent.post("/reminders", { title: "Library books", remindAt: "2027-03-13" });
  await parent.post("/reminders", { title: "Too far ahead", remindAt: "2027-03-14" });
  await parent.post("/reminders", { title: "Done", remindAt: "2027-03-10", doneAt: "2027-03-10T14:00:00Z" });
  expect(listTitles((await getView()).reminders.items)).toEqual(["Library books"]);
});

test("a day names its dinner and no other meal", async () => {
  await parent.post("/meal-slots", { date: "2027-03-10", meal: "lunch", note: "Soup" });
  await parent.post("/meal-slots", { date: "2027-03-10", meal: "dinner", note: "Tacos" });
  expect((await getView()).days.map((day) => day.dinner)).toEqual(["Tacos", null, null, null]);
});

test("the view holds no event notes", async () => {
  await parent.post("/events", { title: "Dentist", start: "2027-03-10", notes: "Policy 4417-X" });
  expect(JSON.stringify(await getView())).not.toContain("Policy");
});

test("the view holds nothing of another family", async () => {
  const otherParent = await server.createFamily({ displayName: "Neighbour" });
  await otherParent.post("/events", { title: "Neighbour's event", start: "2027-03-10" });
  await otherParent.post("/tasks", { title: "Neighbour's task" });
  await otherParent.post("/reminders", { title: "Neighbour's reminder" });
  expect(JSON.stringify(await getView())).not.toContain("Neighbour");
});

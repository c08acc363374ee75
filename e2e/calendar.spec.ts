import { proposeDrafts } from "../backend/src/services/drafts/proposeDrafts";
import { createCaller } from "../backend/src/services/scopes";
import { chooseOption, fillField, openApp, openSettings, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

/** Returns the start and end of an event on a day of March 2027, before the family's clocks change. */
function buildSpan(dayOfMonth, startTime, endTime) {
  const day = `2027-03-${String(dayOfMonth).padStart(2, "0")}`;
  return { start: `${day}T${startTime}:00-06:00`, end: `${day}T${endTime}:00-06:00` };
}

async function seedWeek(parent) {
  const alex = await parent.post("/members", { displayName: "Alex", role: "adult" });
  const sam = await parent.post("/members", { displayName: "Sam" });
  const mia = await parent.post("/members", { displayName: "Mia", birthday: "2019-03-10" });
  const events = [
    { title: "Lunch with Gran", ...buildSpan(7, "10:00", "12:00") },
    {
      title: "Soccer practice",
      location: "Field 3",
      notes: "Bring shin pads.",
      reminderMinutes: 30,
      memberIds: [sam.id],
      rrule: "FREQ=WEEKLY;BYDAY=MO,WE",
      ...buildSpan(1, "16:00", "17:15"),
    },
    { title: "Piano lesson", memberIds: [sam.id, parent.member.id], ...buildSpan(10, "16:30", "17:00") },
    {
      title: "Parent-teacher conference about the spring term",
      location: "Oakwood Elementary",
      memberIds: [parent.member.id],
      ...buildSpan(10, "10:00", "11:30"),
    },
    { title: "Car service", memberIds: [alex.id], ...buildSpan(10, "11:00", "12:00") },
    { title: "Ballet", memberIds: [mia.id], ...buildSpan(9, "15:30", "16:30") },
    { title: "Alex in Denver", memberIds: [alex.id], start: "2027-03-11", end: "2027-03-16" },
  ];
  for (const event of events) await parent.post("/events", event);
}

async function openCalendar(page, server, client) {
  await openApp(page, server, client);
  await openTab(page, "Calendar");
}

const findButtons = (page, name) => page.getByRole("button", { name });

async function listStarts(parent, title) {
  const { items } = await parent.get("/events/occurrences?from=2027-03-07&to=2027-03-21");
  return items.filter((item) => item.title === title).map(({ start }) => start.slice(5, 16));
}

test.beforeEach(({ parent }) => seedWeek(parent));

test("the week, day and month views show the same events", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await expect(findButtons(page, /Soccer practice/)).toHaveCount(2);
  await expectAccessibleScreen(page, "calendar-week");

  await chooseOption(page, "Day");
  await expect(findButtons(page, /Soccer practice/)).toHaveCount(1);
  await expectAccessibleScreen(page, "calendar-day");

  await chooseOption(page, "Month");
  await expect(findButtons(page, /Piano lesson.*Sam is also at Soccer practice/)).toBeVisible();
  await expect(findButtons(page, "Monday, March 15, 2 events")).toBeVisible();
  await expectAccessibleScreen(page, "calendar-month");
});

test("the next month lists a crowded day in full on request", async ({ page, server, parent }) => {
  for (let index = 0; index < 12; index += 1)
    await parent.post("/events", { title: `Heat ${index}`, start: "2027-04-01" });
  await openCalendar(page, server, parent);
  await chooseOption(page, "Month");
  await pressButton(page, "Next month");
  await pressButton(page, "Show all 12 events");
  await expect(findButtons(page, /Heat/)).toHaveCount(12);
});

test("a member chip hides the other members' events", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await page.getByRole("checkbox", { name: "Mia" }).click();
  await expect(findButtons(page, /Soccer practice/)).toHaveCount(0);
  await expect(findButtons(page, /Ballet|Lunch with Gran/)).toHaveCount(2);
});

test("a swipe shows the next week", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(60, 500, { steps: 10 });
  await page.mouse.up();
  await expect(findButtons(page, /Soccer practice, Monday, March 15/)).toBeVisible();
});

test("a swipe shows the next week's events under the finger", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await page.mouse.move(330, 500);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 10 });
  await expect(page.getByLabel(/^Soccer practice, Monday, March 15/)).toBeInViewport();
});

test("Today brings the current month back into view from a later one", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await chooseOption(page, "Month");
  for (let index = 0; index < 3; index += 1) await pressButton(page, "Next month");
  await expect(findButtons(page, /^Tuesday, June 15/)).toBeInViewport();
  await pressButton(page, "Today");
  await expect(findButtons(page, /^Wednesday, March 10/)).toBeInViewport();
});

test("the week opens at the morning", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await expect(page.getByText("8am")).toBeInViewport();
  await expect(page.getByText("6am")).not.toBeInViewport();
});

test("tapping an empty slot adds a weekly event there, after a clash warning", async ({
  page,
  server,
  parent,
}) => {
  await openCalendar(page, server, parent);
  const column = page.getByTestId("column-2027-03-09");
  const hourHeight = (await column.boundingBox()).height / 24;
  await column.click({ position: { x: 10, y: 14.5 * hourHeight } });
  await expect(page.getByLabel("Start time")).toHaveValue("14:00");
  await fillField(page, "Title", "Art class");
  await page.getByLabel("Start time").fill("15:00");
  await page.getByRole("checkbox", { name: "Mia" }).click();
  await expect(page.getByText("Mia has Ballet at 3:30 PM")).toBeVisible();
  await expectAccessibleScreen(page, "event-form");

  await chooseOption(page, "Weekly");
  await chooseOption(page, "After");
  await expectAccessibleScreen(page, "event-form-repeat");
  await pressButton(page, "Save");
  await expect.poll(() => listStarts(parent, "Art class")).toEqual(["03-09T21:00", "03-16T20:00"]);
});

test("an end before the start gets a message beside the field", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await pressButton(page, "Add event");
  await fillField(page, "Title", "Dentist");
  await page.getByLabel("End time").fill("08:00");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("The end must be after the start");
});

test("this and the following occurrences change offline, and reach the server later", async ({
  page,
  server,
  parent,
}) => {
  await openCalendar(page, server, parent);
  await pressButton(page, /Soccer practice, Wednesday/);
  await expectAccessibleScreen(page, "event-detail");
  await page.context().setOffline(true);
  await pressButton(page, "Edit");
  await chooseOption(page, "This and following");
  await page.getByLabel("Start time").fill("14:00");
  await expectAccessibleScreen(page, "series-editor");
  await pressButton(page, "Save");
  await expect(page.getByText("Today · 2:00–3:15 PM")).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => listStarts(parent, "Soccer practice"))
    .toEqual(["03-08T22:00", "03-10T20:00", "03-15T19:00", "03-17T19:00"]);
});

test("deleting one occurrence can be undone", async ({ page, server, parent }) => {
  await openCalendar(page, server, parent);
  await pressButton(page, /Soccer practice, Wednesday/);
  await pressButton(page, "Delete");
  await expectAccessibleScreen(page, "delete-series");
  await pressButton(page, /This event/);
  await expect(findButtons(page, /Soccer practice/)).toHaveCount(1);
  await page.getByText("Undo").click();
  await expect(findButtons(page, /Soccer practice/)).toHaveCount(2);
});

test("a child can read the calendar but not change it", async ({ page, server, parent }) => {
  await openCalendar(page, server, await server.joinFamily(parent, "child", "Robin"));
  await expect(findButtons(page, /Ballet/)).toBeVisible();
  await expect(findButtons(page, "Add event")).toHaveCount(0);
  await pressButton(page, /Ballet/);
  await expect(page.getByRole("heading", { name: "Ballet" })).toBeVisible();
  await expect(findButtons(page, /Edit|Delete/)).toHaveCount(0);
});

test("a change draft shows the one occurrence that it moves, and its clash", async ({
  page,
  server,
  parent,
}) => {
  const soccer = (await parent.list("/events")).find((event) => event.rrule);
  const payload = {
    originalDay: "2027-03-08",
    start: "2027-03-10T22:45:00.000Z",
    end: "2027-03-11T00:00:00.000Z",
  };
  proposeDrafts(createCaller(server.context, parent.member), { origin: "voice", batchId: null }, [
    { kind: "event", action: "change", targetId: soccer.id, payload, rawText: "move Monday's soccer" },
  ]);
  await openApp(page, server, parent);
  await pressButton(page, /needs? you/);
  await expect(page.getByText("Soccer practice · Mon, Mar 8 · 4:00–5:15 PM")).toBeVisible();
  await expect(page.getByText("Sam has Piano lesson until 5:00 PM")).toBeVisible();
  await expectAccessibleScreen(page, "event-change-draft");
});

test("an adult shares the calendar by a private link, and stops", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openSettings(page);
  await pressButton(page, /Share your calendar/);
  await expectAccessibleScreen(page, "family-feed-off");
  await pressButton(page, "Create a private link");
  const feedUrl = await page.getByText(/\.ics$/).textContent();
  expect(await (await fetch(feedUrl)).text()).toContain("SUMMARY:Ballet");
  await expectAccessibleScreen(page, "family-feed-on");

  await pressButton(page, "Stop sharing");
  await pressButton(page, "Stop");
  await expect.poll(async () => (await fetch(feedUrl)).status).toBe(404);
});

test("a tap on a switch's label toggles it", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openTab(page, "Calendar");
  await pressButton(page, "Add event");
  // The row's touch target lies over the label.
  await page.getByText("All day").filter({ visible: true }).click({ force: true });

  await expect(page.getByRole("switch", { name: "All day" })).toBeChecked();
});

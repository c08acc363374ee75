import {
  buildNewRecord,
  eventCollection,
  memberCollection,
  planNotifications,
  redemptionCollection,
  reminderCollection,
  taskCollection,
} from "../src";

const NOW_MS = Date.parse("2027-03-10T15:00:00Z");
const IN_AN_HOUR = "2027-03-10T16:00:00.000Z";

function buildRecord(collection, fields, state = {}) {
  const origin = {
    id: crypto.randomUUID(),
    familyId: "family",
    memberId: "author",
    source: "app",
    nowMs: NOW_MS,
  };
  return { ...buildNewRecord(collection, collection.fieldsSchema.parse(fields), origin), ...state };
}

const dana = buildRecord(memberCollection, { displayName: "Dana", role: "parent" }, { userId: "dana" });
const mia = buildRecord(memberCollection, { displayName: "Mia" }, { userId: "mia" });
const samWithoutAccount = buildRecord(memberCollection, { displayName: "Sam" });
const createReminder = (fields) =>
  buildRecord(reminderCollection, { title: "Bins", remindAt: IN_AN_HOUR, ...fields });

function planFor(currentMember, sources) {
  const family = { timeZone: "America/Chicago", locale: "en-US" };
  const noRecords = { events: [], tasks: [], reminders: [], rewards: [], redemptions: [] };
  return planNotifications({
    nowMs: NOW_MS,
    family,
    currentMember,
    members: [dana, mia, samWithoutAccount],
    disabledKinds: [],
    ...noRecords,
    ...sources,
  });
}

const listFireTimes = (sources) =>
  planFor(dana, sources).scheduled.map(({ fireAtMs }) => new Date(fireAtMs).toISOString());

test.each([
  ["nobody", [], ["Dana"]],
  ["a child with an account", [mia.id], ["Mia"]],
  ["a child with no account", [samWithoutAccount.id], ["Dana"]],
])("a reminder for %s reaches the right device", (_addressee, memberIds, expectedNames) => {
  const notified = [dana, mia].filter(
    (member) => planFor(member, { reminders: [createReminder({ memberIds })] }).scheduled.length > 0,
  );
  expect(notified.map((member) => member.displayName)).toEqual(expectedNames);
});

test("a series alerts before each occurrence, across a clock change", () => {
  const event = buildRecord(eventCollection, {
    title: "Piano",
    start: "2027-03-11T22:00:00Z",
    rrule: "FREQ=WEEKLY",
    reminderMinutes: 30,
  });
  expect(listFireTimes({ events: [event] }).slice(0, 2)).toEqual([
    "2027-03-11T21:30:00.000Z",
    "2027-03-18T20:30:00.000Z",
  ]);
});

test("a task due on a day alerts at 09:00 home time", () => {
  expect(
    listFireTimes({ tasks: [buildRecord(taskCollection, { title: "Pay", dueAt: "2027-03-11" })] }),
  ).toEqual(["2027-03-11T15:00:00.000Z"]);
});

test("a daily chore alerts for a week beyond its latest instance", () => {
  const chore = buildRecord(taskCollection, { title: "Dishes", dueAt: IN_AN_HOUR, repeat: "daily" });
  const fireTimes = listFireTimes({ tasks: [chore] });
  expect([fireTimes.length, fireTimes.at(-1)]).toEqual([8, "2027-03-17T15:00:00.000Z"]);
});

test("a chore that takes turns alerts only on the member's own days", () => {
  const rotation = [mia.id, dana.id];
  const fields = { title: "Dishes", dueAt: "2027-03-13", repeat: "daily", assigneeId: mia.id, rotation };
  expect(listFireTimes({ tasks: [buildRecord(taskCollection, fields)] })).toEqual([
    "2027-03-14T14:00:00.000Z",
    "2027-03-16T14:00:00.000Z",
  ]);
});

test("a finished task does not alert", () => {
  expect(
    listFireTimes({
      tasks: [buildRecord(taskCollection, { title: "Pay", dueAt: IN_AN_HOUR }, { status: "done" })],
    }),
  ).toEqual([]);
});

test("a repeating reminder ticked today alerts again tomorrow", () => {
  const reminder = createReminder({ repeat: "daily", doneAt: "2027-03-10T14:00:00Z" });
  expect(listFireTimes({ reminders: [reminder] })[0]).toBe("2027-03-11T16:00:00.000Z");
});

test("a snoozed reminder alerts only when the snooze ends", () => {
  const snoozedUntil = "2027-03-10T18:00:00.000Z";
  expect(listFireTimes({ reminders: [createReminder({ snoozedUntil })] })).toEqual([snoozedUntil]);
});

test("only the nearest 45 are scheduled", () => {
  const fireTimes = listFireTimes({
    reminders: Array.from({ length: 5 }, () => createReminder({ repeat: "daily" })),
  });
  expect([fireTimes.length, fireTimes.at(-1)]).toEqual([45, "2027-03-18T15:00:00.000Z"]);
});

test("a distant event with a long offset is among the nearest of a full schedule", () => {
  const reminders = Array.from({ length: 45 }, () => createReminder());
  const event = buildRecord(eventCollection, {
    title: "Passports expire",
    start: "2027-04-07T15:30:00Z",
    reminderMinutes: 28 * 24 * 60,
  });
  expect(planFor(dana, { reminders, events: [event] }).scheduled[0].title).toBe("Passports expire");
});

test("a kind that is switched off is left out", () => {
  expect(listFireTimes({ reminders: [createReminder()], disabledKinds: ["reminders"] })).toEqual([]);
});

test("a chore to approve is announced to adults only", () => {
  const tasks = [
    buildRecord(taskCollection, { title: "Dishes", assigneeId: mia.id }, { status: "awaiting_approval" }),
  ];
  expect(planFor(dana, { tasks }).approvals).toMatchObject([{ title: "Mia finished Dishes" }]);
  expect(planFor(mia, { tasks }).approvals).toEqual([]);
});

test.each([
  ["the child", mia.id, 1],
  ["that adult", dana.id, 0],
])("an adult's alerts for a redemption made by %s", (_author, createdBy, expectedCount) => {
  const fields = { rewardId: crypto.randomUUID(), memberId: mia.id };
  const redemptions = [buildRecord(redemptionCollection, fields, { createdBy })];
  expect(planFor(dana, { redemptions }).approvals).toHaveLength(expectedCount);
});

import {
  getReminderDueAt,
  getSnoozeEnd,
  HOUR_MS,
  isReminderDone,
  isReminderOverdue,
  reminderCollection,
} from "../src";

const ZONE = "America/Chicago";
const createReminder = (fields) => reminderCollection.fieldsSchema.parse({ title: "Bins", ...fields });
const TUESDAY_19_00 = "2027-03-10T01:00:00.000Z";

test("a one-off stays due after its time", () => {
  expect(getReminderDueAt(createReminder({ remindAt: TUESDAY_19_00 }), "2027-03-20", ZONE)).toBe(
    TUESDAY_19_00,
  );
});

test("a missed repeat gives way to the next, at the same wall time after a clock change", () => {
  const reminder = createReminder({ remindAt: TUESDAY_19_00, repeat: "weekly" });
  expect(getReminderDueAt(reminder, "2027-03-10", ZONE)).toBe("2027-03-17T00:00:00.000Z");
});

test("a snooze moves one repeat and leaves the next", () => {
  const snoozedUntil = "2027-03-10T15:00:00.000Z";
  const reminder = createReminder({ remindAt: "2027-03-09", repeat: "weekly", snoozedUntil });
  expect(["2027-03-10", "2027-03-11"].map((today) => getReminderDueAt(reminder, today, ZONE))).toEqual([
    snoozedUntil,
    "2027-03-16",
  ]);
});

test.each([
  ["none", true],
  ["daily", false],
])("with repeat %s, yesterday's tick counts today: %s", (repeat, expected) => {
  expect(
    isReminderDone(
      createReminder({ remindAt: "2027-03-09", repeat, doneAt: TUESDAY_19_00 }),
      "2027-03-10",
      ZONE,
    ),
  ).toBe(expected);
});

test.each([
  ["before", "2027-03-09T15:00:00.000Z", "2027-03-10T02:00:00.000Z"],
  ["after", "2027-03-10T15:00:00.000Z", "2027-03-10T16:00:00.000Z"],
])("an hour's snooze %s the due time counts from the later of the two", (_order, now, expectedEnd) => {
  expect(getSnoozeEnd(TUESDAY_19_00, Date.parse(now), HOUR_MS)).toBe(expectedEnd);
});

test("a reminder with only a day is overdue once that day ends in the family's zone", () => {
  const isOverdueAt = (instant) =>
    isReminderOverdue({ dueAt: "2027-03-10", isDone: false }, Date.parse(instant), ZONE);
  expect(["2027-03-10T23:59:00-06:00", "2027-03-11T00:00:00-06:00"].map(isOverdueAt)).toEqual([false, true]);
});

import fc from "fast-check";
import {
  addDays,
  describeRecurrence,
  findNextRecurrenceDay,
  formatRrule,
  getRepeatRule,
  listRecurrenceDays,
  parseRrule,
} from "../src";

const ALL_DAYS = { from: "2000-01-01", to: "2040-01-01" };

describe("listRecurrenceDays", () => {
  test.each([
    ["FREQ=DAILY;INTERVAL=3;COUNT=3", "2027-02-25", ["2027-02-25", "2027-02-28", "2027-03-03"]],
    ["FREQ=WEEKLY;UNTIL=20270323", "2027-03-09", ["2027-03-09", "2027-03-16", "2027-03-23"]],
    ["FREQ=WEEKLY;BYDAY=MO,TH;COUNT=3", "2027-03-10", ["2027-03-11", "2027-03-15", "2027-03-18"]],
    ["FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;COUNT=3", "2027-03-13", ["2027-03-13", "2027-03-14", "2027-03-27"]],
    ["FREQ=MONTHLY;COUNT=4", "2027-01-31", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]],
    ["FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=2", "2027-02-10", ["2027-02-28", "2027-03-31"]],
    ["FREQ=MONTHLY;BYDAY=2TU;COUNT=2", "2027-03-09", ["2027-03-09", "2027-04-13"]],
    ["FREQ=MONTHLY;BYDAY=-1FR;COUNT=2", "2027-03-26", ["2027-03-26", "2027-04-30"]],
    ["FREQ=YEARLY;INTERVAL=2;COUNT=3", "2028-02-29", ["2028-02-29", "2030-02-28", "2032-02-29"]],
  ])("expands %s from %s", (rrule, firstDay, expectedDays) => {
    expect(listRecurrenceDays(parseRrule(rrule), firstDay, ALL_DAYS)).toEqual(expectedDays);
  });

  test("gives the same days for a range as a walk from the first day", () => {
    const days = fc.nat(1500).map((offset) => addDays("2027-01-01", offset));
    const patterns = fc.constantFrom(
      "DAILY",
      "WEEKLY",
      "WEEKLY;BYDAY=MO,SU",
      "MONTHLY",
      "MONTHLY;BYDAY=1WE",
      "YEARLY",
    );
    const property = fc.property(
      patterns,
      fc.integer({ min: 1, max: 5 }),
      days,
      days,
      (pattern, interval, firstDay, from) => {
        const rule = parseRrule(`FREQ=${pattern};INTERVAL=${interval}`);
        const to = addDays(from, 90);
        const expectedDays = listRecurrenceDays(rule, firstDay, { from: firstDay, to }).filter(
          (day) => day >= from,
        );
        expect(listRecurrenceDays(rule, firstDay, { from, to })).toEqual(expectedDays);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("findNextRecurrenceDay", () => {
  test("skips the weekend for a task on weekdays", () => {
    const rule = getRepeatRule({ repeat: "weekly", weekdays: [1, 2, 3, 4, 5] });
    expect(findNextRecurrenceDay(rule, "2027-03-01", "2027-03-12")).toBe("2027-03-15");
  });

  test("returns null after the last occurrence", () => {
    expect(findNextRecurrenceDay(parseRrule("FREQ=DAILY;COUNT=2"), "2027-03-01", "2027-03-02")).toBeNull();
  });
});

describe("parseRrule", () => {
  test.each([
    [" rrule:freq=weekly; byday=th, tu; ", "FREQ=WEEKLY;BYDAY=TU,TH"],
    ["FREQ=DAILY;BYDAY=MO,FR", "FREQ=WEEKLY;BYDAY=MO,FR"],
    ["FREQ=DAILY;INTERVAL=1;UNTIL=20270331T235959Z", "FREQ=DAILY;UNTIL=20270331"],
  ])("normalizes %s", (rrule, expected) => {
    expect(formatRrule(parseRrule(rrule))).toBe(expected);
  });

  test.each([
    "weekly",
    "FREQ=HOURLY",
    "FREQ=DAILY;INTERVAL=0",
    "FREQ=WEEKLY;BYDAY=2TU",
    "FREQ=MONTHLY;BYSETPOS=1",
    "FREQ=DAILY;UNTIL=20270231",
  ])("rejects %s", (rrule) => {
    expect(parseRrule(rrule)).toBeNull();
  });
});

test.each([
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Weekdays"],
  ["FREQ=WEEKLY;BYDAY=MO,WE", "Every Mon, Wed"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;COUNT=6", "Every 2 weeks on Tuesday, 6 times"],
  ["FREQ=MONTHLY;BYDAY=-1FR", "Monthly on the last Friday"],
  ["FREQ=DAILY;UNTIL=20270331", "Daily until Wed, Mar 31, 2027"],
])("describes %s as %s", (rrule, expected) => {
  expect(describeRecurrence(parseRrule(rrule), "en-US")).toBe(expected);
});

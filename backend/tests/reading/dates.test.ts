import { DateTime } from "luxon";
import {
  buildEventPayload,
  findDatePhrases,
  listDateWarnings,
  mergeWhens,
  removeDatePhrases,
  resolveWhen,
} from "../../src/reading/dates";
import { READING_CONTEXT } from "./support/readingContext";

function readWhen(text: string, context = READING_CONTEXT) {
  return mergeWhens(findDatePhrases(text, context).map(({ when }) => when));
}

function readSchedule(text: string, context = READING_CONTEXT) {
  const schedule = resolveWhen(readWhen(text, context), context);
  return [schedule?.start, schedule?.end]
    .flatMap((value) => value ?? [])
    .map((value) =>
      value.includes("T")
        ? DateTime.fromISO(value, { zone: context.timeZone }).toFormat("yyyy-MM-dd HH:mm")
        : value,
    )
    .join(" / ");
}

test.each([
  ["Sat., Mar. 13th, 5-7:30 p.m.", "2027-03-13 17:00 / 2027-03-13 19:30"],
  ["THURSDAY, MARCH 25 · 5 to 7:30 pm", "2027-03-25 17:00 / 2027-03-25 19:30"],
  ["March 13 - 5pm", "2027-03-13 17:00"],
  ["11-1pm on 3/13", "2027-03-13 11:00 / 2027-03-13 13:00"],
  ["Sat 13 Mar 10.30am–noon", "2027-03-13 10:30 / 2027-03-13 12:00"],
  ["Saturday 2-4", "2027-03-13 14:00 / 2027-03-13 16:00"],
  ["Friday 9pm-1am", "2027-03-12 21:00 / 2027-03-13 01:00"],
  ["2027-04-02 06:15", "2027-04-02 06:15"],
  ["April 2 at 3 pm ET", "2027-04-02 14:00"],
  ["March 22–26", "2027-03-22 / 2027-03-27"],
  ["March 22 - 26, 2027", "2027-03-22 / 2027-03-27"],
  ["March 22 to 26", "2027-03-22 / 2027-03-27"],
  ["March 8-12", "2027-03-08 / 2027-03-13"],
  ["Mar 26–Apr 2", "2027-03-26 / 2027-04-03"],
  ["Saturday the 17th", "2027-04-17"],
  ["April 2, 8a-12p", "2027-04-02 08:00 / 2027-04-02 12:00"],
  ["Dec 30 - Jan 2", "2027-12-30 / 2028-01-03"],
  ["Fri, March 19, 6 pm - Sun, March 21, 2 pm", "2027-03-19 18:00 / 2027-03-21 14:00"],
  ["from the 5th to the 8th of June", "2027-06-05 / 2027-06-09"],
  ["the week after next", "2027-03-22 / 2027-03-29"],
  ["February 2", "2028-02-02"],
  ["Mar 25 - 3rd Grade concert", "2027-03-25"],
  ["Monday 6:30ish", "2027-03-15 18:30"],
  ["April 5 for 3 days", "2027-04-05 / 2027-04-08"],
  ["February 2, 2027", "2027-02-02"],
  ["April 3 20 points", "2027-04-03"],
  ["the 2nd", "2027-04-02"],
  ["Monday at 3", "2027-03-15 15:00"],
  ["Monday at 7", "2027-03-15 07:00"],
  ["Monday evening at 7", "2027-03-15 19:00"],
  ["Wednesday at 8", "2027-03-17 08:00"],
  ["at 8", "2027-03-10 20:00"],
  ["next Friday", "2027-03-19"],
  ["2 weeks from tomorrow", "2027-03-25"],
  ["the last Monday in May", "2027-05-31"],
  ["in 25 minutes", "2027-03-10 09:25"],
  ["tomorrow at 2 for 90 minutes", "2027-03-11 14:00 / 2027-03-11 15:30"],
  ["Mondays and Thursdays at 4", "2027-03-11 16:00"],
])("reads %s", (text, expected) => {
  expect(readSchedule(text)).toBe(expected);
});

test.each([
  "Grades 3-5",
  "1/2 cup of flour",
  "we sat in the sun",
  "at 12 Maple Street",
  "call 555-0142",
  "$5.50",
  "February 30",
])("finds no date in %s", (text) => {
  expect(findDatePhrases(text, READING_CONTEXT)).toEqual([]);
});

test("the locale decides the order of day and month", () => {
  expect(readSchedule("5/4")).toBe("2027-05-04");
  expect(readSchedule("5/4", { ...READING_CONTEXT, locale: "en-GB" })).toBe("2027-04-05");
});

test("removes a phrase together with its prepositions", () => {
  const text = "Forms are due by Friday, March 19 at the office";
  expect(removeDatePhrases(text, findDatePhrases(text, READING_CONTEXT))).toBe("Forms are at the office");
});

test("warns when the stated weekday disagrees with the date", () => {
  expect(listDateWarnings(readWhen("Friday, March 13"), "start", READING_CONTEXT)).toEqual([
    { field: "start", message: "It says Friday, but March 13 is a Saturday" },
  ]);
});

test.each([
  ["every other Tuesday at 5", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU"],
  ["Tuesdays, April 6 - May 25", "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270525"],
  ["the first Monday of every month", "FREQ=MONTHLY;BYDAY=1MO"],
])("builds the rule for %s", (text, expected) => {
  expect(buildEventPayload({ title: "Club", when: readWhen(text) }, READING_CONTEXT).rrule).toBe(expected);
});

test("a list of days gives a phrase for each, and consecutive days give a range", () => {
  const days = findDatePhrases("April 6, 13 and 20", READING_CONTEXT).map(({ when }) => when.day);
  expect(days).toEqual(["2027-04-06", "2027-04-13", "2027-04-20"]);
  expect(readSchedule("March 18 & 19")).toBe("2027-03-18 / 2027-03-20");
});

import { addDays, combineDayAndTime, formatDayOrInstant, formatTime, getDayAt, getWeekStart } from "../src";

const CHICAGO = { timeZone: "America/Chicago", locale: "en-US" };

test.each([
  ["Pacific/Honolulu", "2027-03-09"],
  ["Pacific/Auckland", "2027-03-10"],
])("05:00 UTC on 10 March is, in %s, %s", (timeZone, expectedDay) => {
  expect(getDayAt(Date.parse("2027-03-10T05:00:00Z"), timeZone)).toBe(expectedDay);
});

test("a wall time keeps its hour across a clock change", () => {
  const instants = ["2027-03-13", "2027-03-14"].map((day) =>
    combineDayAndTime(day, "16:00", CHICAGO.timeZone),
  );
  expect(instants).toEqual(["2027-03-13T22:00:00.000Z", "2027-03-14T21:00:00.000Z"]);
});

test("adding days crosses a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test.each([
  ["en-US", "2027-03-07"],
  ["en-GB", "2027-03-08"],
  ["ar-EG", "2027-03-06"],
])("in %s the week of 10 March starts on %s", (locale, expectedDay) => {
  expect(getWeekStart("2027-03-10", locale)).toBe(expectedDay);
});

test("the locale decides between 12 and 24 hours", () => {
  const times = ["en-US", "en-GB"].map((locale) =>
    formatTime("2027-03-12T21:00:00Z", { ...CHICAGO, locale }),
  );
  expect(times).toEqual(["3:00 PM", "15:00"]);
});

test.each([
  ["2027-03-11", "Tomorrow"],
  ["2027-03-12T21:00:00.000Z", "Fri, Mar 12 · 3:00 PM"],
  ["2028-01-03", "Mon, Jan 3, 2028"],
])("%s is written as %s", (value, expectedText) => {
  expect(formatDayOrInstant(value, "2027-03-10", CHICAGO)).toBe(expectedText);
});

import { layOutBars } from "../../src/screens/calendar/layout/bars";
import { layOutBlocks, splitTitleLines } from "../../src/screens/calendar/layout/blocks";
import { getVisibleRange } from "../../src/screens/calendar/layout/period";

const DAY = "2027-03-10";

function buildOccurrence(title, startTime, endTime) {
  return { title, start: `${DAY}T${startTime}:00.000Z`, end: `${DAY}T${endTime}:00.000Z` };
}

function describeLanes(occurrences, maxLaneCount = Infinity) {
  return layOutBlocks(occurrences, DAY, "UTC", maxLaneCount)
    .map(
      (block) =>
        `${block.occurrences.map(({ title }) => title).join("+")} ${block.laneIndex + 1}/${block.laneCount}`,
    )
    .sort();
}

describe("layOutBlocks", () => {
  test("gives back-to-back occurrences the full width", () => {
    expect(
      describeLanes([buildOccurrence("A", "09:00", "10:00"), buildOccurrence("B", "10:00", "11:00")]),
    ).toEqual(["A 1/1", "B 1/1"]);
  });

  test("puts overlapping occurrences side by side, and reuses a lane once it is free", () => {
    const occurrences = [
      buildOccurrence("A", "09:00", "12:00"),
      buildOccurrence("B", "09:30", "10:30"),
      buildOccurrence("C", "11:00", "12:00"),
    ];
    expect(describeLanes(occurrences)).toEqual(["A 1/2", "B 2/2", "C 2/2"]);
  });

  test("merges the occurrences that exceed the lane limit", () => {
    const occurrences = ["A", "B", "C"].map((title) => buildOccurrence(title, "09:00", "10:00"));
    expect(describeLanes(occurrences, 2)).toEqual(["A 1/2", "B+C 2/2"]);
  });

  test("clips an overnight occurrence to the day", () => {
    const overnight = { start: "2027-03-09T22:00:00.000Z", end: "2027-03-10T02:00:00.000Z" };
    expect(layOutBlocks([overnight], DAY, "UTC", 2)).toMatchObject([{ start: 0, end: 120 }]);
  });

  test("positions by the wall clock on the day of a clock change", () => {
    const nineToTen = { start: "2027-03-14T13:00:00.000Z", end: "2027-03-14T14:00:00.000Z" };
    expect(layOutBlocks([nineToTen], "2027-03-14", "America/New_York", 2)).toMatchObject([
      { start: 540, end: 600 },
    ]);
  });
});

test("layOutBars clips bars to the week and stacks those that share a day", () => {
  const occurrences = [
    { start: "2027-03-05", end: "2027-03-10" },
    { start: "2027-03-09", end: "2027-03-20" },
  ];
  expect(layOutBars(occurrences, { from: "2027-03-07", to: "2027-03-14" }, "UTC")).toMatchObject([
    { firstDayIndex: 0, dayCount: 3, laneIndex: 0 },
    { firstDayIndex: 2, dayCount: 5, laneIndex: 1 },
  ]);
});

test.each([
  ["en-US", { from: "2027-02-28", to: "2027-04-04" }],
  ["en-GB", { from: "2027-03-01", to: "2027-04-05" }],
])("a month is shown in whole weeks of %s", (locale, expectedRange) => {
  expect(getVisibleRange("month", DAY, locale)).toEqual(expectedRange);
});

test("a narrow tile gives each part of a hyphenated word its own line", () => {
  expect(splitTitleLines("Parent-teacher night")).toEqual(["Parent-", "teacher", "night"]);
});

import fc from "fast-check";
import {
  addDays,
  buildNewRecord,
  cancelOccurrences,
  changeOccurrences,
  combineDayAndTime,
  eventCollection,
  findSeriesOccurrence,
  getDefaultEnd,
  getWallClock,
  listOccurrences,
} from "../src";

const timeZone = "America/New_York";
const today = "2027-03-05";

function buildSpan(day, time) {
  const start = combineDayAndTime(day, time, timeZone);
  return { start, end: getDefaultEnd(start), allDay: false };
}

/** The default `firstDay` is a Tuesday. */
function createSeries(rrule = "FREQ=WEEKLY;BYDAY=TU;COUNT=4", firstDay = "2027-03-02") {
  const fields = eventCollection.fieldsSchema.parse({
    title: "Swim",
    rrule,
    ...buildSpan(firstDay, "16:00"),
  });
  return [
    buildNewRecord(eventCollection, fields, {
      id: "swim",
      familyId: "family",
      memberId: "dana",
      source: "app",
      nowMs: 0,
    }),
  ];
}

function selectTarget(series, originalDay, scope) {
  return { series, occurrence: findSeriesOccurrence(series, originalDay, timeZone), scope, today, timeZone };
}

const changeSeries = (series, day, scope, changes) =>
  changeOccurrences(selectTarget(series, day, scope), changes);
const cancelSeries = (series, day, scope) => cancelOccurrences(selectTarget(series, day, scope));
const listAll = (series) => listOccurrences(series, { from: "2027-01-01", to: "2028-01-01" }, timeZone);

function listTimes(series) {
  return listAll(series)
    .map(({ start }) => getWallClock(start, timeZone))
    .map(({ day, time }) => `${day.slice(5)} ${time}`);
}

test("a new time for all applies before and after the clock change", () => {
  const series = changeSeries(createSeries(), "2027-03-16", "all", buildSpan("2027-03-16", "17:30"));
  expect(listTimes(series)).toEqual(["03-02 17:30", "03-09 17:30", "03-16 17:30", "03-23 17:30"]);
});

test("a new day for the following moves the weekday and keeps the count", () => {
  const series = changeSeries(createSeries(), "2027-03-16", "following", buildSpan("2027-03-15", "16:00"));
  expect(listTimes(series)).toEqual(["03-02 16:00", "03-09 16:00", "03-15 16:00", "03-22 16:00"]);
});

test("a new day for all moves every occurrence that is still to come", () => {
  const series = changeSeries(createSeries(), "2027-03-16", "all", buildSpan("2027-03-18", "17:00"));
  expect(listTimes(series)).toEqual(["03-02 17:00", "03-11 17:00", "03-18 17:00", "03-25 17:00"]);
});

test.each([
  ["FREQ=WEEKLY;INTERVAL=2;COUNT=3", "2027-03-30", "2027-04-05", ["03-02", "03-22", "04-05"]],
  [
    "FREQ=WEEKLY;BYDAY=TU,TH;COUNT=6",
    "2027-03-16",
    "2027-03-19",
    ["03-02", "03-04", "03-11", "03-12", "03-18", "03-19"],
  ],
  ["FREQ=MONTHLY;BYDAY=1TU;COUNT=3", "2027-05-04", "2027-05-13", ["03-02", "04-08", "05-13"]],
  ["FREQ=WEEKLY;COUNT=4", "2027-03-23", "2027-03-18", ["03-02", "03-09", "03-11", "03-18"]],
])("moving all of %s from %s to %s gives %j", (rrule, oldDay, newDay, expectedDays) => {
  const series = changeSeries(createSeries(rrule), oldDay, "all", buildSpan(newDay, "16:00"));
  expect(listTimes(series)).toEqual(expectedDays.map((day) => `${day} 16:00`));
});

test("moving one of two weekdays past the other keeps the other's occurrence", () => {
  const twiceWeekly = createSeries("FREQ=WEEKLY;BYDAY=TU,TH;COUNT=4");
  const series = changeSeries(twiceWeekly, "2027-03-09", "following", buildSpan("2027-03-12", "16:00"));
  expect(listTimes(series)).toEqual(["03-02 16:00", "03-04 16:00", "03-11 16:00", "03-12 16:00"]);
});

test("new weekdays for all apply to every occurrence that is still to come", () => {
  const series = changeSeries(createSeries(), "2027-03-23", "all", { rrule: "FREQ=WEEKLY;BYDAY=FR;COUNT=1" });
  expect(listTimes(series)).toEqual(["03-02 16:00", "03-12 16:00", "03-19 16:00", "03-26 16:00"]);
});

test.each([
  ["a new end", { rrule: "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270325" }],
  ["an earlier weekday", buildSpan("2027-03-08", "16:00")],
])("%s keeps an edit that starts later in the series", (_description, changes) => {
  const splitSeries = changeSeries(createSeries(), "2027-03-16", "following", { title: "Diving" });
  const series = changeSeries(splitSeries, "2027-03-09", "following", changes);
  expect(listAll(series).map(({ title }) => title)).toEqual(["Swim", "Swim", "Diving", "Diving"]);
});

test("a new rule applies from the edited occurrence on", () => {
  const series = changeSeries(createSeries(), "2027-03-09", "following", { rrule: "FREQ=DAILY;COUNT=2" });
  expect(listTimes(series)).toEqual(["03-02 16:00", "03-09 16:00", "03-10 16:00"]);
});

test("a series on the 31st stays there after an edit from February on", () => {
  const rent = createSeries("FREQ=MONTHLY;COUNT=3", "2027-01-31");
  const series = changeSeries(rent, "2027-02-28", "following", { title: "Rent" });
  expect(listTimes(series)).toEqual(["01-31 16:00", "02-28 16:00", "03-31 16:00"]);
});

test("removing the rule makes the edited occurrence the last", () => {
  const series = changeSeries(createSeries(), "2027-03-09", "following", { rrule: null });
  expect(listTimes(series)).toEqual(["03-02 16:00", "03-09 16:00"]);
});

test("removing the rule at the first occurrence leaves a single event", () => {
  const series = changeSeries(createSeries(), "2027-03-02", "all", { rrule: null });
  expect(series).toMatchObject([{ id: "swim", rrule: null, seriesId: null }]);
});

test("a cancelled occurrence stays cancelled when the following get a new time", () => {
  const cancelledSeries = cancelSeries(createSeries(), "2027-03-16", "this");
  const series = changeSeries(cancelledSeries, "2027-03-09", "following", buildSpan("2027-03-09", "18:00"));
  expect(listTimes(series)).toEqual(["03-02 16:00", "03-09 18:00", "03-23 18:00"]);
});

test("a new title for all reaches a moved occurrence without moving it back", () => {
  const movedSeries = changeSeries(createSeries(), "2027-03-09", "this", buildSpan("2027-03-11", "10:00"));
  const series = changeSeries(movedSeries, "2027-03-23", "all", { title: "Diving" });
  expect(listAll(series)[1]).toMatchObject({ title: "Diving", ...buildSpan("2027-03-11", "10:00") });
});

test("cancelling the following also removes later edits", () => {
  const splitSeries = changeSeries(createSeries(), "2027-03-16", "following", { title: "Diving" });
  const editedSeries = changeSeries(splitSeries, "2027-03-23", "this", { title: "Gala" });
  expect(listTimes(cancelSeries(editedSeries, "2027-03-09", "following"))).toEqual(["03-02 16:00"]);
});

describe("after any sequence of edits", () => {
  const rrules = fc.constantFrom(
    "FREQ=DAILY;COUNT=12",
    "FREQ=WEEKLY;COUNT=12",
    "FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270415",
  );
  const edits = fc.record({
    index: fc.nat(20),
    scope: fc.constantFrom("this", "following", "all"),
    dayShift: fc.option(fc.integer({ min: -3, max: 3 })),
  });

  /** A null `dayShift` cancels. Edits that the form would refuse are skipped. */
  function applyEdit(series, { index, scope, dayShift }) {
    const occurrences = listAll(series);
    if (occurrences.length === 0) return series;
    const { originalDay } = occurrences[index % occurrences.length];
    if (dayShift === null) return cancelSeries(series, originalDay, scope);
    const span = buildSpan(addDays(originalDay, dayShift), "10:00");
    const { occurrence } = selectTarget(series, originalDay, scope);
    const isValid = eventCollection.fieldsSchema.safeParse({ ...occurrence, ...span }).success;
    return isValid ? changeSeries(series, originalDay, scope, span) : series;
  }

  function assertForEditedSeries(assertion) {
    const property = fc.property(rrules, fc.array(edits, { maxLength: 6 }), (rrule, editList) =>
      assertion(editList.reduce(applyEdit, createSeries(rrule))),
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  }

  test("each listed occurrence is the one that its original day finds", () => {
    assertForEditedSeries((series) => {
      for (const { originalDay, key } of listAll(series)) {
        expect(findSeriesOccurrence(series, originalDay, timeZone)?.key).toBe(key);
      }
    });
  });

  test("every record passes the schema", () => {
    assertForEditedSeries((series) => {
      for (const record of series)
        expect(eventCollection.fieldsSchema.safeParse(record).error).toBeUndefined();
    });
  });

  test("cancelling from the last occurrence on removes only that one", () => {
    assertForEditedSeries((series) => {
      const listOriginalDays = (records) =>
        listAll(records)
          .map(({ originalDay }) => originalDay)
          .sort();
      const days = listOriginalDays(series);
      fc.pre(days.length > 0);
      expect(listOriginalDays(cancelSeries(series, days.at(-1), "following"))).toEqual(days.slice(0, -1));
    });
  });
});

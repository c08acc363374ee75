import { advanceClocks, diffFields, eventCollection, selectWinningChanges } from "../src";

const EVENT = { title: "Dentist", start: "2027-03-12", end: "2027-03-13", allDay: true, memberIds: ["a"] };

test("equal values give no changes", () => {
  expect(diffFields(eventCollection, EVENT, structuredClone(EVENT))).toEqual({});
});

test("changing one field of a group sends the whole group", () => {
  expect(diffFields(eventCollection, EVENT, { ...EVENT, end: "2027-03-14" })).toEqual({
    start: "2027-03-12",
    end: "2027-03-14",
    allDay: true,
  });
});

test("an older edit loses a whole group, and keeps its other fields", () => {
  const clocks = advanceClocks(eventCollection, {}, ["start"], 200);
  expect(selectWinningChanges({ end: "2027-03-20", title: "Older" }, clocks, 100)).toEqual({
    title: "Older",
  });
});

import { findFirstListedDay } from "../../src";

const SUNDAY = "2027-03-07";
const MONDAY = "2027-03-08";
const WEDNESDAY = "2027-03-10";
const FRIDAY = "2027-03-12";
const CONTEXT = { weekStart: SUNDAY, today: WEDNESDAY, timeZone: "America/Chicago" };

const buildPlannedItem = (creationDay, weekStart) => ({
  createdAt: `${creationDay}T18:00:00.000Z`,
  plan: { weekStart },
});

test("a new list starts today", () => {
  expect(findFirstListedDay([{ date: FRIDAY }], [], CONTEXT)).toBe(WEDNESDAY);
});

test("a list that is made again keeps its first day", () => {
  expect(findFirstListedDay([{ date: FRIDAY }], [buildPlannedItem(MONDAY, SUNDAY)], CONTEXT)).toBe(MONDAY);
});

test("another week's items do not set the first day", () => {
  const items = [buildPlannedItem(MONDAY, "2027-03-14")];
  expect(findFirstListedDay([{ date: FRIDAY }], items, CONTEXT)).toBe(WEDNESDAY);
});

test("a week whose recipes are all past is covered whole", () => {
  expect(findFirstListedDay([{ date: MONDAY }], [], CONTEXT)).toBe(SUNDAY);
});

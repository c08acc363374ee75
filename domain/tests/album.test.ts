import { groupPhotosByMonth } from "../src";

function listMonths(instants, timeZone) {
  const photos = instants.map((createdAt) => ({ id: createdAt, createdAt }));
  return groupPhotosByMonth(photos, timeZone).map((month) => [
    month.firstDay,
    month.photos.map(({ id }) => id),
  ]);
}

test("months and their photos come newest first", () => {
  const instants = ["2026-03-10T12:00:00.000Z", "2027-03-01T00:00:00.000Z", "2027-03-20T12:00:00.000Z"];
  expect(listMonths(instants, "UTC")).toEqual([
    ["2027-03-01", [instants[2], instants[1]]],
    ["2026-03-01", [instants[0]]],
  ]);
});

test("a month ends at midnight in the family's zone", () => {
  const instants = ["2027-03-01T05:59:59.999Z", "2027-03-01T06:00:00.000Z"];
  expect(listMonths(instants, "America/Chicago")).toEqual([
    ["2027-03-01", [instants[1]]],
    ["2027-02-01", [instants[0]]],
  ]);
});

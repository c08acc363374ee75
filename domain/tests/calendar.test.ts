import { findClashes, formatTimeSpan, listBirthdays } from "../src";

const REGIONAL = { locale: "en-US", timeZone: "UTC" };

test.each([
  ["2027-03-12T15:00:00.000Z", "2027-03-12T16:00:00.000Z", "Fri, Mar 12 · 3:00–4:00 PM"],
  ["2027-03-10T11:30:00.000Z", "2027-03-10T13:00:00.000Z", "Today · 11:30 AM–1:00 PM"],
  ["2027-03-12T22:00:00.000Z", "2027-03-13T00:00:00.000Z", "Fri, Mar 12 · 10:00 PM–12:00 AM"],
  ["2027-03-12T18:00:00.000Z", "2027-03-14T12:00:00.000Z", "Fri, Mar 12, 6:00 PM – Sun, Mar 14, 12:00 PM"],
  ["2027-03-12", "2027-03-13", "Fri, Mar 12 · All day"],
  ["2027-03-12", "2027-03-15", "Fri, Mar 12 – Sun, Mar 14"],
])("formats %s to %s as %s", (start, end, expected) => {
  expect(formatTimeSpan({ start, end }, "2027-03-10", REGIONAL)).toBe(expected);
});

test("a birthday on 29 February falls on the 28th in other years", () => {
  const member = { id: "mia", displayName: "Mia", birthday: "2020-02-29", createdAt: "2027-01-01T00:00:00Z" };
  expect(listBirthdays([member], { from: "2027-01-01", to: "2029-01-01" })).toMatchObject([
    { title: "Mia's birthday", start: "2027-02-28", birthdayAge: 7 },
    { start: "2028-02-29", birthdayAge: 8 },
  ]);
});

describe("findClashes", () => {
  const subject = {
    start: "2027-03-12T15:00:00.000Z",
    end: "2027-03-12T16:00:00.000Z",
    allDay: false,
    memberIds: ["sam", "dana"],
  };

  test("names the members who are in both events", () => {
    const other = { ...subject, start: "2027-03-12T15:30:00.000Z", memberIds: ["sam", "mia"] };
    expect(findClashes(subject, [other])).toEqual([{ occurrence: other, memberIds: ["sam"] }]);
  });

  test.each([
    ["starts at the subject's end", { start: subject.end, end: "2027-03-12T17:00:00.000Z" }],
    ["has other members", { memberIds: ["mia"] }],
    ["lasts all day", { start: "2027-03-12", end: "2027-03-13", allDay: true }],
  ])("ignores an event that %s", (_description, fields) => {
    expect(findClashes(subject, [{ ...subject, ...fields }])).toEqual([]);
  });
});

import { setUpServer } from "../support/setUpServer";
import { insertExternalEvent, listOccurrences } from "./support";

const server = setUpServer();

async function countPerDay(client, days) {
  const counts = [];
  for (const [index, day] of days.slice(0, -1).entries()) {
    counts.push((await listOccurrences(client, day, days[index + 1])).length);
  }
  return counts;
}

test("Tuesday 16:00 in New York keeps its wall-clock time over the clock change", async () => {
  const parent = await server.createFamily({ timeZone: "America/New_York" });
  await parent.post("/events", {
    title: "Soccer",
    start: "2027-03-09T16:00:00-05:00",
    rrule: "FREQ=WEEKLY;BYDAY=TU",
  });
  expect(await listOccurrences(parent, "2027-03-01", "2027-03-17")).toMatchObject([
    { start: "2027-03-09T21:00:00.000Z", end: "2027-03-09T22:00:00.000Z" },
    { start: "2027-03-16T20:00:00.000Z", end: "2027-03-16T21:00:00.000Z" },
  ]);
});

test("an occurrence in the hour that a clock change skips keeps its length", async () => {
  const parent = await server.createFamily({ timeZone: "America/New_York" });
  await parent.post("/events", {
    title: "Night feed",
    start: "2027-03-13T02:30:00-05:00",
    end: "2027-03-13T03:00:00-05:00",
    rrule: "FREQ=DAILY",
  });
  expect(await listOccurrences(parent, "2027-03-14", "2027-03-15")).toMatchObject([
    { start: "2027-03-14T07:30:00.000Z", end: "2027-03-14T08:00:00.000Z" },
  ]);
});

test.each(["2027-03-31", "2027-04-01", "2027-04-02", "2027-04-03", "2028-03-01"])(
  "an event from 1 March until %s is listed once on its first day",
  async (end) => {
    const parent = await server.createFamily();
    await parent.post("/events", { title: "Spring term", start: "2027-03-01", end });
    expect(await listOccurrences(parent, "2027-03-01", "2027-03-02")).toHaveLength(1);
  },
);

describe.each([
  ["Pacific/Honolulu", "-10:00"],
  ["Pacific/Auckland", "+13:00"],
])("in %s", (timeZone, offset) => {
  const days = ["2027-02-14", "2027-02-15", "2027-02-16", "2027-02-17"];

  test("an all-day event on 15 February is on that day only", async () => {
    const parent = await server.createFamily({ timeZone });
    await parent.post("/events", { title: "No school", start: "2027-02-15" });
    expect(await countPerDay(parent, days)).toEqual([0, 1, 0]);
  });

  test("events in the first and last hour of a day are on that day only", async () => {
    const parent = await server.createFamily({ timeZone });
    await parent.post("/events", { title: "Early", start: `2027-02-15T00:00:00${offset}` });
    await parent.post("/events", { title: "Late", start: `2027-02-15T23:00:00${offset}` });
    expect(await countPerDay(parent, days)).toEqual([0, 2, 0]);
  });
});

test.each([
  ["an all-day", { start: "2027-03-12", end: "2027-03-15" }],
  ["a timed", { start: "2027-03-12T18:00:00-06:00", end: "2027-03-14T12:00:00-05:00" }],
  [
    "a repeating",
    { start: "2027-02-26T18:00:00-06:00", end: "2027-02-28T12:00:00-06:00", rrule: "FREQ=WEEKLY" },
  ],
])("%s event from Friday to Sunday shows on all three days", async (_kind, fields) => {
  const parent = await server.createFamily();
  await parent.post("/events", { title: "Camping", ...fields });
  const days = ["2027-03-11", "2027-03-12", "2027-03-13", "2027-03-14", "2027-03-15", "2027-03-16"];
  expect(await countPerDay(parent, days)).toEqual([0, 1, 1, 1, 0]);
});

test("an event that is in two connected calendars shows once, for both members", async () => {
  const parent = await server.createFamily();
  const alex = await parent.post("/members", { displayName: "Alex" });
  const memberIds = [parent.member.id, alex.id];
  for (const id of memberIds)
    insertExternalEvent(server, parent, { title: "Concert", start: "2027-03-12T20:00:00Z", memberIds: [id] });
  expect(await listOccurrences(parent, "2027-03-12", "2027-03-13")).toMatchObject([
    { memberIds: expect.arrayContaining(memberIds) },
  ]);
});

test("equal events of one connected calendar both show", async () => {
  const parent = await server.createFamily();
  const busyBlock = { title: "Busy", start: "2027-03-12T20:00:00Z", connectionId: crypto.randomUUID() };
  insertExternalEvent(server, parent, busyBlock);
  insertExternalEvent(server, parent, busyBlock);
  expect(await listOccurrences(parent, "2027-03-12", "2027-03-13")).toHaveLength(2);
});

test("an outside event of zero length at midnight is on the day that it starts", async () => {
  const parent = await server.createFamily();
  const midnight = "2027-03-12T06:00:00.000Z";
  insertExternalEvent(server, parent, { title: "Deadline", start: midnight, end: midnight });
  expect(await countPerDay(parent, ["2027-03-11", "2027-03-12", "2027-03-13"])).toEqual([0, 1]);
});

test.each([
  ["from=2027-03-10&to=2027-03-10", "to"],
  ["from=2027-01-01&to=2028-03-01", "to"],
  ["from=soon&to=2027-03-10", "from"],
])("the query %s is refused, naming %s", async (query, field) => {
  const { status, body } = await (await server.createFamily()).send("GET", `/events/occurrences?${query}`);
  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty(field);
});

test.each([
  ["title", { title: "  " }],
  ["end", { end: "2027-03-12T14:00:00Z" }],
  ["end", { end: "2029-03-12T15:00:00Z", rrule: "FREQ=DAILY" }],
  ["rrule", { rrule: "FREQ=SECONDLY" }],
  ["rrule", { rrule: "FREQ=DAILY;UNTIL=20270301" }],
])("a bad %s is refused by name: %j", async (field, fields) => {
  const parent = await server.createFamily();
  const { status, body } = await parent.send("POST", "/events", {
    title: "Dentist",
    start: "2027-03-12T15:00:00Z",
    ...fields,
  });
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

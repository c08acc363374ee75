import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS, toInstant } from "@wrenhouse/domain";
import { setUpServer } from "../support/setUpServer";
import { connectSocket, waitForSocketEvent } from "../support/sockets";

const server = setUpServer();
const DENTIST = { title: "Dentist", start: "2027-03-12T21:00:00.000Z" };
let parent;
let event;
beforeEach(async () => {
  parent = await server.createFamily();
  event = await parent.post("/events", DENTIST);
});

function editEvent(changes, minutesAgo = 0) {
  return parent.patch(`/events/${event.id}`, changes, {
    "x-edited-at": toInstant(server.clock.now() - minutesAgo * MINUTE_MS),
  });
}

describe("a create", () => {
  test("fills in defaults", () => {
    expect(event).toMatchObject({
      end: "2027-03-12T22:00:00.000Z",
      allDay: false,
      memberIds: [],
      source: "app",
    });
  });

  test("takes an instant with an offset and no seconds", async () => {
    const created = await parent.post("/events", { ...DENTIST, start: "2027-03-12T15:00-06:00" });
    expect(created.start).toBe(DENTIST.start);
  });

  test("ignores fields that only the server writes", async () => {
    const task = await parent.post("/tasks", {
      title: "Dishes",
      status: "done",
      source: "email",
      createdBy: randomUUID(),
    });
    expect(task).toMatchObject({ status: "open", source: "app", createdBy: parent.member.id });
  });

  test("sent again returns the current record", async () => {
    await editEvent({ title: "Orthodontist" });
    expect(await parent.post("/events", { ...DENTIST, id: event.id })).toMatchObject({
      title: "Orthodontist",
    });
  });

  test("sent again after a delete revives nothing", async () => {
    await parent.delete(`/events/${event.id}`);
    await parent.post("/events", { ...DENTIST, id: event.id });
    expect(await parent.list("/events")).toEqual([]);
  });

  test("that names a removed member is kept without that member", async () => {
    const profile = await parent.post("/members", { displayName: "Sam" });
    await parent.delete(`/members/${profile.id}`);
    const created = await parent.post("/events", { ...DENTIST, memberIds: [profile.id, parent.member.id] });
    expect(created.memberIds).toEqual([parent.member.id]);
  });
});

describe("an edit", () => {
  test("wins or loses field by field", async () => {
    await editEvent({ title: "Newer" }, 1);
    expect(await editEvent({ title: "Older", location: "Main Street" }, 5)).toMatchObject({
      title: "Newer",
      location: "Main Street",
    });
  });

  test("wins a tie by arriving later", async () => {
    await editEvent({ title: "First" }, 1);
    expect((await editEvent({ title: "Second" }, 1)).title).toBe("Second");
  });

  test("dated in the future counts as made now", async () => {
    await editEvent({ title: "Fast clock" }, -600);
    server.clock.advance(HOUR_MS);
    expect((await editEvent({ title: "Correct clock" })).title).toBe("Correct clock");
  });

  test("of the end loses to a later edit of the start", async () => {
    await editEvent({ start: "2027-03-12T20:00:00Z" }, 1);
    expect((await editEvent({ end: "2027-03-12T23:00:00Z" }, 5)).end).toBe("2027-03-12T22:00:00.000Z");
  });

  test("repeated with its idempotency key changes nothing", async () => {
    const sendRename = () =>
      parent.patch(`/events/${event.id}`, { title: "Replayed" }, { "idempotency-key": "rename" });
    await sendRename();
    await editEvent({ title: "Latest" });
    expect((await sendRename()).title).toBe("Latest");
  });

  test("of a deleted record reports the deletion", async () => {
    await parent.delete(`/events/${event.id}`);
    await expect(editEvent({ title: "Too late" })).rejects.toThrow("record_deleted");
  });

  test("sends the family a hint with no data", async () => {
    const hint = waitForSocketEvent(await connectSocket(server.url, parent.token), "event.changed");
    await editEvent({ title: "Orthodontist" });
    expect(await hint).toEqual([]);
  });
});

test("a second delete is also a 204", async () => {
  await parent.delete(`/events/${event.id}`);
  expect((await parent.send("DELETE", `/events/${event.id}`)).status).toBe(204);
});

describe("invalid input", () => {
  test.each([
    ["an empty title", { title: "   " }, "title: Enter a title"],
    ["an end before the start", { end: "2027-03-12T20:00:00Z" }, "end: The end must be after the start"],
    ["a day that does not exist", { start: "2027-02-30" }, "start: Use a date"],
    ["a time past the year 9999 in UTC", { start: "9999-12-31T23:00:00-10:00" }, "start: Choose a year"],
    ["a time with no zone", { start: "2027-03-12T15:00:00" }, "start: Use a time"],
    ["a day in the year 27", { start: "0027-03-12" }, "start: Choose a year"],
  ])("such as %s is a 400 that names the field", async (_problem, fields, expectedMessage) => {
    const response = await parent.send("POST", "/events", { ...DENTIST, ...fields });
    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(expectedMessage) } },
    });
  });

  test("that is not sent as JSON is a 415, not an edit that changes nothing", async () => {
    const headers = { "content-type": "application/x-www-form-urlencoded" };
    const response = await parent.send("PATCH", `/events/${event.id}`, { title: "Orthodontist" }, headers);
    expect(response.status).toBe(415);
  });

  test("over 1 MB is a 413 that names the limit", async () => {
    const response = await parent.send("POST", "/events", { ...DENTIST, notes: "x".repeat(1024 * 1024) });
    expect(response).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining("1 MB") } },
    });
  });
});

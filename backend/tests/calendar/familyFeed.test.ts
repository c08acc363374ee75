import ical from "node-ical";
import { setUpServer } from "../support/setUpServer";
import { insertExternalEvent, listOccurrences } from "./support";

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

const issueFeedUrl = async () => (await parent.post("/family-feed")).url;
const fetchStatus = async (url) => (await fetch(url)).status;
const fetchFeedText = async () => (await fetch(await issueFeedUrl())).text();

/** node-ical returns a date as midnight in the zone of the process. */
function formatParsedTime(time) {
  return time.dateOnly ? time.toLocaleDateString("sv-SE") : time.toISOString();
}

test("the feed is off until an adult turns it on", async () => {
  expect(await parent.get("/family-feed")).toEqual({ url: null });
});

test("another parser reads the same occurrences from the feed", async () => {
  const swim = await parent.post("/events", {
    title: "Swim",
    start: "2027-03-02T22:00:00Z",
    rrule: "FREQ=WEEKLY;COUNT=8",
  });
  await parent.post(`/events/${swim.id}/cancel`, { originalDay: "2027-03-16" });
  await parent.post(`/events/${swim.id}/change`, {
    originalDay: "2027-03-23",
    start: "2027-03-25T20:00:00Z",
    end: "2027-03-25T21:00:00Z",
  });
  await parent.post(`/events/${swim.id}/change`, {
    originalDay: "2027-04-06",
    scope: "following",
    location: "Pool 2; lane 4, left",
  });
  await parent.post("/events", { title: "Rent", start: "2027-01-31", rrule: "FREQ=MONTHLY;COUNT=3" });
  await parent.post("/events", {
    title: "Zoë's trip 🏕️ ".repeat(10),
    start: "2027-03-30",
    end: "2027-04-03",
  });

  const parsedEvents = Object.values(ical.sync.parseICS(await fetchFeedText()))
    .filter(({ type }) => type === "VEVENT")
    .map(({ summary, start, end, location = null }) => [
      summary,
      formatParsedTime(start),
      formatParsedTime(end),
      location,
    ]);

  const occurrences = await listOccurrences(parent, "2027-01-01", "2027-12-31");
  expect(parsedEvents).toHaveLength(11);
  expect(parsedEvents.sort()).toEqual(
    occurrences.map(({ title, start, end, location }) => [title, start, end, location]).sort(),
  );
});

test("the feed has each occurrence of a long overnight series once", async () => {
  await parent.post("/events", {
    title: "On call",
    start: "2027-03-02T23:00:00Z",
    end: "2027-03-03T14:00:00Z",
    rrule: "FREQ=DAILY;COUNT=300",
  });
  expect((await fetchFeedText()).match(/BEGIN:VEVENT/g)).toHaveLength(300);
});

test("the feed leaves out notes", async () => {
  await parent.post("/events", { title: "Sitter", start: "2027-03-12", notes: "Door code 4417" });
  const feedText = await fetchFeedText();
  expect(feedText).toContain("Sitter");
  expect(feedText).not.toContain("Door code");
});

test("the feed leaves out events of connected calendars", async () => {
  insertExternalEvent(server, parent, { title: "Salary review", start: "2027-03-12" });
  expect(await fetchFeedText()).not.toContain("Salary review");
});

test("an address with a wrong signature is not found", async () => {
  const url = await issueFeedUrl();
  expect(await fetchStatus(url.replace(".ics", "x.ics"))).toBe(404);
});

test("replacing the address ends the old one", async () => {
  const [oldUrl, newUrl] = [await issueFeedUrl(), await issueFeedUrl()];
  expect([await fetchStatus(oldUrl), await fetchStatus(newUrl)]).toEqual([404, 200]);
});

test("turning the feed off ends its address", async () => {
  const url = await issueFeedUrl();
  await parent.delete("/family-feed");
  expect(await fetchStatus(url)).toBe(404);
});

test.each([
  ["is removed", (alex) => parent.delete(`/members/${alex.member.id}`)],
  ["deletes their account", (alex) => alex.delete("/me")],
  ["becomes a child", (alex) => parent.patch(`/members/${alex.member.id}`, { role: "child" })],
])("the address is replaced when an adult %s", async (_description, removeAdult) => {
  const oldUrl = await issueFeedUrl();
  await removeAdult(await server.joinFamily(parent, "adult", "Alex"));
  const { url: newUrl } = await parent.get("/family-feed");
  expect([await fetchStatus(oldUrl), await fetchStatus(newUrl)]).toEqual([404, 200]);
});

test("removing a child keeps the address", async () => {
  const url = await issueFeedUrl();
  await parent.delete(`/members/${(await parent.post("/members", { displayName: "Sam" })).id}`);
  expect(await fetchStatus(url)).toBe(200);
});

test("a feed that is off stays off when an adult is removed", async () => {
  await parent.delete(`/members/${(await server.joinFamily(parent, "adult", "Alex")).member.id}`);
  expect(await parent.get("/family-feed")).toEqual({ url: null });
});

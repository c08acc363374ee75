import { proposeDrafts } from "../../src/services/drafts/proposeDrafts";
import { createCaller } from "../../src/services/scopes";
import { setUpServer } from "../support/setUpServer";
import { listOccurrences } from "./support";

const SECOND_START = "2027-03-16T21:00:00.000Z";

const server = setUpServer();
let parent;
let soccer;
beforeEach(async () => {
  parent = await server.createFamily();
  const sam = await parent.post("/members", { displayName: "Sam" });
  soccer = await parent.post("/events", {
    title: "Soccer practice",
    start: "2027-03-09T22:00:00Z",
    memberIds: [sam.id],
    rrule: "FREQ=WEEKLY;COUNT=3",
  });
});

function proposeEvent(proposal) {
  const caller = createCaller(server.context, parent.member);
  return proposeDrafts(caller, { origin: "voice", batchId: null }, [
    { kind: "event", rawText: "", ...proposal },
  ])[0];
}

async function confirmAndListStarts(action, payload) {
  await parent.post(`/drafts/${proposeEvent({ action, targetId: soccer.id, payload }).id}/confirm`);
  return (await listOccurrences(parent, "2027-03-01", "2027-04-01")).map(({ start }) => start.slice(5, 16));
}

test("a change draft moves only the occurrence that it names", async () => {
  const payload = { originalDay: "2027-03-16", start: "2027-03-18T22:00:00Z", end: "2027-03-18T23:00:00Z" };
  expect(await confirmAndListStarts("change", payload)).toEqual([
    "03-09T22:00",
    "03-18T22:00",
    "03-23T21:00",
  ]);
});

test("a cancel draft removes only the occurrence that it names", async () => {
  expect(await confirmAndListStarts("cancel", { originalDay: "2027-03-16" })).toEqual([
    "03-09T22:00",
    "03-23T21:00",
  ]);
});

test("a cancel draft that names no occurrence removes the series", async () => {
  expect(await confirmAndListStarts("cancel", {})).toEqual([]);
});

test("a cancel draft for a later segment, with no occurrence named, removes the series", async () => {
  await parent.post(`/events/${soccer.id}/change`, {
    originalDay: "2027-03-16",
    scope: "following",
    location: "Field 2",
  });
  const [{ id: segmentId }] = await listOccurrences(parent, "2027-03-16", "2027-03-17");
  await parent.post(
    `/drafts/${proposeEvent({ action: "cancel", targetId: segmentId, payload: {} }).id}/confirm`,
  );
  expect(await parent.list("/events")).toEqual([]);
});

test.each([
  ["a later occurrence", { title: "soccer Practice!", start: SECOND_START }],
  ["part of an occurrence's title", { title: "Soccer", start: SECOND_START }],
  ["an occurrence's day with no time", { title: "Soccer practice", start: "2027-03-16" }],
])("a draft of %s is already added", (_description, payload) => {
  expect(proposeEvent({ payload }).duplicateOfId).toBe(soccer.id);
});

test.each([
  ["another time", () => ({ start: "2027-03-16T23:00:00Z" })],
  ["another title", () => ({ title: "Soccer photos" })],
  ["another member", () => ({ memberIds: [parent.member.id] })],
])("a draft with %s is new", (_description, getFields) => {
  const payload = { title: "Soccer practice", start: SECOND_START, ...getFields() };
  expect(proposeEvent({ payload }).duplicateOfId).toBeNull();
});

import { DAY_MS } from "@wrenhouse/domain";
import { proposeDrafts } from "../../src/services/drafts/proposeDrafts";
import { createCaller } from "../../src/services/scopes";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();
const DENTIST = { title: "Dentist", start: "2027-03-12T21:00:00.000Z" };
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

function proposeDraft(overrides = {}, client = parent) {
  const proposal = { kind: "event", payload: DENTIST, rawText: "dentist Friday at 3", ...overrides };
  return proposeDrafts(createCaller(server.context, client.member), { origin: "voice", batchId: null }, [
    proposal,
  ])[0];
}

const confirmDraft = (draft, body = {}, client = parent) =>
  client.send("POST", `/drafts/${draft.id}/confirm`, body);

test("a pending draft creates no record", async () => {
  proposeDraft();
  expect(await parent.list("/events")).toEqual([]);
});

test("confirming twice creates one record, with the draft's origin as its source", async () => {
  const draft = proposeDraft();
  await Promise.all([confirmDraft(draft), confirmDraft(draft)]);
  expect(await parent.list("/events")).toMatchObject([{ ...DENTIST, source: "voice" }]);
});

test("the user's edits replace the proposed fields", async () => {
  await confirmDraft(proposeDraft(), { payload: { title: "Orthodontist" } });
  expect(await parent.list("/events")).toMatchObject([{ title: "Orthodontist", start: DENTIST.start }]);
});

test("a proposal that fails its schema becomes an invalid draft with its raw text", () => {
  expect(proposeDraft({ payload: { title: "Dentist" } })).toMatchObject({
    valid: false,
    rawText: "dentist Friday at 3",
  });
});

test("an invalid draft stays pending when it is confirmed unedited", async () => {
  const response = await confirmDraft(proposeDraft({ payload: { title: "Dentist" } }));
  expect(response.status).toBe(400);
  expect(await parent.list("/drafts")).toMatchObject([{ status: "pending" }]);
});

test("a draft can be saved as another kind", async () => {
  await confirmDraft(proposeDraft(), { kind: "task", payload: { title: "Book the dentist" } });
  expect(await parent.list("/tasks")).toMatchObject([{ title: "Book the dentist", source: "voice" }]);
});

test("a draft names the event that already says the same", async () => {
  const event = await parent.post("/events", { ...DENTIST, title: "dentist" });
  expect(proposeDraft().duplicateOfId).toBe(event.id);
});

test("confirming a change edits its target", async () => {
  const event = await parent.post("/events", DENTIST);
  await confirmDraft(
    proposeDraft({ action: "change", targetId: event.id, payload: { location: "Main Street" } }),
  );
  expect(await parent.list("/events")).toMatchObject([
    { id: event.id, title: "Dentist", location: "Main Street" },
  ]);
});

test("confirming a cancellation deletes its target", async () => {
  const event = await parent.post("/events", DENTIST);
  await confirmDraft(proposeDraft({ action: "cancel", targetId: event.id, payload: {} }));
  expect(await parent.list("/events")).toEqual([]);
});

test("a discarded draft cannot be confirmed", async () => {
  const draft = proposeDraft();
  await parent.post(`/drafts/${draft.id}/discard`);
  expect((await confirmDraft(draft)).status).toBe(409);
});

test("a child cannot create an event through a draft", async () => {
  const child = await server.joinFamily(parent, "child", "Sam");
  expect((await confirmDraft(proposeDraft({}, child), {}, child)).status).toBe(403);
});

test("a child does not see an adult's drafts", async () => {
  const child = await server.joinFamily(parent, "child", "Sam");
  proposeDraft();
  expect(await child.list("/drafts")).toEqual([]);
});

test.each([
  [13, 1],
  [15, 0],
])("after %i days, %i drafts remain", async (dayCount, expectedCount) => {
  proposeDraft();
  server.clock.advance(dayCount * DAY_MS);
  await server.runJobs();
  expect(await parent.list("/drafts")).toHaveLength(expectedCount);
});

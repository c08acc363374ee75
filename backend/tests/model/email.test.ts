import { composeTestForward, createInboxOptions, PARTY_INVITATION, sendAndWait } from "../inbox/support";
import { decideAiConsent } from "../support/aiConsent";
import { setUpModel } from "./support/setUpModel";

const PARTY_START = "2027-03-20T18:00:00.000Z";

const fixture = setUpModel(createInboxOptions);

async function forwardText(text = PARTY_INVITATION.text, { note = "", sentAt } = {}) {
  return (await sendAndWait(fixture.server, fixture.parent, composeTestForward({ text }, note, sentAt)))
    .drafts;
}

function queueEvent(quote, when) {
  fixture.model.queueReply({
    items: [{ kind: "event", quote, title: "Bowling", when, people: [], location: "" }],
  });
}

test("forwarded mail is not sent without consent", async () => {
  await decideAiConsent(fixture.parent, false);
  await forwardText();
  expect(fixture.model.requests).toEqual([]);
});

test("the model's “tomorrow” counts from the day that the original was sent", async () => {
  const text = "The lanes are ours tomorrow at 4 pm.";
  queueEvent(text, "tomorrow at 4 pm");
  expect(await forwardText(text, { sentAt: "2027-03-09T15:00:00.000Z" })).toMatchObject([
    { payload: { title: "Bowling", start: "2027-03-10T22:00:00.000Z" } },
  ]);
});

test("the forwarder's note still applies to the model's items", async () => {
  const child = await fixture.parent.post("/members", { displayName: "Mia" });
  queueEvent(PARTY_INVITATION.text, "Saturday, March 20 from 1 to 3 pm");
  expect(await forwardText(undefined, { note: "This is for Mia" })).toMatchObject([
    { payload: { title: "Bowling", start: PARTY_START, memberIds: [child.id] } },
  ]);
});

test.each([
  ["change", "6 pm", { start: "2027-03-20T23:00:00.000Z", end: "2027-03-21T01:00:00.000Z" }],
  ["cancel", "", {}],
])("a %s that the model reads points at the calendar's event", async (action, when, payload) => {
  const event = await fixture.parent.post("/events", {
    title: "Bowling",
    start: PARTY_START,
    end: "2027-03-20T20:00:00.000Z",
  });
  const quote = "About March 20: the lanes cannot have us before 6 pm.";
  fixture.model.queueReply({
    items: [
      { kind: "eventUpdate", quote, action, title: "Bowling", previousWhen: "March 20", when, location: "" },
    ],
  });
  expect(await forwardText(quote)).toMatchObject([{ action, targetId: event.id, payload }]);
});

test("an item that is not in the email leaves the built-in result", async () => {
  queueEvent("Swimming gala next Tuesday", "next Tuesday");
  expect(await forwardText()).toMatchObject([{ payload: { start: PARTY_START } }]);
});

test("a failed call leaves the built-in result", async () => {
  expect(await forwardText()).toMatchObject([{ payload: { start: PARTY_START } }]);
  expect(fixture.model.requests).toHaveLength(1);
});

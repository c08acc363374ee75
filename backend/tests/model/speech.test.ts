import { createContentResponder } from "./support/modelServer";
import { BUILT_IN_REPLY, sendTranscript, setUpModel } from "./support/setUpModel";

const RAMBLING_TRANSCRIPT =
  "Zoë has that thing where they finally tighten the wires on those wretched braces again friday at half past three";
const BRACES_ITEM = {
  kind: "event",
  quote: RAMBLING_TRANSCRIPT,
  title: "braces check.",
  when: "friday at half past three",
  people: ["zoe", "Nobody"],
  location: "",
};

const fixture = setUpModel();

test("speech that the built-in reader is sure of is not sent", async () => {
  await sendTranscript(fixture.parent, "dentist friday at 3");
  expect(fixture.model.requests).toEqual([]);
});

test("the model's words are resolved by the built-in date, name and title code", async () => {
  const { parent, model } = fixture;
  const child = await parent.post("/members", { displayName: "Zoë" });
  model.queueReply({ items: [BRACES_ITEM] });
  expect((await sendTranscript(parent, RAMBLING_TRANSCRIPT)).drafts).toMatchObject([
    {
      status: "pending",
      payload: { title: "Braces check", start: "2027-03-12T21:30:00.000Z", memberIds: [child.id] },
    },
  ]);
});

test("a date that nobody said leaves the built-in result", async () => {
  fixture.model.queueReply({ items: [{ ...BRACES_ITEM, when: "March 19 at 3:30" }] });
  const { drafts } = await sendTranscript(fixture.parent, RAMBLING_TRANSCRIPT);
  expect(drafts).toMatchObject([{ payload: { start: "2027-03-12T21:30:00.000Z" } }]);
});

test("an item that nobody said gives no draft", async () => {
  fixture.model.queueReply({ items: [{ kind: "shopping", quote: "buy sunscreen", title: "sunscreen" }] });
  expect((await sendTranscript(fixture.parent)).drafts).toEqual([]);
});

test("a failed call leaves the built-in reply", async () => {
  fixture.model.queueResponder(createContentResponder('{"items":[', "length"));
  expect((await sendTranscript(fixture.parent)).reply).toMatch(BUILT_IN_REPLY);
});

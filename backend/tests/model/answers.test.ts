import { sendTranscript, setUpModel } from "./support/setUpModel";

const QUESTION = "where is the mains tap";
const NOTE_TEXT = "The stopcock is behind the dryer";

const fixture = setUpModel();
let note;
beforeEach(async () => {
  note = await fixture.parent.post("/notes", { text: NOTE_TEXT });
});

test("a question that search answers is not sent", async () => {
  await sendTranscript(fixture.parent, "where is the stopcock");
  expect(fixture.model.requests).toEqual([]);
});

test("the answer quotes and links the record that the model chose", async () => {
  fixture.model.queueReply({ answer: { recordNumber: 0, quote: "behind the dryer" } });
  expect(await sendTranscript(fixture.parent, QUESTION)).toMatchObject({
    reply: `This looks like the closest match. Your note says: “${NOTE_TEXT}”`,
    links: [{ kind: "memory", recordId: note.id }],
  });
});

test.each([
  ["no record", null],
  ["a record that was not offered", { recordNumber: 7, quote: "behind the dryer" }],
  ["a quote of no words", { recordNumber: 0, quote: "..." }],
  ["words that are not in its record", { recordNumber: 0, quote: "under the kitchen sink" }],
])("an answer with %s finds nothing", async (_name, answer) => {
  fixture.model.queueReply({ answer });
  const response = await sendTranscript(fixture.parent, QUESTION);
  expect(response).toMatchObject({ reply: expect.stringContaining("can't find"), links: [] });
});

test("a child's question sends only the child's own notes", async () => {
  const { server, parent, model } = fixture;
  const child = await server.joinFamily(parent, "child", "Sam");
  await child.post("/notes", { text: "My locker is by the gym" });
  await sendTranscript(child, QUESTION);
  const { records } = JSON.parse(model.requests[0].body.messages[1].content);
  expect(records.map(({ text }) => text)).toEqual(["My locker is by the gym"]);
});

test("a question that was cancelled during the model call is answered on its retry", async () => {
  const { server, parent, model } = fixture;
  const keyHeader = { "idempotency-key": "first request" };
  const controller = new AbortController();
  const heldRequest = model.holdNextRequest();
  const firstAttempt = fetch(`${server.url}/ai/voice`, {
    method: "POST",
    headers: { ...keyHeader, authorization: `Bearer ${parent.token}`, "content-type": "application/json" },
    body: JSON.stringify({ transcript: QUESTION }),
    signal: controller.signal,
  });
  await heldRequest.received;
  controller.abort();
  await Promise.allSettled([firstAttempt, heldRequest.closed]);

  model.queueReply({ answer: { recordNumber: 0, quote: "behind the dryer" } });
  expect((await parent.post("/ai/voice", { transcript: QUESTION }, keyHeader)).reply).toContain(NOTE_TEXT);
});

import { setUpServer } from "../support/setUpServer";
import { countAiActions, spendAiActions } from "../support/usage";
import { startConversation } from "./support/conversation";

const server = setUpServer();
let parent, sendTranscript;

beforeEach(async () => {
  parent = await server.createFamily();
  sendTranscript = startConversation(parent);
});

test("a spoken event is only a draft, in the conversation's batch", async () => {
  const sam = await parent.post("/members", { displayName: "Sam" });
  const { drafts, conversationId } = await parent.post("/ai/voice", {
    transcript: "Sam has judo Monday at 4",
  });
  expect(drafts).toMatchObject([
    {
      kind: "event",
      origin: "voice",
      batchId: conversationId,
      payload: {
        title: "Judo",
        start: "2027-03-15T21:00:00.000Z",
        end: "2027-03-15T22:00:00.000Z",
        memberIds: [sam.id],
      },
    },
  ]);
  expect(await parent.list("/events")).toEqual([]);
});

test("a dish that is in the recipe library is planned as that recipe", async () => {
  const recipe = await parent.post("/recipes", { title: "Black bean enchiladas" });
  const { drafts } = await sendTranscript("enchiladas for lunch on Sunday");
  expect(drafts[0].payload).toMatchObject({ date: "2027-03-14", meal: "lunch", recipeId: recipe.id });
});

test("an event with no day is kept as an unreadable draft with its words", async () => {
  const { drafts } = await sendTranscript("schedule a haircut");
  expect(drafts).toMatchObject([{ valid: false, rawText: "schedule a haircut" }]);
});

test("several drafts cost one AI action", async () => {
  const { drafts } = await sendTranscript("we need rice, limes and coffee");
  expect(drafts).toHaveLength(3);
  expect(await countAiActions(parent)).toBe(1);
});

test("small talk and unreadable requests cost nothing", async () => {
  await sendTranscript("thanks a lot");
  await sendTranscript("schedule a haircut");
  expect(await countAiActions(parent)).toBe(0);
});

test("a question that finds nothing costs nothing", async () => {
  await sendTranscript("what's the gate code");
  expect(await countAiActions(parent)).toBe(0);
});

test("a free family at its limit gets 402", async () => {
  await spendAiActions(server, parent, 20);
  const response = await parent.send("POST", "/ai/voice", { transcript: "judo Monday at 4" });
  expect(response).toMatchObject({ status: 402, body: { limit: "aiActions" } });
});

test.each([
  ["   ", "Say or type something first"],
  ["a".repeat(2001), "Use 2000 characters or fewer"],
])("refuses an empty or oversized transcript (%#)", async (transcript, expectedMessage) => {
  const { body } = await parent.send("POST", "/ai/voice", { transcript });
  expect(body.error.fields).toEqual({ transcript: expectedMessage });
});

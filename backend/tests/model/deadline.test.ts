import { buildAnswerPrompt } from "../../src/reading/model/answerPrompt";
import { startModelSession } from "../../src/services/model/modelSession";
import { createFamilyScope } from "../../src/services/scopes";
import { decideAiConsent } from "../support/aiConsent";
import { setUpModel } from "./support/setUpModel";

const MODEL_TIMEOUT_MS = 50;
const PROMPT = buildAnswerPrompt("where is the key", "Dana", []);

const fixture = setUpModel(() => ({ adapters: { modelTimeoutMs: MODEL_TIMEOUT_MS } }));

const startSession = () =>
  startModelSession(createFamilyScope(fixture.server.context, fixture.parent.family.id));

test("no call starts once earlier steps have used up the session's time", async () => {
  const session = startSession();
  fixture.server.clock.advance(MODEL_TIMEOUT_MS);
  await session.requestReply(PROMPT);
  expect(fixture.model.requests).toEqual([]);
});

test("no call starts if consent was revoked during earlier steps", async () => {
  const session = startSession();
  await decideAiConsent(fixture.parent, false);
  await session.requestReply(PROMPT);
  expect(fixture.model.requests).toEqual([]);
});

test("a model that never answers leaves the built-in result", async () => {
  fixture.model.holdNextRequest();
  const { drafts } = await fixture.parent.post("/recipes/ideas", {});
  expect(drafts.map(({ rawText }) => rawText)).toEqual(Array(5).fill("From the starter cookbook"));
});

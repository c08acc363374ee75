// Sends each of Wrenhouse's prompts to the configured model server, with made-up data, and prints the outcome.
import { createModelAdapters } from "../backend/src/adapters/model";
import { buildAnswerPrompt } from "../backend/src/reading/model/answerPrompt";
import { buildIdeaPrompt } from "../backend/src/reading/model/ideaPrompt";
import {
  buildItemPrompt,
  EMAIL_TASK,
  PHOTO_TASKS,
  SPEECH_TASK,
} from "../backend/src/reading/model/itemPrompts";
import type { ModelPrompt } from "../backend/src/reading/model/prompt";
import type { ReadingContext } from "../backend/src/reading/text";
import { drawPage, FLYER_TEXTS } from "./pageImages";

const CONTEXT: ReadingContext = {
  referenceMs: Date.now(),
  timeZone: "America/Chicago",
  locale: "en-US",
  members: [{ id: "parent", displayName: "Dana", role: "parent" }],
  speakerId: "parent",
};

async function listSamplePrompts(): Promise<ModelPrompt<unknown>[]> {
  const text = FLYER_TEXTS.map((line) => line.text).join("\n");
  const jpegImage = await drawPage(FLYER_TEXTS);
  return [
    buildItemPrompt(SPEECH_TASK, { text: "the book fair is on Thursday at five" }, CONTEXT),
    ...[EMAIL_TASK, ...Object.values(PHOTO_TASKS)].map((task) => buildItemPrompt(task, { text }, CONTEXT)),
    { ...buildItemPrompt(PHOTO_TASKS.event, { jpegImage }, CONTEXT), name: "picture" },
    buildAnswerPrompt("what's the internet key", "Dana", [
      { kind: "memory", text: "The wifi password is tulip" },
    ]),
    buildIdeaPrompt({ dietaryNotes: "no nuts", pantry: "rice", excludedTitles: [] }, CONTEXT.locale),
  ];
}

async function checkModelServer(): Promise<void> {
  const { modelClient, modelTimeoutMs } = createModelAdapters(process.env);
  if (!modelClient) throw new Error("MODEL_SERVER_URL and MODEL_SERVER_MODEL are required");
  for (const prompt of await listSamplePrompts()) {
    const startMs = performance.now();
    try {
      const reply = await modelClient.requestReply(prompt, AbortSignal.timeout(modelTimeoutMs));
      console.log(
        `${prompt.name}: valid in ${Math.round(performance.now() - startMs)} ms ${JSON.stringify(reply)}`,
      );
    } catch (error) {
      console.log(`${prompt.name}: FAILED ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void checkModelServer();

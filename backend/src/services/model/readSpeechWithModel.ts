import { createGroundingCheck } from "../../reading/model/grounding";
import { buildItemPrompt, SPEECH_TASK } from "../../reading/model/itemPrompts";
import type { ModelItem } from "../../reading/model/itemSchemas";
import { toSpokenItems } from "../../reading/model/resolveItems";
import { normalizeTranscript } from "../../reading/speech/cleanUp/normalizeTranscript";
import type { SpeechIntent, SpokenKind } from "../../reading/speech/intents";
import type { ReadingContext } from "../../reading/text";
import type { ModelSession } from "./modelSession";

/** Replaces the new items among `builtInIntents` with the model's. Questions and edits stay as they were read. */
export async function readSpeechWithModel(
  model: ModelSession,
  transcript: string,
  context: ReadingContext,
  builtInIntents: SpeechIntent[],
): Promise<SpeechIntent[]> {
  const reply = await model.requestReply(buildItemPrompt(SPEECH_TASK, { text: transcript }, context));
  // The normalized form lets the model write "4:30" for "half past four".
  const isGrounded = createGroundingCheck(`${transcript} ${normalizeTranscript(transcript)}`);
  const wasSaid = (item: ModelItem<SpokenKind>) =>
    isGrounded(item.quote) && (!("when" in item) || isGrounded(item.when));
  if (!reply?.items.length || !reply.items.every(wasSaid)) return builtInIntents;

  const items = reply.items.flatMap((item) => toSpokenItems(item, context));
  const otherIntents = builtInIntents.filter(({ type }) => type !== "create" && type !== "smallTalk");
  return [{ type: "create", items }, ...otherIntents];
}

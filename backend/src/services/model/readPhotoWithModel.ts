import { MAX_NOTES_LENGTH, type CaptureIntent, type Proposal, type SourceBox } from "@wrenhouse/domain";
import { createGroundingCheck } from "../../reading/model/grounding";
import { buildItemPrompt, PHOTO_TASKS } from "../../reading/model/itemPrompts";
import { MAX_REPLY_STRING_LENGTH } from "../../reading/model/prompt";
import { resolveItems } from "../../reading/model/resolveItems";
import type { PositionedLine } from "../../reading/page/positionedLine";
import type { ReadingContext } from "../../reading/text";
import type { ModelSession } from "./modelSession";

interface RecognizedPhoto {
  intent: CaptureIntent;
  /** Upright, and without metadata. */
  jpegImage: Uint8Array;
  text: string;
  lines: PositionedLine[];
}

function findSourceBoxes({ rawText }: Proposal, lines: PositionedLine[]): SourceBox[] {
  const isQuoted = createGroundingCheck(rawText);
  return lines.flatMap(({ text, sourceBox }) => (sourceBox && isQuoted(text) ? sourceBox : []));
}

/** Sends the picture itself, or its OCR text to a model that takes no pictures. Returns no proposals on failure. */
export async function readPhotoWithModel(
  model: ModelSession,
  { intent, jpegImage, text, lines }: RecognizedPhoto,
  context: ReadingContext,
): Promise<Proposal[]> {
  const task = PHOTO_TASKS[intent];
  // At MAX_NOTES_LENGTH the text has been cut, and only the built-in reader has seen the whole page.
  const canSendText = text !== "" && text.length < MAX_NOTES_LENGTH;
  const reply = await model.requestReply(
    buildItemPrompt(task, { jpegImage }, context),
    canSendText ? buildItemPrompt(task, { text }, context) : undefined,
  );
  // The grammar would cut the note of a longer page short, and the built-in reader keeps it whole.
  const items = reply?.items.filter(
    ({ kind }) => kind !== "memory" || text.length <= MAX_REPLY_STRING_LENGTH,
  );
  return resolveItems(items ?? [], text, context).map((proposal) => ({
    ...proposal,
    sourceBoxes: findSourceBoxes(proposal, lines),
  }));
}

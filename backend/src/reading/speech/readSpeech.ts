import { cleanLine, type ReadingContext } from "../text";
import { annotateTranscript, type Clause } from "./clause";
import { removeLeadingAside } from "./cleanUp/asides";
import { normalizeTranscript } from "./cleanUp/normalizeTranscript";
import { applySelfCorrections } from "./cleanUp/selfCorrections";
import { readEdit } from "./edits/readEdit";
import type { SpeechIntent, SpeechReading, SpokenItem } from "./intents";
import { restorePassword } from "./items/restorePassword";
import { readItemsAfter, shareTrailingDetails } from "./items/shareDetails";
import { trimRemarks } from "./items/trimRemarks";
import { isQuestion } from "./questions/isQuestion";
import { readQuestion } from "./questions/readQuestion";
import { findPleasantry, findSmallTalk, readWithdrawal } from "./smallTalk";
import { splitClauses } from "./splitClauses";

/** A longer title usually still holds words that the reader did not understand. */
const MAX_CONFIDENT_WORD_COUNT = 8;

/** Reads a clause that adds nothing new: small talk, a question or an edit. */
function readCommand(clause: Clause): SpeechIntent | undefined {
  const topic = findSmallTalk(clause.text);
  if (topic) return { type: "smallTalk", topic };
  return isQuestion(clause) ? { type: "question", question: readQuestion(clause) } : readEdit(clause);
}

function isLowConfidence({ kind, title, when }: SpokenItem): boolean {
  if (kind === "event" && !when.day && !when.time && !when.repeat) return true;
  return title === "" || (kind !== "memory" && title.split(" ").length > MAX_CONFIDENT_WORD_COUNT);
}

/** "We're out of rice, so add rice" asks for one thing. */
function removeRepeatedItems(items: SpokenItem[]): SpokenItem[] {
  return [...new Map(items.map((item) => [JSON.stringify({ ...item, rawText: "" }), item])).values()];
}

/** The built-in reader: clean up, split, classify, fill in. */
export function readSpeech(transcript: string, context: ReadingContext): SpeechReading {
  const normalized = normalizeTranscript(removeLeadingAside(cleanLine(transcript), context));
  const withdrawal = readWithdrawal(normalized);
  if (withdrawal) return { intents: [withdrawal], isUnsure: false };

  const intents: SpeechIntent[] = [];
  const items: SpokenItem[] = [];
  for (const clause of splitClauses(annotateTranscript(applySelfCorrections(normalized, context), context))) {
    const command = readCommand(clause);
    const continuesItem = command?.type === "amend" && items.length > 0;
    if (command && !continuesItem) intents.push(command);
    else items.push(...readItemsAfter(trimRemarks(clause), items.at(-1)));
  }
  if (items.length > 0)
    intents.unshift({
      type: "create",
      items: restorePassword(shareTrailingDetails(removeRepeatedItems(items)), transcript),
    });
  if (intents.length > 0) return { intents, isUnsure: items.some(isLowConfidence) };

  const topic = findPleasantry(normalized);
  return { intents: [{ type: "smallTalk", topic }], isUnsure: topic === "other" };
}

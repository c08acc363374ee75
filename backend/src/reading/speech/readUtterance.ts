import type { ReadingContext } from "../text";
import { readChoice } from "./edits/readChoice";
import { readTitleCorrection } from "./edits/readTitleCorrection";
import type { RecordReference, SpeechReading } from "./intents";
import { readSpeech } from "./readSpeech";

/** A transcript, with what its conversation has left open. */
interface Utterance {
  transcript: string;
  context: ReadingContext;
  /** Whether the last reply asked "which one?". */
  isChoiceExpected: boolean;
  pendingDraftTitles: string[];
}

export interface UtteranceReading extends SpeechReading {
  /** The answer to "which one?": an index, or a description. */
  choice: number | RecordReference | undefined;
  /** For each of `pendingDraftTitles`, the title after a correction such as "not milk, bread", if one applies. */
  correctedTitles: Map<string, string | undefined>;
}

/** Reads a transcript in every way that its conversation allows, so that one call to a worker serves a whole turn. */
export function readUtterance(utterance: Utterance): UtteranceReading {
  const { transcript, context, isChoiceExpected, pendingDraftTitles } = utterance;
  return {
    ...readSpeech(transcript, context),
    choice: isChoiceExpected ? readChoice(transcript, context) : undefined,
    correctedTitles: new Map(
      pendingDraftTitles.map((title) => [title, readTitleCorrection(transcript, title, context)]),
    ),
  };
}

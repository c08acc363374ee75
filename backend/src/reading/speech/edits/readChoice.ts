import { pattern, type ReadingContext } from "../../text";
import { annotateTranscript } from "../clause";
import { stripCourtesies } from "../cleanUp/courtesies";
import { normalizeTranscript } from "../cleanUp/normalizeTranscript";
import type { RecordReference } from "../intents";
import { isQuestion } from "../questions/isQuestion";
import { readReference } from "../questions/readReference";

const INDEXES_BY_WORD: Record<string, number> = {
  first: 0,
  earlier: 0,
  next: 0,
  second: 1,
  third: 2,
  fourth: 3,
  last: -1,
  later: -1,
};
const POSITION = pattern`^(?:the )?(${Object.keys(INDEXES_BY_WORD).join("|")})(?: one)?$`;
const BOTH = pattern`^both(?: of (?:them|those))?$`;

export function choosesBoth(transcript: string): boolean {
  return BOTH.test(stripCourtesies(normalizeTranscript(transcript)));
}

/** Reads an answer to "which one?": an index for "the second one", or a reference for "Mia's". A question is neither. */
export function readChoice(
  transcript: string,
  context: ReadingContext,
): number | RecordReference | undefined {
  const position = POSITION.exec(stripCourtesies(transcript))?.[1];
  if (position) return INDEXES_BY_WORD[position.toLowerCase()];
  const clause = annotateTranscript(
    normalizeTranscript(stripCourtesies(transcript).replace(/(?<!at) one$/i, "")),
    context,
  );
  return isQuestion(clause) ? undefined : readReference(clause);
}

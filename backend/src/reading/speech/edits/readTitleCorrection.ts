import {
  capitalize,
  hasTag,
  pattern,
  splitWords,
  toAlternation,
  type ReadingContext,
  type Word,
} from "../../text";
import { annotateTranscript, listEntities } from "../clause";
import { opensRequest } from "../clauseBoundaries";
import { stripCourtesies } from "../cleanUp/courtesies";
import { normalizeTranscript } from "../cleanUp/normalizeTranscript";
import { isQuestion } from "../questions/isQuestion";

/** "No, not the ". */
const NEGATION = pattern`^(?:no,? )?not (?:(?:the|an?) )?`;
const CORRECTION_MARKER = toAlternation("i mean, i meant, i said, it is, make it, make that, add");
/** The ", I meant " of "not milk, I meant bread". */
const SEPARATOR = pattern`^[\s,.;—-]*(?:${CORRECTION_MARKER} )?(?:the )?`;

/** Returns the consecutive `titleWords` that `spokenWords` starts with. */
function findRepeatedWords(titleWords: Word[], spokenWords: Word[]): Word[] {
  const startIndex = titleWords.findIndex(({ folded }) => folded === spokenWords[0]?.folded);
  const candidates = startIndex < 0 ? [] : titleWords.slice(startIndex);
  const mismatchIndex = candidates.findIndex(({ folded }, index) => folded !== spokenWords[index]?.folded);
  return mismatchIndex < 0 ? candidates : candidates.slice(0, mismatchIndex);
}

/** A date, a member, a question or a new request is left to `readSpeech`. */
function isNounPhrase(text: string, context: ReadingContext): boolean {
  const clause = annotateTranscript(text, context);
  return (
    listEntities(clause).length === 0 && !isQuestion(clause) && !opensRequest(clause) && hasTag(text, "Noun")
  );
}

/** Applies "not milk, bread" to `title`. Returns undefined unless `transcript` replaces words that `title` has. */
export function readTitleCorrection(
  transcript: string,
  title: string,
  context: ReadingContext,
): string | undefined {
  const request = stripCourtesies(normalizeTranscript(transcript));
  if (!NEGATION.test(request)) return undefined;

  // Speech has no commas, so the title decides where the negated words end.
  const correction = request.replace(NEGATION, "");
  const spokenWords = splitWords(correction);
  const negatedWords = findRepeatedWords(splitWords(title), spokenWords);
  const [firstWord, lastWord] = [negatedWords[0], negatedWords.at(-1)];
  if (!firstWord || !lastWord) return undefined;

  const remainder = correction.slice(spokenWords[negatedWords.length - 1]?.endIndex);
  const replacement = stripCourtesies(remainder).replace(SEPARATOR, "");
  if (!isNounPhrase(replacement, context)) return undefined;
  return capitalize(title.slice(0, firstWord.startIndex) + replacement + title.slice(lastWord.endIndex));
}

import { joinAlternatives, pattern, toAlternation, toGlobal } from "../text";
import { TASK_VERB } from "../vocabulary";
import { DATE, MEMBER, POINTS, type Clause } from "./clause";
import { isBoundary, REQUEST_OPENING } from "./clauseBoundaries";
import { stripCourtesies } from "./cleanUp/courtesies";

/** Each candidate costs a reading of both its sides. The text after the last one stays one clause. */
const MAX_BOUNDARY_COUNT = 40;
const LOOKAHEAD_BOUNDARY_COUNT = 4;

const CONJUNCTIONS = pattern`(?:(?:oh )?${toAlternation("and, also, then, plus, but")} )+`;
const ABBREVIATION = toAlternation("dr, mr, mrs, ms, st");
const REQUEST_ENDING = pattern`${DATE}|${POINTS}|\b(?:list|calendar|dinner)`;
const UNMISTAKABLE_OPENING = pattern`(?<!\b(?:to|you) )remind me (?:${DATE} )?to|(?<=\bthe \w+ )${MEMBER} ${TASK_VERB}e?s the`;
const LINKING_WORD = toAlternation(
  "and, or, but, so, to, for, of, about, that, with, at, in, on, is, are, not, instead, remind, it, i, we",
);
/** Names of up to three words, each followed by its date. */
const DATED_ENTRIES = pattern`(?:(?:(?!${LINKING_WORD} )[a-z']+ ){1,3}${DATE} ?){1,7}`;
const CANDIDATE_BOUNDARY = joinAlternatives(
  pattern`(?<!\b${ABBREVIATION})[.,;!?] ${CONJUNCTIONS}?`, // ". Also "
  pattern` ${CONJUNCTIONS}`, // " and then "
  pattern`(?<=${REQUEST_ENDING}) (?:so )?(?=${REQUEST_OPENING}\b)`, // the space in "… on Friday remind me …"
  pattern` (?=${UNMISTAKABLE_OPENING}\b)`, // "… rice remind me to …"
  pattern`(?<=${DATE}) (?=${DATED_ENTRIES}$)`, // "tacos Monday soup Tuesday"
);

/** Splits a transcript into its requests. An "and" divides only where each side stands alone. */
export function splitClauses(transcript: Clause): Clause[] {
  const sliceClause = (startIndex: number, endIndex?: number): Clause => ({
    ...transcript,
    text: stripCourtesies(transcript.text.slice(startIndex, endIndex)),
  });
  const candidates = [...transcript.text.matchAll(toGlobal(CANDIDATE_BOUNDARY))].slice(0, MAX_BOUNDARY_COUNT);
  const clauses: Clause[] = [];
  let startIndex = 0;
  for (const [index, candidate] of candidates.entries()) {
    const nextIndex = candidate.index + candidate[0].length;
    const left = sliceClause(startIndex, candidate.index);
    const next = sliceClause(nextIndex, candidates[index + 1]?.index);
    const lookahead = sliceClause(nextIndex, candidates[index + LOOKAHEAD_BOUNDARY_COUNT]?.index);
    if (isBoundary(left, next, lookahead)) {
      clauses.push(left);
      startIndex = nextIndex;
    }
  }
  return [...clauses, sliceClause(startIndex)];
}

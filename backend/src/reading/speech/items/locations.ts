import { cleanTitle, joinAlternatives, pattern, toAlternation } from "../../text";
import { DEFINITE_DETERMINER } from "../../vocabulary";
import { DATE, MEMBER, restoreText, type Clause } from "../clause";

const LOCATION_PREPOSITION = joinAlternatives(
  pattern`\b(?:over )?at`,
  pattern`@`,
  pattern`(?<!\b(?:put|pencil|add) )\bin(?= the | room )`, // "in the gym", but not "pencil in the recital"
);
const NON_LOCATION_NOUN = toAlternation(`me, calend[ae]r, diary, schedule, agenda, planner, least, some point,
  all, once, same, latest, moment, usual time, lunchtime`);
/** What follows the preposition in "in the family calendar" or "at the latest". */
const NON_LOCATION = pattern`(?:${DEFINITE_DETERMINER} )?(?:family )?${NON_LOCATION_NOUN}\b`;
const NAME_WORD = pattern`(?!${DATE})[^\s,;]+`;
/** One to seven words, as few as possible. */
const LOCATION_NAME = pattern`${NAME_WORD}(?: ${NAME_WORD}){0,6}?`;
const NEXT_PHRASE = joinAlternatives(
  pattern`${DATE}|${toAlternation("for, with, put, add, please, because, so")}`,
  pattern`and (?:${MEMBER}|i|we)`,
  pattern`(?:to|on|in) ${DEFINITE_DETERMINER} (?:calend|diary|sched)\w+`, // "on my calendar"
);
const LOCATION = pattern`${LOCATION_PREPOSITION} (?!${NON_LOCATION})(?:the )?(${LOCATION_NAME})(?=$|[,;]| ${NEXT_PHRASE}\b)`;

/** Separates "at the rec center" from the rest of `clause`. */
export function extractLocation(clause: Clause): { location?: string; remainder: Clause } {
  const match = LOCATION.exec(clause.text);
  if (!match?.[1]) return { remainder: clause };
  return {
    location: cleanTitle(restoreText({ ...clause, text: match[1] })),
    remainder: { ...clause, text: clause.text.replace(match[0], " ") },
  };
}

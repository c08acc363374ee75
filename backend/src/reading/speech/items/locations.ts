import { cleanTitle, pattern, toAlternation } from "../../text";
import { DATE, MEMBER, restoreText, type Clause } from "../clause";

const NOT_A_PLACE = toAlternation(
  "me, calend[ae]r, diary, schedule, agenda, planner, least, some point, all, once, same, latest, moment, usual time, lunchtime",
);
const PLACE_WORD = String.raw`(?!${DATE})[^\s,;]+`;
const PLACE_END = `(?=$|[,;]| (?:${DATE}|for|with|and (?:${MEMBER}|i|we)|(?:to|on|in) (?:my|the|our) (?:calend|diary|sched)\\w+|put|add|please|because|so)\\b)`;
const LOCATION = pattern`(?:\b(?:over )?at|@|(?<!\b(?:put|pencil|add) )\bin(?= the | room )) (?!(?:my |the |our )?(?:family )?${NOT_A_PLACE}\b)(?:the )?(${PLACE_WORD}(?: ${PLACE_WORD}){0,6}?)${PLACE_END}`;

/** Separates "at the rec center" from the rest of `clause`. */
export function extractLocation(clause: Clause): { location?: string; remainder: Clause } {
  const match = LOCATION.exec(clause.text);
  if (!match?.[1]) return { remainder: clause };
  return {
    location: cleanTitle(restoreText({ ...clause, text: match[1] })),
    remainder: { ...clause, text: clause.text.replace(match[0], " ") },
  };
}

import { joinAlternatives, pattern, toAlternation } from "../../text";
import { removeDetails, removeMatches, type Clause } from "../clause";
import { stripCourtesies } from "../cleanUp/courtesies";
import type { SpokenKind } from "../intents";
import { BACK_REFERENCE, WISH_VERB } from "./cues";
import { EVENT_WORDING } from "./wordings/eventWording";
import { MEAL_WORDING } from "./wordings/mealWording";
import { NOTE_WORDING } from "./wordings/noteWording";
import { REMINDER_WORDING } from "./wordings/reminderWording";
import { SHOPPING_WORDING } from "./wordings/shoppingWording";
import { TASK_WORDING } from "./wordings/taskWording";
import type { Wording } from "./wordings/wording";

const WORDINGS_BY_KIND: Record<SpokenKind, Wording> = {
  event: EVENT_WORDING,
  meal: MEAL_WORDING,
  memory: NOTE_WORDING,
  reminder: REMINDER_WORDING,
  shopping: SHOPPING_WORDING,
  task: TASK_WORDING,
};

const REASON_OPENING = joinAlternatives(
  toAlternation("because, since, cause, or else, otherwise"),
  pattern`so ${toAlternation("that, i, we, he, she, they, it")}`,
  pattern`while (?:i|you|we)`,
  pattern`(?:if|unless) (?:not|(?:it|they) (?:is|are)(?:n't)?)`, // "if it isn't"
);
/** "…, because it closes early". */
export const REASON = pattern`[,;]? \b${REASON_OPENING}\b.*`;

const PASSIVE_ENDING =
  toAlternation(`is, are, isn't, aren't, not, already, gets?, to be, be, add, added, included,
  put, listed, to it, to there, on it, on there`);
/** What is left of "make sure … is on the list" or "the list needs … added to it" once the list is removed. */
const INDIRECT_REQUEST = joinAlternatives(
  pattern`^(?:make sure|ensure)(?: that)?(?: i have)?\b`,
  pattern`^(?:if|can|could)\b(?! of)`,
  pattern`^i ${WISH_VERB}(?! to\b)\b`,
  pattern`^needs(?: to (?:have|include))?\b`,
  pattern`^should (?:also )?(?:have|include|show)\b`,
  pattern`^update(?: with| to include)?\b`,
  pattern`(?: ${PASSIVE_ENDING}){1,6}$`,
);

const ADVERBIAL = toAlternation(
  "too, also, instead, all day, sometime, at some point, later, each, repeating, recurring",
);
const TRAILING_ADVERBIALS = pattern`(?: ${ADVERBIAL})+$`;

/** Returns what `clause` is about, without the words that request it. Members remain placeholders. */
export function extractSubject({ text }: Clause, kind: SpokenKind): string {
  const { cues, affixes } = WORDINGS_BY_KIND[kind];
  const withoutCues = removeMatches(text, ...cues);
  // A note keeps its dates and reasons.
  if (kind === "memory") return removeMatches(withoutCues, ...affixes);
  const words = stripCourtesies(removeDetails(removeMatches(withoutCues, BACK_REFERENCE, REASON)));
  const mayBeIndirect = withoutCues !== text && kind !== "reminder";
  const request = mayBeIndirect ? removeMatches(words, INDIRECT_REQUEST) : words;
  return removeMatches(request, ...affixes, TRAILING_ADVERBIALS);
}

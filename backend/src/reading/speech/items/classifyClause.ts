import { joinAlternatives, pattern, toAlternation } from "../../text";
import { DEFINITE_DETERMINER, SPOKEN_EVENT_NOUN } from "../../vocabulary";
import { getPoints, getWhen, MEMBER, removeDetails, type Clause } from "../clause";
import type { SpokenKind } from "../intents";
import * as cues from "./cues";
import {
  isAppointment,
  isListedToDo,
  isMeal,
  isNote,
  isPlan,
  isPurchase,
  isToDo,
  type ClauseFeatures,
} from "./kindPredicates";
import { REMARK_PHRASE } from "./remarks";

const POSITION_PREPOSITION = toAlternation("in, inside, under, behind, on top of, next to");
const POSITION = pattern`${POSITION_PREPOSITION} (?:${DEFINITE_DETERMINER}|his|her)\b`;
const STATED_FACT = joinAlternatives(
  pattern`\b${cues.FACT_NOUN}\b(?: \S+){0,5} (?:is|are)\b`, // "the code for the gate is"
  pattern`\b${cues.FACT_NOUN}\b:? \S*\d`, // "gate code 12"
  pattern`\b(?:is|are) allergic to\b`,
  pattern`\bwears (?:a )?size\b`,
  pattern`\b(?:is|are|was)\b.*\d{4}`, // "the bike lock is 4821"
  pattern`^(?:${DEFINITE_DETERMINER}|${MEMBER}'s) (?:\S+ ){1,3}(?:is|are) ${POSITION}`, // "the key is under the"
);
const STARTS_WITH_REMEMBER = pattern`^(?:remember|note to self)\b`;
/** "Put the recital at 5", but not "put the bins out at 5". */
const STARTS_WITH_BOOKING_VERB = pattern`^(?:put|book|pencil|mark)\b(?!.* (?:out|away)\b)`;

function isReminder({ clause: { text } }: ClauseFeatures): boolean {
  return cues.REMINDER_CUE.test(text) && !cues.SHOPPING_LIST_CUE.test(text) && !cues.TASK_LIST_CUE.test(text);
}

/** This becomes a "Couldn't read this" draft, which the next sentence can complete with a date. */
function isUndatedEvent({ words }: ClauseFeatures): boolean {
  return (
    cues.CALENDAR_CUE.test(words) ||
    /^add\b/i.test(words) ||
    (SPOKEN_EVENT_NOUN.test(words) && !REMARK_PHRASE.test(words))
  );
}

/** The first rule that holds decides. Explicit requests come before the kinds that wording only suggests. */
const KIND_RULES: [SpokenKind, (features: ClauseFeatures) => boolean][] = [
  ["memory", isNote],
  ["reminder", isReminder],
  ["shopping", ({ clause }) => cues.SHOPPING_LIST_CUE.test(clause.text)],
  ["task", ({ clause, words }) => cues.TASK_LIST_CUE.test(words) || getPoints(clause) !== undefined],
  ["meal", ({ words }) => cues.MEAL_PLAN_CUE.test(words)],
  ["event", ({ words, hasDate }) => cues.CALENDAR_CUE.test(words) && hasDate],
  ["task", ({ clause, words }) => cues.ANY_LIST_CUE.test(words) && isListedToDo(clause)],
  ["shopping", (features) => cues.ANY_LIST_CUE.test(features.words) || isPurchase(features)],
  ["event", isAppointment],
  ["task", ({ words }) => cues.OBLIGATION_CUE.test(words) || cues.DELEGATION_CUE.test(words)],
  ["meal", isMeal],
  ["memory", ({ words, hasDate }) => STATED_FACT.test(words) && !hasDate],
  ["reminder", ({ words }) => STARTS_WITH_REMEMBER.test(words) && !SPOKEN_EVENT_NOUN.test(words)],
  ["event", ({ words, hasTime }) => hasTime && STARTS_WITH_BOOKING_VERB.test(words)],
  ["task", isToDo],
  ["event", isPlan],
  ["event", isUndatedEvent],
];

/** Returns the kind of record that `clause` asks for, or undefined if it asks for none. */
export function classifyClause(clause: Clause): SpokenKind | undefined {
  const { day, time, repeat } = getWhen(clause);
  const hasDate = (day ?? time ?? repeat) !== undefined;
  const features = { clause, words: removeDetails(clause.text), hasDate, hasTime: time !== undefined };
  return KIND_RULES.find(([, holds]) => holds(features))?.[0];
}

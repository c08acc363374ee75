import { pattern } from "../../text";
import { getPoints, getWhen, MEMBER, removeDetails, type Clause } from "../clause";
import type { SpokenKind } from "../intents";
import { EVENT_NOUN, FACT_NOUN } from "../vocabulary/activities";
import { REMARK_PHRASE } from "../vocabulary/remarks";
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

const STATED_FACT = pattern`\b${FACT_NOUN}\b(?:(?: \S+){0,5} (?:is|are)\b|:? \S*\d)|\b(?:is|are) allergic to\b|\bwears (?:a )?size\b|\b(?:is|are|was)\b.*\d{4}
  |^(?:the|our|my|${MEMBER}'s) (?:\S+ ){1,3}(?:is|are) (?:in|inside|under|behind|on top of|next to) (?:the|my|our|his|her)\b`;

/** The first rule that holds decides. Explicit requests come before the kinds that wording only suggests. */
const KIND_RULES: [SpokenKind, (features: ClauseFeatures) => boolean][] = [
  ["memory", isNote],
  [
    "reminder",
    ({ clause }) =>
      cues.REMINDER_CUE.test(clause.text) &&
      !cues.SHOPPING_LIST_CUE.test(clause.text) &&
      !cues.TASK_LIST_CUE.test(clause.text),
  ],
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
  ["reminder", ({ words }) => /^(?:remember|note to self)\b/i.test(words) && !EVENT_NOUN.test(words)],
  [
    "event",
    ({ words, hasTime }) => hasTime && /^(?:put|book|pencil|mark)\b(?!.* (?:out|away)\b)/i.test(words),
  ],
  ["task", isToDo],
  ["event", isPlan],
  // With no date this becomes a "Couldn't read this" draft, which the next sentence can complete.
  [
    "event",
    ({ words }) =>
      cues.CALENDAR_CUE.test(words) ||
      /^add\b/i.test(words) ||
      (EVENT_NOUN.test(words) && !REMARK_PHRASE.test(words)),
  ],
];

/** Returns the kind of record that `clause` asks for, or undefined if it asks for none. */
export function classifyClause(clause: Clause): SpokenKind | undefined {
  const { day, time, repeat } = getWhen(clause);
  const hasDate = (day ?? time ?? repeat) !== undefined;
  const features = { clause, words: removeDetails(clause.text), hasDate, hasTime: time !== undefined };
  return KIND_RULES.find(([, holds]) => holds(features))?.[0];
}

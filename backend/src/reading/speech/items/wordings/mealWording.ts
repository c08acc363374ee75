import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { DATE } from "../../clause";
import { ADD_VERB, COOKING_CUE, MEAL_NAME, MEAL_PLAN_CUE } from "../cues";
import type { Wording } from "./wording";

const MEAL_PREPOSITION = pattern`\b(?:down )?(?:for|as) `;
const MEAL_SLOT = joinAlternatives(
  // "for dinner". In "breakfast for dinner" the first meal name is the dish.
  pattern`${MEAL_PREPOSITION}?${MEAL_NAME}(?! (?:\w+ )?for ${MEAL_NAME})`,
  pattern`\bdown(?= ${DATE})`, // "[put tacos] down for Friday"
);
/** What follows "dinner" in "dinner will be tacos" or "dinner: tacos". */
const LEADING_COPULA = pattern`^(?:it )?(?:is going to be|will be|is)\b|^[:,]`;
const PLANNING_VERB = toAlternation(
  "plan, plan on, schedule, change, switch, cook, do, have, having, making, how about, i want, we want",
);
const LEADING_VERB = pattern`^(?:${ADD_VERB}|${PLANNING_VERB})\b(?: an?\b)?`;

export const MEAL_WORDING: Wording = {
  cues: [MEAL_PLAN_CUE, MEAL_SLOT],
  affixes: [LEADING_COPULA, COOKING_CUE, LEADING_VERB],
};

import { pattern, toAlternation } from "../../../text";
import { INTO, OWNER } from "./sharedPhrases";

export const MEAL_NAME = pattern`\b${toAlternation("breakfast, lunch, dinner, supper, snack, (?<=for )tea")}\b`;

/** "On the meal plan". */
export const MEAL_PLAN_CUE = pattern`${INTO}?\b${OWNER}?(?:meal plan(?:ner)?|menu)\b`;

const AUXILIARY = toAlternation("are, am, will, should, can, could");
const COOKING_VERB = toAlternation(`have, having, do, doing, make, making, cook, cooking, grill, grilling,
  eat, eating, order, ordering, plan, thinking`);
/** "Let's have", "we are going to grill". */
export const COOKING_CUE = pattern`^(?:let's|(?:we|i) ${AUXILIARY}(?: going to)?) (?:just )?${COOKING_VERB}\b`;

import { findRecipeSection, findServings, removeListMarker } from "@wrenhouse/domain";
import { pattern, splitWords, toAlternation } from "../../text";
import { namesProduct } from "../../vocabulary";
import { findItemAbove, getVerticalGap, groupStacks } from "../layout/bounds";
import { mergeSegments, type Segment } from "../layout/segments";
import { hasAmount } from "./quantities";

const MAX_INGREDIENT_WORD_COUNT = 6;
/** In line heights. */
const MAX_WRAP_GAP = 0.8;
const MIN_HANGING_INDENT = 0.2;

const COOKING_VERB = toAlternation(`
  add, arrange, bake, beat, blend, boil, bring, broil, brown(?! (?:sugar|rice)), brush, chill, chop, coat,
  combine, cook, cool, cover, cream(?= (?:the|together|butter)), cut, dice, dissolve, divide, drain, drizzle,
  drop, fold, fry, garnish, grate, grease, grill, heat, knead, ladle, layer, let, line, marinate, mash, melt,
  mix, peel, place, pour, preheat, press, put, reduce, refrigerate, remove, rinse, roast, roll, saute, scoop,
  season, serve, set, shape, sift, simmer, slice(?! of), soak, spoon, spread, sprinkle, stir, toast, top,
  toss, transfer, turn, whip, whisk, in an?, meanwhile`);
const STEP_START = pattern`^${COOKING_VERB}\b`;
const STEP_NUMBER = pattern`^(?:step ?\d|\d{1,2}[.)](?!\d))`;
const UNPUNCTUATED_STEP_NUMBER = pattern`^\d{1,2} (?=${COOKING_VERB}\b)`;
const COOKING_STAGE = toAlternation("prep, cook, cooking, total, active, bake");
const STAGE_DURATION = String.raw`${COOKING_STAGE}(?: time\b|:? \d+ ?(?:min|h)\w*(?: ?[|·]|$))`;
const ATTRIBUTION = String.raw`(?:recipe )?from\b|by\b`;
const METADATA = pattern`^(?:${STAGE_DURATION}|${ATTRIBUTION}|ready in|per serving|page \d)|^\d+$`;

export interface RecipeLine extends Segment {
  /** "text" is a line that could be a title, a remark, or the rest of the line above it. */
  role: "heading" | "metadata" | "ingredient" | "step" | "text";
}

export function removeStepNumber(text: string): string {
  return removeListMarker(text).replace(UNPUNCTUATED_STEP_NUMBER, "");
}

export function classifyLine(text: string): RecipeLine["role"] {
  const content = removeStepNumber(text.replace(/^\W+(?=\d|%)/, ""));
  if (findRecipeSection(text)) return "heading";
  if (METADATA.test(text) || (findServings(text) !== undefined && !STEP_START.test(content)))
    return "metadata";
  if (STEP_START.test(content) && !/^\p{Ll}/u.test(content)) return "step";
  if (hasAmount(content)) return "ingredient";
  return STEP_NUMBER.test(text) || STEP_START.test(content) ? "step" : "text";
}

function isShort({ text }: Segment): boolean {
  return splitWords(text).length <= MAX_INGREDIENT_WORD_COUNT && !/[.!]$/.test(text);
}

function continuesIngredient(upper: RecipeLine, lower: RecipeLine): boolean {
  if (lower.role !== "text" || !isShort(lower) || !/^[\p{Ll}(]/u.test(lower.text)) return false;
  const isIndented = lower.x - upper.x > MIN_HANGING_INDENT * lower.height;
  const lacksName = upper.role === "ingredient" && !namesProduct(upper.text);
  return isIndented || lacksName || /(?:,| (?:and|or|of|into))$/.test(upper.text);
}

function continuesStep(upper: RecipeLine, lower: RecipeLine): boolean {
  if (STEP_NUMBER.test(lower.text)) return false;
  const startsInLowerCase = /^\p{Ll}/u.test(lower.text);
  if (lower.role === "step" || lower.role === "metadata") return startsInLowerCase;
  return lower.role === "text" || !/[.!:]$/.test(upper.text);
}

/** `role` is that of the ingredient or step which `upper` starts or continues. */
function continuesLine(role: RecipeLine["role"], upper: RecipeLine, lower: RecipeLine): boolean {
  if (
    lower.role === "heading" ||
    getVerticalGap(upper, lower) > MAX_WRAP_GAP * Math.max(upper.height, lower.height)
  )
    return false;
  return role === "step"
    ? continuesStep(upper, lower)
    : role === "ingredient" && continuesIngredient(upper, lower);
}

/** A line with no amount and no verb, such as "Salt and pepper", takes its role from the line above it. */
function inferRole(line: RecipeLine, lines: RecipeLine[]): RecipeLine["role"] {
  const upper = findItemAbove(line, lines);
  const section = upper && findRecipeSection(upper.text);
  if (section === "steps" || (upper?.role === "step" && !isShort(line))) return "step";
  const startsIngredients = !upper && isShort(line) && namesProduct(line.text);
  if (section !== "ingredients" && upper?.role !== "ingredient" && !startsIngredients) return "text";
  return isShort(line) ? "ingredient" : "step";
}

/** Classifies each line, and merges the ingredients and steps that wrap. */
export function groupRecipeLines(segments: Segment[]): RecipeLine[] {
  const lines = segments.map((segment) => ({ ...segment, role: classifyLine(segment.text) }));
  const stacks = groupStacks(lines, (upper, lower, first) => continuesLine(first.role, upper, lower));
  const groups = stacks.map((stack) => ({ ...mergeSegments(stack), role: stack[0].role }));
  for (const group of groups.filter(({ role }) => role === "text")) group.role = inferRole(group, groups);
  return groups;
}

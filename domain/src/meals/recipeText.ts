import { parseIngredient } from "./ingredients/parseIngredient";
import { parseQuantity } from "./ingredients/numbers";
import { MAX_INGREDIENT_LENGTH, MAX_SERVINGS } from "./limits";
import { splitList } from "./words";

/** A recipe as a reader finds it. The recipe schema reads the ingredient lines. */
export interface RecipeText {
  title: string;
  servings?: number;
  ingredients: string[];
  steps: string[];
}

export type RecipeSection = "ingredients" | "steps" | "other";

const SECTION_HEADINGS: [RecipeSection, string[]][] = [
  [
    "ingredients",
    splitList(
      "ingredients, ingredient list, what we send, what you need, what youll need, you will need, youll need",
    ),
  ],
  [
    "steps",
    splitList(`instructions, directions, method, steps, preparation, procedure, how to make, how to cook, what to do,
      cooking instructions, step by step, step-by-step, how to prepare`),
  ],
  [
    "other",
    splitList(`notes, note, tips, nutrition, nutritional information, equipment, comments, reviews, video, related,
      you may also like, you might also like`),
  ],
];

const SECTION_PATTERNS = SECTION_HEADINGS.map(([section, phrases]) => ({
  section,
  pattern: new RegExp(`^[^a-z]*(?:(?:the|recipe|heres) )?(?:${phrases.join("|")})\\b`, "i"),
}));

/** In a line that is known to be a heading, the dish or an adjective may come first: "Pancake Ingredients". */
const HEADING_ENDINGS: [RecipeSection, RegExp][] = [
  ["ingredients", / ingredients:?$/i],
  ["steps", / (?:instructions|directions|steps|method):?$/i],
];

/** Such as "Preparation time: 10 minutes". */
const SENTENCE_OR_LABELLED_VALUE = /\.$|\btime\b|: ?\d/i;
const MAX_HEADING_LENGTH = 70;
const MAX_HEADING_WORD_COUNT = 7;
const MAX_INGREDIENT_WORD_COUNT = 7;
const SERVINGS_BEFORE_COUNT =
  /\b(?:serves|servings|yields?|makes|feeds|portions)\b[\s:]*(?:(?:about|approx\.?|approximately|up to) )?(.*)/i;
const SERVINGS_AFTER_COUNT = /(?<!\d)(\d+)(?: ?(?:-|–|to) ?\d+)? (?:servings?|portions?|people|persons)\b/i;
const STEP_NUMBER = /^(?:step ?\d+[.):]?|\d+[.)](?!\d)|\d+$)\s*/i;
const BULLET = /^[-–*•·▢☐□]+\s*/;

/** Recognizes a heading such as "Ingredients", "The method:" or "Ingredients (serves 4)". */
export function findRecipeSection(line: string, isHeading = false): RecipeSection | undefined {
  if (line.length > MAX_HEADING_LENGTH) return undefined;
  const text = line.replace(/['’]/g, "");
  const section =
    SECTION_PATTERNS.find(({ pattern }) => pattern.test(text))?.section ??
    HEADING_ENDINGS.find(([, pattern]) => isHeading && pattern.test(text))?.[0];
  if (!section || text.split(/\P{L}+/u).filter(Boolean).length > MAX_HEADING_WORD_COUNT) return undefined;
  return SENTENCE_OR_LABELLED_VALUE.test(text) ? undefined : section;
}

export function toServings(count: number | undefined): number | undefined {
  return count !== undefined && count >= 1 && count <= MAX_SERVINGS ? Math.round(count) : undefined;
}

/** Reads "Serves 4", "Makes twelve" or "4-6 servings". A range gives its lower end. */
export function findServings(line: string): number | undefined {
  const countText = SERVINGS_AFTER_COUNT.exec(line)?.[1] ?? SERVINGS_BEFORE_COUNT.exec(line)?.[1];
  const count = parseQuantity(countText ?? "")?.value.minQty;
  // In "makes a great lunch", the article counts nothing.
  return count === 1 && /^an? /i.test(countText ?? "") ? undefined : toServings(count);
}

export function removeListMarker(line: string): string {
  return line.replace(BULLET, "").replace(STEP_NUMBER, "");
}

/** Whether `line` reads as an instruction rather than as an ingredient or a label. */
export function isLikelyStep(line: string): boolean {
  if (line.length > MAX_INGREDIENT_LENGTH) return true;
  const text = removeListMarker(line);
  const { qty, unit } = parseIngredient(text);
  const isSentence = /[.!]\)?$/.test(text);
  const isLong = text.split(" ").length > MAX_INGREDIENT_WORD_COUNT;
  if (qty !== null || unit !== null) return unit === null && isSentence && isLong;
  return isSentence || isLong || (text !== "" && STEP_NUMBER.test(line));
}

/** Joins the lines of numbered steps that were wrapped. Without numbers, each line is a step. */
function joinWrappedSteps(lines: string[]): string[] {
  if (!lines.some((line) => STEP_NUMBER.test(line))) return lines.map(removeListMarker);
  const steps: string[] = [];
  for (const line of lines) {
    const earlierText = STEP_NUMBER.test(line) ? "" : (steps.pop() ?? "");
    steps.push(`${earlierText} ${removeListMarker(line)}`.trim());
  }
  return steps;
}

/** Sorts pasted text into a recipe: by its headings, or where it has none, by what each line looks like. */
export function parseRecipeText(text: string): RecipeText {
  const lines = text.split(/[\r\n]+/).flatMap((line) => line.replace(/^#+|\s+/g, " ").trim() || []);

  const [firstLine = ""] = lines;
  const title =
    findRecipeSection(firstLine) === "ingredients" || parseIngredient(firstLine).unit ? "" : firstLine;
  const bodyLines = lines.slice(title ? 1 : 0);
  const headedSections = new Set(bodyLines.map((line) => findRecipeSection(line)));

  const sections = {
    introduction: [] as string[],
    ingredients: [] as string[],
    steps: [] as string[],
    other: [] as string[],
  };
  let section: keyof typeof sections = headedSections.has("ingredients") ? "introduction" : "ingredients";
  for (const line of bodyLines) {
    const heading = findRecipeSection(line);
    const isServingsLine =
      section !== "steps" &&
      line.split(" ").length <= MAX_HEADING_WORD_COUNT &&
      findServings(line) !== undefined;
    section = heading ?? section;
    if (isServingsLine || (heading && heading !== "other")) continue;
    if (section === "ingredients" && !headedSections.has("steps") && isLikelyStep(line)) section = "steps";
    sections[section].push(line);
  }

  return {
    title,
    servings: lines.map(findServings).find(Boolean),
    ingredients: sections.ingredients.map(removeListMarker).filter(Boolean),
    // Notes and tips become a last step, so that they are kept.
    steps: [...joinWrappedSteps(sections.steps), sections.other.join(" ")].filter(Boolean),
  };
}

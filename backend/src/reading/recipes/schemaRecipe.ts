import { findServings, removeListMarker, toServings, type RecipeText } from "@wrenhouse/domain";
import { splitMarkupLines } from "./htmlLines";

/** A schema.org item, from JSON-LD or microdata. Any property may hold one value or a list. */
export type SchemaItem = Record<string, unknown>;

const INLINE_STEP_NUMBER = /(?<=[a-z)][.!])\s*(?=\d{1,2}[.)] ?[A-Z])/;

export function isSchemaItem(value: unknown): value is SchemaItem {
  return typeof value === "object" && value !== null;
}

function readTextLines(value: unknown): string[] {
  if (typeof value === "number") return [String(value)];
  // Many sites escape their markup twice.
  if (typeof value === "string") return splitMarkupLines(value).flatMap(splitMarkupLines);
  if (Array.isArray(value)) return value.flatMap(readTextLines);
  if (!isSchemaItem(value)) return [];
  const nestedValue = value["@value"] ?? value.itemListElement ?? value.text;
  if (nestedValue) return readTextLines(nestedValue);
  const words = readTextLines([value.value, value.unitText, value.name]);
  return words.length > 0 ? [words.join(" ")] : [];
}

/** Puts a step's or a section's name before its text, unless the name only repeats or numbers it. */
function prependName(name: string, [firstStep, ...otherSteps]: string[]): string[] {
  const label = removeListMarker(name).replace(/[.:…\s]+$/, "");
  if (firstStep === undefined) return [name];
  return [label === "" || firstStep.includes(label) ? firstStep : `${label}: ${firstStep}`, ...otherSteps];
}

function readSteps(value: unknown): string[] {
  if (Array.isArray(value)) return value.flatMap(readSteps);
  if (!isSchemaItem(value)) {
    return readTextLines(value)
      .flatMap((line) => line.split(INLINE_STEP_NUMBER).map(removeListMarker))
      .filter(Boolean);
  }
  const [name = ""] = readTextLines(value.name);
  return prependName(name, readSteps(value.itemListElement ?? value.item ?? value.text ?? value.description));
}

/** A count of people wins over a count of things: ["1 loaf", "8 servings"] gives 8. */
function readServings(value: unknown): number | undefined {
  const lines = readTextLines(value);
  const firstNumbers = lines.map((line) => toServings(Number(/\d+/.exec(line)?.[0])));
  return [...lines.map(findServings), ...firstNumbers].find(Boolean);
}

export function readSchemaRecipe(item: SchemaItem): RecipeText {
  return {
    title: readTextLines([item.name, item.headline])[0] ?? "",
    servings: readServings(item.recipeYield ?? item.yield),
    ingredients: readTextLines(item.recipeIngredient ?? item.ingredients),
    steps: readSteps(item.recipeInstructions).filter(Boolean),
  };
}

import { findServings, isBareAmount, removeListMarker, toServings, type RecipeText } from "@wrenhouse/domain";
import { splitMarkupLines } from "./htmlLines";

/** A schema.org item, from JSON-LD or microdata. Any property may hold one value or a list. */
export type SchemaItem = Record<string, unknown>;

const INLINE_STEP_NUMBER = /(?<=[a-z)][.!]) ?(?=\d{1,2}[.)] ?[A-Z])/;

export function isSchemaItem(value: unknown): value is SchemaItem {
  return typeof value === "object" && value !== null;
}

export function isRecipeType(type: unknown): boolean {
  return typeof type === "string" && /(?:^|[\s:/])recipe\/?(?:\s|$)/i.test(type);
}

/**
 * Gives the spellings of a property one name: lower case, without a vocabulary's prefix or "recipe". So
 * "schema:recipeIngredient", "RecipeIngredients" and the older "ingredients" are the same.
 */
export function getPropertyName(spelling: string): string {
  return spelling
    .toLowerCase()
    .replace(/^(?:.*[:/])?(?:recipe)?/, "")
    .replace(/^(?:ingredient|instruction|step)$/, "$&s");
}

function readTextLines(value: unknown): string[] {
  if (typeof value === "number") return [String(value)];
  // Many sites escape their markup twice.
  if (typeof value === "string") return splitMarkupLines(value).flatMap(splitMarkupLines);
  if (Array.isArray(value)) return value.flatMap(readTextLines);
  if (!isSchemaItem(value)) return [];
  const nestedValue = value["@value"] ?? value.itemlistelement ?? value.ingredients ?? value.text;
  if (nestedValue) return readTextLines(nestedValue);
  const amount = [value.value ?? value.amount ?? value.quantity, value.unittext ?? value.unit];
  const words = readTextLines([amount, value.name]);
  return words.length > 0 ? [words.join(" ")] : [];
}

/** A template may put line breaks between the amount and the name of one ingredient. */
function readIngredientLines(value: unknown): string[] {
  const lines = readTextLines(value);
  return lines.findLastIndex(isBareAmount) === 0 ? [lines.join(" ")] : lines;
}

/** Puts a step's or a section's name before its text, unless the name only repeats or numbers it. */
function prependName(name: string, [firstStep, ...otherSteps]: string[]): string[] {
  const label = removeListMarker(name).replace(/ ?[.:…]{1,3}$/, "");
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
  const content = value.itemlistelement ?? value.steps ?? value.item ?? value.text ?? value.description;
  return prependName(name, readSteps(content));
}

/** A count of people wins over a count of things: ["1 loaf", "8 servings"] gives 8. */
function readServings(value: unknown): number | undefined {
  const lines = readTextLines(value);
  const counts = lines.map(
    (line) => findServings(`Makes ${line}`) ?? toServings(Number(/\d+/.exec(line)?.[0])),
  );
  return [...lines.map(findServings), ...counts].find(Boolean);
}

/** `item` has the property names of `getPropertyName`. */
export function readSchemaRecipe(item: SchemaItem): RecipeText {
  return {
    title: readTextLines([item.name, item.headline])[0] ?? "",
    servings: readServings(item.yield),
    ingredients: [item.ingredients].flat().flatMap(readIngredientLines),
    steps: readSteps(item.instructions ?? item.steps).filter(Boolean),
  };
}

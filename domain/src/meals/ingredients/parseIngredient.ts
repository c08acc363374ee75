import { MAX_INGREDIENT_LENGTH } from "../limits";
import { extractName, isPreparationRemark } from "./name";
import { parseQuantity } from "./numbers";
import { normalizeLine, splitLine } from "./splitLine";
import { findUnit, normalizeUnit } from "./units";
import { POSTFIX_UNITS } from "./vocabulary";

export interface NamedAmount {
  name: string;
  qty: number | null;
  unit: string | null;
}

export interface Ingredient extends NamedAmount {
  /** The line as written. */
  text: string;
}

/** A line break, a semicolon, or a comma that is neither inside a number nor inside parentheses. */
const ITEM_SEPARATOR = /[\r\n;]|(?:(?<!\d),|,(?!\d))(?![^()\n]{0,100}\))/;

/** Makes "garlic cloves" the same as "cloves garlic". */
function splitPostfixUnit(name: string): Pick<NamedAmount, "name" | "unit"> {
  const spaceIndex = name.lastIndexOf(" ");
  const unit = findUnit(name.slice(spaceIndex + 1));
  const food = name.slice(0, Math.max(spaceIndex, 0));
  // Cloves of anything but garlic are the spice.
  const isUnit = unit === "clove" ? /garlic/i.test(food) : food !== "" && POSTFIX_UNITS.has(unit ?? "");
  return unit && isUnit ? { name: food, unit } : { name, unit: null };
}

/** Reads one line of a recipe, such as "6 medium cloves garlic, minced". */
export function parseIngredient(line: string): Ingredient {
  const text = line.replace(/\s+/g, " ").trim();
  const { qty, unit, description } = splitLine(text);
  const name = extractName(description.slice(0, MAX_INGREDIENT_LENGTH).trim()) || text;
  return { text, qty, ...(unit === null && qty !== null ? splitPostfixUnit(name) : { name, unit }) };
}

/** Reads an item that was typed or said. Unlike in a recipe, every word counts: "large trash bags". */
export function parseShoppingLine(line: string): NamedAmount {
  const { qty, size, unit, description } = splitLine(line);
  const name = size ? `${description} (${size.replace(/[()]/g, "")})` : description;
  return { name: name || line.trim(), qty, unit };
}

/** Reads "milk, 6 eggs, 1,5 kg flour" as three items. */
export function parseShoppingLines(text: string): NamedAmount[] {
  const lines = text.split(ITEM_SEPARATOR).flatMap((line) => line.trim() || []);
  return lines.filter((line, index) => index === 0 || !isPreparationRemark(line)).map(parseShoppingLine);
}

/** Reads an amount on its own, such as "1½ lb", "2 trays" or "". Returns undefined for anything else. */
export function parseAmount(text: string): Omit<NamedAmount, "name"> | undefined {
  const line = normalizeLine(text);
  const quantity = parseQuantity(line);
  const unit = quantity?.rest ?? line;
  if (!/^[\p{L}. ]{0,20}$/u.test(unit)) return undefined;
  return { qty: quantity?.value.qty ?? null, unit: unit ? normalizeUnit(unit) : null };
}

/** Whether `text` is a number with at most a known unit, such as "6" or "1 cup", and names no food. */
export function isBareAmount(text: string): boolean {
  const quantity = parseQuantity(normalizeLine(text));
  return quantity !== undefined && (quantity.rest === "" || findUnit(quantity.rest) !== undefined);
}

/** Whether a line of the ingredients only names a part of the recipe, such as "For the sauce:". */
export function isIngredientHeading({ text, qty }: Ingredient): boolean {
  return qty === null && text.endsWith(":");
}

import { splitLine } from "./amount";
import { extractName } from "./name";
import { findUnit } from "./units";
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
  const name = extractName(description) || text;
  return { text, qty, ...(unit === null && qty !== null ? splitPostfixUnit(name) : { name, unit }) };
}

/** Reads an item that was typed or said. Unlike in a recipe, every word counts: "large trash bags". */
export function parseShoppingLine(line: string): NamedAmount {
  const { qty, size, unit, description } = splitLine(line);
  const name = size ? `${description} (${size.replace(/[()]/g, "")})` : description;
  return { name: name || line.trim(), qty, unit };
}

/** Whether a line of the ingredients only names a part of the recipe, such as "For the sauce:". */
export function isIngredientHeading({ text, qty }: Ingredient): boolean {
  return qty === null && text.endsWith(":");
}

import { isBareAmount, parseIngredient, type DraftWarning } from "@wrenhouse/domain";

/**
 * The OCR alphabet has no ½, ¼ or ¾. It drops them, returns one of these marks, or runs their digits
 * together.
 */
const FRACTION_MARK = /^(\d?) ?[%VYyz/] ?(?=\p{L})/u;
const JOINED_FRACTION = /^\d?(?:12|13|14|18|23|34)$/;
const SMALL_UNITS = ["teaspoon", "tablespoon", "cup"];

export function hasUnit(line: string): boolean {
  return parseIngredient(line).unit !== null;
}

/** Removes a mark that stands for a lost fraction, so that the unit after it is recognized. */
export function removeFractionMark(line: string): string {
  const repaired = line.replace(FRACTION_MARK, "$1 ").trim();
  return hasUnit(`1 ${repaired.replace(/^\d /, "")}`) ? repaired : line;
}

/** Also true for a line that starts with a unit, whose fraction was lost. */
export function hasAmount(line: string): boolean {
  const text = removeFractionMark(line);
  return /^\d/.test(text) || hasUnit(text) || hasUnit(`1 ${text}`);
}

/** Whether `line` is a cell of a column of amounts, such as "6" or "1 cup", in which "%" is a lost fraction. */
export function isAmountCell(line: string): boolean {
  return /^[\d.%]/.test(line) && isBareAmount(line.replace("%", " 1/2").replace(/\.$/, ""));
}

function hasLostFraction(line: string): boolean {
  const [, count = "", rest = ""] = /^(\d*) ?(.*)/.exec(line) ?? [];
  if (removeFractionMark(line) !== line) return true;
  if (!/^\p{L}/u.test(rest) || !SMALL_UNITS.includes(parseIngredient(`1 ${rest}`).unit ?? "")) return false;
  return count === "" || JOINED_FRACTION.test(count) || (count === "1" && /^\p{L}+s\b/u.test(rest));
}

export function listFractionWarnings(ingredientLines: string[]): DraftWarning[] {
  const quotedLines = ingredientLines.filter(hasLostFraction).map((line) => `“${removeFractionMark(line)}”`);
  if (quotedLines.length === 0) return [];
  return [
    { field: "ingredients", message: `A fraction such as ½ may be missing from ${quotedLines.join(", ")}` },
  ];
}

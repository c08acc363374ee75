import pluralize from "pluralize";
import type { Ingredient, NamedAmount } from "./parseIngredient";
import { splitLine } from "./splitLine";
import { formatUnit, isMetricUnit } from "./units";

const FRACTION_GLYPHS: [value: number, glyph: string][] = [
  [0, ""],
  [1 / 8, "⅛"],
  [1 / 6, "⅙"],
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [3 / 8, "⅜"],
  [1 / 2, "½"],
  [5 / 8, "⅝"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
  [7 / 8, "⅞"],
  [1, ""],
];

/** The relative error up to which a quantity is printed as the nearest fraction. */
const FRACTION_TOLERANCE = 0.07;

function formatDecimal(qty: number): string {
  return String(qty >= 10 ? Math.round(qty) : Number(qty.toPrecision(qty < 1 ? 2 : 3)));
}

function formatQuantity(qty: number, unit: string | null): string {
  if (unit !== null && isMetricUnit(unit)) return formatDecimal(qty);
  const getError = (value: number) => Math.abs((qty % 1) - value);
  const [fraction, glyph] = FRACTION_GLYPHS.reduce((nearest, entry) =>
    getError(entry[0]) < getError(nearest[0]) ? entry : nearest,
  );
  if (getError(fraction) > qty * FRACTION_TOLERANCE) return formatDecimal(qty);
  return `${Math.floor(qty) + Math.floor(fraction) || ""}${glyph}`;
}

const joinWords = (...words: (string | false | null)[]) => words.filter(Boolean).join(" ");

/** Returns "2½ cups", "300 g", "4", or "" when there is no amount. */
export function formatAmount({ qty, unit }: Omit<NamedAmount, "name">): string {
  return joinWords(qty !== null && formatQuantity(qty, unit), unit && formatUnit(unit, qty ?? 1));
}

/** Returns "milk 2½ cups". */
export function formatShoppingItem(item: NamedAmount): string {
  return joinWords(item.name, formatAmount(item));
}

/** Returns the ingredient's line with its amount multiplied by `factor`, and its remarks kept. */
export function formatScaledIngredient({ text, qty, unit, name }: Ingredient, factor: number): string {
  if (factor === 1 || qty === null) return text;
  const parts = splitLine(text);
  if (parts.qty === null || parts.minQty === null)
    return joinWords(formatAmount({ qty: qty * factor, unit }), name);
  const range = new Set([parts.minQty, parts.qty].map((value) => formatQuantity(value * factor, parts.unit)));
  const unitText = parts.unit && formatUnit(parts.unit, parts.qty * factor);
  const isPlural = parts.qty * factor > 1;
  const changesNumber = unit === null && isPlural !== parts.qty > 1;
  const description = changesNumber
    ? parts.description.replace(name, () => pluralize(name, isPlural ? 2 : 1))
    : parts.description;
  return joinWords([...range].join("–"), parts.size, unitText, description);
}

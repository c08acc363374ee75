import { MAX_INGREDIENT_LENGTH } from "../limits";
import { parseQuantity, RANGE_SEPARATOR, skipPrefix } from "./numbers";
import { splitUnit, type UnitParts } from "./splitUnit";
import { convertQuantity, isContainerUnit, isMeasureUnit } from "./units";
import { UNCOUNTED_UNITS } from "./vocabulary";

/** An ingredient line cut into its amount and the rest. */
interface LineParts extends UnitParts {
  qty: number | null;
  /** Less than `qty` only for a range. */
  minQty: number | null;
}

const LIST_MARKER = /^[-–*•·▢☐□✓>\s]+/;
const APPROXIMATION =
  /^(?:~|(?:about|approx\.?|approximately|around|roughly|scant|heaping|generous|up to|optional:) )/i;
const FRUIT_PART = /^((?:\w+ ){0,4}(?:juice|zest|rind|peel|seeds))(?: only)? (?:of|from) (.+)/i;
const TRAILING_AMOUNT = /^(\D+?)[ :,(–-]{1,4}(?:[x×] ?)?(\d[^()]*?)\)?(, \D*)?$/i;

/** Spells "1½" as "1 1/2", and drops invisible characters and a list marker. */
export function normalizeLine(line: string): string {
  return line
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")}`)
    .replace(/[０-９]/g, (digit) => digit.normalize("NFKD"))
    .replaceAll("⁄", "/")
    .replace(/[\u00ad\u200b\u2060]/g, "")
    .replace(/\s+/g, " ")
    .replace(LIST_MARKER, "")
    .trim();
}

/** Reads the second part of a sum, as in "1 lb 4 oz" or "1 cup plus 2 tbsp", or of a range, as in "100g-150g". */
function joinSecondAmount(parts: LineParts): LineParts {
  const upperText = skipPrefix(parts.description, RANGE_SEPARATOR);
  const quantity = parseQuantity(upperText ?? parts.description.replace(/^(?:plus|and|\+) ?/i, ""));
  if (!quantity || parts.qty === null || parts.unit === null) return parts;
  const { unit, description } = splitUnit(quantity.rest);
  const secondQty = unit && convertQuantity(quantity.value.qty, unit, parts.unit);
  if (!secondQty) return parts;
  if (upperText !== undefined) return { ...parts, qty: Math.max(parts.qty, secondQty), description };
  return { ...parts, qty: parts.qty + secondQty, minQty: parts.qty + secondQty, description };
}

function splitLeadingAmount(text: string): LineParts | undefined {
  const quantity = parseQuantity(text);
  if (!quantity) return undefined;
  // "400g tin tomatoes" is one tin.
  const container = splitUnit(text);
  if (container.unit && isContainerUnit(container.unit)) return { qty: 1, minQty: 1, ...container };

  const parts = splitUnit(quantity.rest.replace(/^(?:[x×](?: |(?=\d))|of an? |of |- )/i, ""));
  // Digits that touch a word other than a unit are part of a name: "7up", "5-spice".
  const isPartOfName = !parts.unit && parts.description !== "" && !text.endsWith(` ${parts.description}`);
  return isPartOfName ? undefined : joinSecondAmount({ ...quantity.value, ...parts });
}

/** Reads "Juice of 2 limes". */
function splitFruitPart(text: string): LineParts | undefined {
  const [, part = "", fruit = ""] = FRUIT_PART.exec(text) ?? [];
  const parts = splitLeadingAmount(fruit);
  return parts && { ...parts, description: `${parts.description}, ${part.toLowerCase()}` };
}

/** Reads "flour: 200 g", "apples x3" and "onion - 1, chopped". */
function splitTrailingAmount(text: string): LineParts | undefined {
  const [, description = "", amount = "", remark = ""] = TRAILING_AMOUNT.exec(text) ?? [];
  const parts = splitLeadingAmount(amount);
  return parts?.description === "" ? { ...parts, description: description + remark } : undefined;
}

/** Reads "pinch of salt". Without "of", a unit such as "rib" or "cup" more often starts a name. */
function splitBareUnit(text: string): LineParts | undefined {
  const parts = splitUnit(text.replace(/^an? /i, ""));
  const isAmount =
    UNCOUNTED_UNITS.has(parts.unit ?? "") ||
    (parts.unit !== null && (parts.size !== "" || / of $/i.test(text.slice(0, -parts.description.length))));
  return isAmount ? { qty: null, minQty: null, ...parts } : undefined;
}

export function splitLine(line: string): LineParts {
  const text = normalizeLine(line).replace(APPROXIMATION, "");
  const withoutAmount = { qty: null, minQty: null, size: "", unit: null, description: text };
  // No schema accepts such a line, and reading it could take quadratic time.
  if (line.length > MAX_INGREDIENT_LENGTH) return withoutAmount;
  const parts =
    splitLeadingAmount(text) ?? splitFruitPart(text) ?? splitTrailingAmount(text) ?? splitBareUnit(text);
  if (!parts) return withoutAmount;
  if (/^[^,;]/.test(parts.description)) return parts;
  const afterComma = parts.description.slice(1).trim();
  if (afterComma && isMeasureUnit(parts.unit ?? "")) return { ...parts, description: afterComma };
  // Nothing follows the unit, so it is the name: "4 cloves".
  const quantity = parseQuantity(text);
  return quantity?.rest ? { ...withoutAmount, ...quantity.value, description: quantity.rest } : withoutAmount;
}

import { parseQuantity } from "./numbers";
import { splitUnit, type UnitParts } from "./splitUnit";
import { convertQuantity, isContainerUnit } from "./units";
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
const TRAILING_AMOUNT = /^(\D+?)[\s:,(–-]+x? ?(\d[^()]*)\)?$/i;

/** Spells "1½" as "1 1/2", and drops a list marker. */
export function normalizeLine(line: string): string {
  return line
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")}`)
    .replaceAll("⁄", "/")
    .replace(/\s+/g, " ")
    .replace(LIST_MARKER, "")
    .trim();
}

/** Adds the second part of "1 lb 4 oz" or "1 cup plus 2 tbsp" to the first. */
function addSecondAmount(parts: LineParts): LineParts {
  const quantity = parseQuantity(parts.description.replace(/^(?:plus|and|\+) ?/i, ""));
  if (!quantity || parts.qty === null || parts.unit === null) return parts;
  const { unit, description } = splitUnit(quantity.rest);
  const addedQty = unit && convertQuantity(quantity.value.qty, unit, parts.unit);
  return addedQty
    ? { ...parts, qty: parts.qty + addedQty, minQty: parts.qty + addedQty, description }
    : parts;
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
  return isPartOfName ? undefined : addSecondAmount({ ...quantity.value, ...parts });
}

/** Reads "Juice of 2 limes". */
function splitFruitPart(text: string): LineParts | undefined {
  const [, part = "", fruit = ""] = FRUIT_PART.exec(text) ?? [];
  const parts = splitLeadingAmount(fruit);
  return parts && { ...parts, description: `${parts.description}, ${part.toLowerCase()}` };
}

/** Reads "flour: 200 g" and "apples x3". */
function splitTrailingAmount(text: string): LineParts | undefined {
  const [, description = "", amount = ""] = TRAILING_AMOUNT.exec(text) ?? [];
  const parts = splitLeadingAmount(amount);
  return parts?.description === "" ? { ...parts, description } : undefined;
}

/** Reads "pinch of salt". Without "of", a unit such as "rib" or "cup" more often starts a name. */
function splitBareUnit(text: string): LineParts | undefined {
  const parts = splitUnit(text.replace(/^an? /i, ""));
  const isAmount =
    UNCOUNTED_UNITS.has(parts.unit ?? "") ||
    (parts.unit !== null && (parts.size !== "" || text.endsWith(` of ${parts.description}`)));
  return isAmount ? { qty: null, minQty: null, ...parts } : undefined;
}

export function splitLine(line: string): LineParts {
  const text = normalizeLine(line).replace(APPROXIMATION, "");
  const withoutAmount = { qty: null, minQty: null, size: "", unit: null, description: text };
  const parts =
    splitLeadingAmount(text) ?? splitFruitPart(text) ?? splitTrailingAmount(text) ?? splitBareUnit(text);
  if (!parts) return withoutAmount;
  if (/^[^,;]/.test(parts.description)) return parts;
  // Nothing follows the unit, so it is the name: "4 cloves".
  const quantity = parseQuantity(text);
  return quantity?.rest ? { ...withoutAmount, ...quantity.value, description: quantity.rest } : withoutAmount;
}

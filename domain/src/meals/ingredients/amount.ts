import { parseQuantity, skipPrefix, type ParseResult } from "./numbers";
import { findUnit, isContainerUnit, isMeasureUnit } from "./units";
import { SIZE_WORDS, UNIT_ADJECTIVES } from "./vocabulary";

/** An ingredient line cut into its amount and the rest: "2 (14 oz) cans beans, drained". */
export interface LineParts {
  qty: number | null;
  /** Less than `qty` only for a range. */
  minQty: number | null;
  /** The words between the quantity and the unit: "(14 oz)". */
  size: string;
  unit: string | null;
  /** "beans, drained". */
  description: string;
}

const LIST_MARKER = /^[-–*•·▢☐□✓>\s]+/;
const APPROXIMATION =
  /^(?:~|(?:about|approx\.?|approximately|around|roughly|scant|heaping|generous|up to|optional:) )/i;
const FRUIT_PART = /^((?:\w+ ){0,4}(?:juice|zest|rind|peel|seeds))(?: only)? (?:of|from) (.+)/i;
const LEADING_WORD = /^\p{L}+(?:\(s\)|\.)?(?![\p{L}'’-])/u;
const LENGTH_UNIT = /^(?:"|(?:inch(?:es)?|in|cm|mm)\b\.?(?:[- ](?:thick|long|wide))?)/i;
const PARENTHESES = /^\([^()]*\)/;
const TRAILING_AMOUNT = /^(\D+?)[\s:,(–-]+x? ?(\d[^()]*)\)?$/i;

/** Spells "1½" as "1 1/2", and drops a list marker. */
function normalizeLine(line: string): string {
  return line
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")}`)
    .replaceAll("⁄", "/")
    .replace(/\s+/g, " ")
    .replace(LIST_MARKER, "")
    .trim();
}

function parseUnit(text: string): ParseResult<string> | undefined {
  const afterFirstWord = skipPrefix(text, LEADING_WORD);
  if (afterFirstWord === undefined) return undefined;
  for (const rest of [skipPrefix(afterFirstWord, LEADING_WORD) ?? afterFirstWord, afterFirstWord]) {
    const value = findUnit(text.slice(0, text.length - rest.length).trim());
    if (value) return { value, rest };
  }
  return undefined;
}

/** Skips a weight, volume or length, such as "14-oz" or "2 inch". */
function skipMeasurement(text: string): string | undefined {
  const afterQuantity = parseQuantity(text)?.rest.replace(/^- ?/, "");
  if (afterQuantity === undefined) return undefined;
  const unit = parseUnit(afterQuantity);
  return unit && isMeasureUnit(unit.value) ? unit.rest : skipPrefix(afterQuantity, LENGTH_UNIT);
}

/** Skips the same amount in other units: "/7oz", "/2lb 4oz", "(250 ml)". */
function skipRestatements(text: string): string {
  const afterSlash = skipMeasurement(skipPrefix(text, /^[/|]/) ?? "");
  const rest =
    afterSlash === undefined ? skipPrefix(text, PARENTHESES) : (skipMeasurement(afterSlash) ?? afterSlash);
  return rest === undefined ? text : skipRestatements(rest);
}

function skipSize(text: string): string | undefined {
  const [word = ""] = text.toLowerCase().split(" ");
  if (SIZE_WORDS.has(word) || UNIT_ADJECTIVES.has(word)) return text.slice(word.length).trimStart();
  const rest = skipRestatements(skipMeasurement(text) ?? text);
  return rest === text ? undefined : rest;
}

type UnitParts = Pick<LineParts, "size" | "unit" | "description">;

function splitUnit(text: string): UnitParts {
  for (let rest: string | undefined = text; rest; rest = skipSize(rest)) {
    const unit = parseUnit(rest);
    if (unit) {
      const size = text.slice(0, text.length - rest.length).trim();
      return { size, unit: unit.value, description: skipRestatements(unit.rest).replace(/^of /i, "") };
    }
  }
  return { size: "", unit: null, description: text };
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
  return isPartOfName ? undefined : { ...quantity.value, ...parts };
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
    ["pinch", "dash", "splash", "handful", "bunch", "knob", "sprig"].includes(parts.unit ?? "") ||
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

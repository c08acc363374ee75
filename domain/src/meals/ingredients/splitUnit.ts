import { parseQuantity, skipPrefix, type ParseResult } from "./numbers";
import { findUnit, isMeasureUnit } from "./units";
import { SIZE_WORDS, UNIT_ADJECTIVES } from "./vocabulary";

/** What follows the quantity in a line such as "2 (14 oz) cans beans, drained". */
export interface UnitParts {
  /** The words before the unit: "(14 oz)". */
  size: string;
  unit: string | null;
  /** The words after the unit: "beans, drained". */
  description: string;
}

const LEADING_WORD = /^\p{L}+(?:\(s\)|\.)?(?![\p{L}'’]|-\p{L})/iu;
const LENGTH_UNIT = /^(?:- ?)?(?:["”]|(?:inch(?:es)?|in|cm|mm)\b\.?(?:[- ](?:thick|long|wide))?)/i;
const PARENTHESES = /^\([^()]*\)/;

function parseUnit(text: string): ParseResult<string> | undefined {
  const afterFirstWord = skipPrefix(text, LEADING_WORD);
  if (afterFirstWord === undefined) return undefined;
  for (const rest of [skipPrefix(afterFirstWord, LEADING_WORD) ?? afterFirstWord, afterFirstWord]) {
    const value = findUnit(text.slice(0, text.length - rest.length).trim());
    if (value) return { value, rest };
  }
  return undefined;
}

/** Reads a weight or volume, such as "14-oz". */
export function parseMeasurement(text: string): ParseResult<{ qty: number; unit: string }> | undefined {
  const quantity = parseQuantity(text);
  const unit = quantity && parseUnit(quantity.rest.replace(/^- ?/, ""));
  if (!unit || !isMeasureUnit(unit.value)) return undefined;
  return { value: { qty: quantity.value.qty, unit: unit.value }, rest: unit.rest };
}

/** Skips a weight, volume or length, such as "14-oz" or "2 inch". */
export function skipMeasurement(text: string): string | undefined {
  return parseMeasurement(text)?.rest ?? skipPrefix(parseQuantity(text)?.rest ?? "", LENGTH_UNIT);
}

/** Skips the same amount in other units: "/7oz", "/2lb 4oz", "(250 ml)", "or 250 ml". */
function skipRestatements(text: string): string {
  const afterSlash = skipMeasurement(skipPrefix(text, /^(?:[/|]|or\b)/i) ?? "");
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

export function splitUnit(text: string): UnitParts {
  for (let rest: string | undefined = text; rest; rest = skipSize(rest)) {
    const unit = parseUnit(rest);
    if (unit) {
      const size = text.slice(0, text.length - rest.length).trim();
      return { size, unit: unit.value, description: skipRestatements(unit.rest).replace(/^of /i, "") };
    }
  }
  return { size: "", unit: null, description: text };
}

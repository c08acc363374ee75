import { splitList } from "../words";

/** A value read from the start of some text, and the text that follows it. */
export interface ParseResult<T> {
  value: T;
  rest: string;
}

const CARDINALS = splitList(`one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
  thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty`);

/** Longer phrases come first, because the first match wins. */
const NUMBER_PHRASES: (readonly [phrase: string, value: number])[] = [
  ...splitList("half an, half a, one half, a half, half").map((phrase) => [phrase, 1 / 2] as const),
  ...splitList("a quarter, one quarter, quarter of").map((phrase) => [phrase, 1 / 4] as const),
  ...splitList("a third, one third").map((phrase) => [phrase, 1 / 3] as const),
  ["two thirds", 2 / 3],
  ["three quarters", 3 / 4],
  ["a couple", 2],
  ["couple", 2],
  ["an", 1],
  ["a", 1],
  ...CARDINALS.map((word, index) => [word, index + 1] as const),
];

/** After one of these the number is no count: "2% milk", "five spice powder", "half and half", "a few". */
const NON_COUNT_CONTINUATION = /^(?:%|(?:percent|spice|few|little|bit|(?:and|&) half)\b)/i;

const MIN_QUANTITY = 0.001;
/** A larger number is a product code. */
const MAX_QUANTITY = 100_000;

const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?([1-9]\d?)(?!\d)/;
/** A space groups digits only before a zero, because "2 400 g tins" has two numbers. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:,\d{3}| 0\d\d)+(?!\d)/;
const DECIMAL = /^(?:\d*[.,])?\d+/;
const FRACTION_SEPARATOR = /^(?:[-–&]|and\b)/i;
export const RANGE_SEPARATOR = /^(?:[-–—]|to\b|or\b) ?/i;

/** Returns `text` without `prefix`, or undefined if it starts otherwise. `prefix` must be anchored with ^. */
export function skipPrefix(text: string, prefix: RegExp): string | undefined {
  const match = prefix.exec(text);
  return match ? text.slice(match[0].length).trimStart() : undefined;
}

function parseDigits(text: string): ParseResult<number> | undefined {
  const toResult = (literal: string, value: number) => ({
    value,
    rest: text.slice(literal.length).trimStart(),
  });
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [literal, whole = 0, numerator, denominator] = fraction;
    return toResult(literal, Number(whole) + Number(numerator) / Number(denominator));
  }
  const grouped = GROUPED_INTEGER.exec(text)?.[0];
  if (grouped) return toResult(grouped, Number(grouped.replace(/\D/g, "")));
  const decimal = DECIMAL.exec(text)?.[0];
  return decimal ? toResult(decimal, Number(decimal.replace(",", "."))) : undefined;
}

function parseNumberPhrase(text: string): ParseResult<number> | undefined {
  const lowerCase = `${text.toLowerCase()} `;
  const unhyphenated = lowerCase.replace("-", " ");
  const entry = NUMBER_PHRASES.find(
    ([phrase]) => unhyphenated.startsWith(phrase) && lowerCase[phrase.length] === " ",
  );
  return entry && { value: entry[1], rest: text.slice(entry[0].length).trimStart() };
}

const parseSimpleNumber = (text: string) => parseDigits(text) ?? parseNumberPhrase(text);

/** Also reads a whole number that is joined to a fraction: "1-1/2", "two and a half". */
function parseMixedNumber(text: string): ParseResult<number> | undefined {
  const whole = parseSimpleNumber(text);
  if (!whole || !Number.isInteger(whole.value)) return whole;
  const fraction = parseSimpleNumber(skipPrefix(whole.rest, FRACTION_SEPARATOR) ?? "");
  return fraction && fraction.value < 1
    ? { value: whole.value + fraction.value, rest: fraction.rest }
    : whole;
}

function parseNumber(text: string): ParseResult<number> | undefined {
  const number = parseMixedNumber(text);
  if (!number || !(number.value >= MIN_QUANTITY && number.value <= MAX_QUANTITY)) return undefined;
  if (NON_COUNT_CONTINUATION.test(number.rest)) return undefined;
  const afterDozen = skipPrefix(number.rest, /^doz(?:en)?\b/i);
  return afterDozen === undefined ? number : { value: number.value * 12, rest: afterDozen };
}

/** `qty` is the upper end of a range, so that the shopping list never buys too little. */
interface QuantityRange {
  qty: number;
  minQty: number;
}

export function parseQuantity(text: string): ParseResult<QuantityRange> | undefined {
  const lower = parseNumber(text);
  if (!lower) return undefined;
  const upper = parseNumber(skipPrefix(lower.rest, RANGE_SEPARATOR) ?? "");
  const { value, rest } = upper && upper.value > lower.value ? upper : lower;
  return { value: { qty: value, minQty: lower.value }, rest };
}

import pluralize from "pluralize";
import { splitList } from "../words";

/** Each measure with its other spellings. Plurals are derived. */
const MEASURE_SPELLINGS: Record<string, string[]> = {
  teaspoon: ["tsp", "teasp", "teaspoonful"],
  tablespoon: ["tbsp", "tbs", "tbl", "tblsp", "tb", "tablespoonful"],
  dessertspoon: ["dsp"],
  cup: ["c", "cupful"],
  "fluid ounce": ["fl oz", "floz", "fl ounce", "fluid oz"],
  pint: ["pt"],
  quart: ["qt"],
  gallon: ["gal"],
  milliliter: ["ml", "millilitre"],
  centiliter: ["cl", "centilitre"],
  deciliter: ["dl", "decilitre"],
  liter: ["l", "litre", "ltr"],
  milligram: ["mg"],
  gram: ["g", "gr", "gm", "gramme"],
  kilogram: ["kg", "kilo"],
  ounce: ["oz"],
  pound: ["lb"],
};

const CONTAINER_SPELLINGS: Record<string, string[]> = {
  ...Object.fromEntries(
    splitList(
      "bag, bar, block, bottle, box, can, carton, container, envelope, jar, pack, punnet, sachet, tin, tub, tube",
    ).map((unit) => [unit, []]),
  ),
  package: ["pkg"],
  packet: ["pkt"],
  piece: ["pc"],
};

const PORTION_UNITS = splitList(`bulb, bunch, clove, cube, dash, drop, ear, handful, head, knob, leaf, loaf,
  pinch, rasher, rib, roll, scoop, sheet, slice, splash, sprig, stalk, stick, strip`);

const UNIT_SYMBOLS = new Map([
  ["teaspoon", "tsp"],
  ["tablespoon", "tbsp"],
  ["fluid ounce", "fl oz"],
  ["ounce", "oz"],
  ["pound", "lb"],
]);

const METRIC_SYMBOLS = new Map([
  ["milliliter", "ml"],
  ["centiliter", "cl"],
  ["deciliter", "dl"],
  ["liter", "L"],
  ["milligram", "mg"],
  ["gram", "g"],
  ["kilogram", "kg"],
]);

/** Units that cooks add together ("1 lb 4 oz"), each as a multiple of the smallest in its group. */
const CONVERTIBLE_UNITS: Partial<Record<string, number>>[] = [
  { teaspoon: 1, tablespoon: 3, cup: 48 },
  { ounce: 1, pound: 16 },
  { gram: 1, kilogram: 1000 },
  { milliliter: 1, liter: 1000 },
];

const UNITS_BY_SPELLING = new Map([
  ...PORTION_UNITS.map((unit) => [unit, unit] as const),
  ...Object.entries({ ...MEASURE_SPELLINGS, ...CONTAINER_SPELLINGS }).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [spelling, unit] as const),
  ),
  // Cooks tell these two apart by case alone.
  ["T", "tablespoon"],
  ["t", "teaspoon"],
]);

/** Returns the stored form of a known unit: singular, lower case and spelled out. */
export function findUnit(spelling: string): string | undefined {
  const bareSpelling = spelling.replace(/[.,]|\(s\)/gi, "");
  const lowerCase = bareSpelling.toLowerCase();
  return (
    UNITS_BY_SPELLING.get(bareSpelling) ??
    UNITS_BY_SPELLING.get(lowerCase) ??
    UNITS_BY_SPELLING.get(pluralize.singular(lowerCase))
  );
}

export function normalizeUnit(spelling: string): string {
  return findUnit(spelling) ?? pluralize.singular(spelling.toLowerCase());
}

export function convertQuantity(qty: number, fromUnit: string, toUnit: string): number | undefined {
  for (const { [fromUnit]: fromSize, [toUnit]: toSize } of CONVERTIBLE_UNITS) {
    if (fromSize && toSize) return (qty * fromSize) / toSize;
  }
  return undefined;
}

export function isMeasureUnit(unit: string): boolean {
  return Object.hasOwn(MEASURE_SPELLINGS, unit);
}

export function isContainerUnit(unit: string): boolean {
  return Object.hasOwn(CONTAINER_SPELLINGS, unit);
}

export function isMetricUnit(unit: string): boolean {
  return METRIC_SYMBOLS.has(unit);
}

export function formatUnit(unit: string, qty: number): string {
  return METRIC_SYMBOLS.get(unit) ?? UNIT_SYMBOLS.get(unit) ?? (qty > 1 ? pluralize.plural(unit) : unit);
}

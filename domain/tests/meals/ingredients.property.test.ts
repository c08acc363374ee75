import fc from "fast-check";
import {
  formatScaledIngredient,
  MAX_INGREDIENT_LENGTH,
  parseIngredient,
  parseRecipeText,
  parseShoppingLines,
  recipeCollection,
} from "../../src";

const SEED = 11;

const pickSpelling = (groups) =>
  fc.constantFrom(...groups.flatMap(([value, ...spellings]) => spellings.map((text) => ({ value, text }))));

const lineParts = fc.record({
  marker: fc.constantFrom("", " ", "- ", "• ", "▢", "\u200b", "about "),
  qty: pickSpelling([
    [0.5, "1/2", "1 / 2", "1⁄2", "½", ".5", "0.5", "0,5", "0.50", "half a", "one-half", "one half"],
    [1.5, "1 1/2", "1-1/2", "1 - 1/2", "1 and 1/2", "1 & ½", "1½", "1-½", "1.5", "1,5", "one and a half"],
    [2, "2", "2.0", "２", "two", "a couple of", "1-2", "1 – 2", "1 to 2", "one or two"],
    [1000, "1000", "1,000", "1 000"],
  ]),
  unit: pickSpelling([
    ["cup", "cup", "cups", "c.", "cup(s)", "cups of"],
    ["tablespoon", "tbsp", "tbsp.", "tbs", "tablespoons"],
    ["fluid ounce", "fl oz", "fl. oz.", "fluid ounces"],
    ["gram", "g", "grams", "grammes"],
  ]),
  name: fc.constantFrom("rice", "crème fraîche", "2% milk", "half-and-half", "steel cut oats"),
  remark: fc.constantFrom("", ".", ", chilled", " (optional)", "; divided", " - to taste"),
});
const joinLineParts = ({ marker, qty, unit, name, remark }) =>
  `${marker}${qty.text} ${unit.text} ${name}${remark}`;

const token = fc.constantFrom(
  ..."1 0 99999 1/0 ½ / - , . ( ) [ x cup can oz of a to or dozen large chopped and juice :".split(" "),
  ...[" ", "\0", "\u200b", "\u202e", "\u0301", "\ud83d", "İ", "ß", "٣", "²", "$&", "constructor"],
);
const insertion = fc.record({
  index: fc.nat(30),
  token,
  suffix: fc.constantFrom("", " "),
  repeatCount: fc.constantFrom(1, 1, 2, 200),
});
const damagedLine = fc
  .tuple(fc.oneof(lineParts.map(joinLineParts), fc.constant("")), fc.array(insertion, { maxLength: 8 }))
  .map(([line, insertions]) =>
    insertions
      .reduce(
        (text, { index, token, suffix, repeatCount }) =>
          text.slice(0, index) + (token + suffix).repeat(repeatCount) + text.slice(index),
        line,
      )
      .slice(0, MAX_INGREDIENT_LENGTH),
  );

test("letter case, spaces, markers and the spellings of numbers and units change nothing", () => {
  const space = fc.constantFrom(" ", "  ", "\t", "\u00a0", "\u202f");
  fc.assert(
    fc.property(lineParts, space, fc.boolean(), (parts, spaceText, isUpperCase) => {
      const line = joinLineParts(parts).replaceAll(" ", spaceText);
      const { qty, unit, name } = parseIngredient(isUpperCase ? line.toUpperCase() : line);
      expect([qty, unit, name.toLowerCase()]).toEqual([parts.qty.value, parts.unit.value, parts.name]);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test("any line gives an ingredient that the schema accepts unchanged", () => {
  fc.assert(
    fc.property(damagedLine, (line) => {
      const recipe = recipeCollection.fieldsSchema.parse({ title: "Soup", ingredients: [line] });
      expect(recipeCollection.fieldsSchema.parse(recipe)).toEqual(recipe);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test("any line scales to finite amounts", () => {
  fc.assert(
    fc.property(damagedLine, fc.constantFrom(1 / 500, 1.5, 500), (line, factor) => {
      expect(formatScaledIngredient(parseIngredient(line), factor)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test("the separator between shopping items changes nothing", () => {
  const items = fc.shuffledSubarray(["milk", "6 eggs", "1,5 kg flour", "2 cans beans (black, unsalted)"]);
  fc.assert(
    fc.property(items, fc.constantFrom(",", " , ", ";", "\r", "\r\n", "\n\n"), (lines, separator) => {
      expect(parseShoppingLines(lines.join(separator))).toEqual(lines.flatMap(parseShoppingLines));
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test("line endings, empty lines and indentation change nothing in a pasted recipe", () => {
  const line = fc.oneof(
    damagedLine,
    fc.constantFrom("Ingredients", "Method", "Notes", "Serves 4", "1. Mix."),
  );
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom("\r\n", "\r", " \n\n\t"), (lines, separator) => {
      expect(parseRecipeText(lines.join(separator))).toEqual(parseRecipeText(lines.join("\n")));
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test.each(["(", "(1) ", "large ", "9", ", "])("a line with 100,000 times %j is kept as written", (unit) => {
  const line = `2 ${unit.repeat(100_000)}eggs`;
  expect(parseIngredient(line)).toMatchObject({ text: line, qty: null });
});

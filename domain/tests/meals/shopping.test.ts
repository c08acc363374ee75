import fc from "fast-check";
import {
  buildGroceryUrl,
  computeRequirements,
  findAisle,
  formatShoppingItem,
  groupOpenItemsByAisle,
  mergeShoppingItems,
  parseIngredient,
  parseShoppingLine,
} from "../../src";

/** Plans each of `meals`, `{ lines, servings }`, from a recipe that serves 4. */
function mergeMeals(meals) {
  const recipes = meals.map(({ lines }, index) => ({
    id: String(index),
    servings: 4,
    ingredients: lines.map(parseIngredient),
  }));
  const slots = meals.map(({ servings = null }, index) => ({
    date: "2027-03-10",
    meal: "dinner",
    recipeId: String(index),
    servings,
  }));
  return computeRequirements(slots, (id) => recipes[id]);
}

test.each([
  [["1 tomato", "2 Tomatoes"], ["tomatoes 3"]],
  [["salt", "Salt, to taste"], ["salt"]],
  [
    ["1 cup flour", "100 g flour"],
    ["flour 1 cup", "flour 100 g"],
  ],
  [
    ["1 (14 oz) can tomatoes", "2 14-ounce cans tomatoes", "1 (28 oz) can tomatoes"],
    ["tomatoes (14 oz) 3 cans", "tomatoes (28 oz) 1 can"],
  ],
  [["1 Tbsp. oil", "2 tablespoons oil"], ["oil 3 tbsp"]],
  [["1 jalapeño", "2 jalapenos, sliced"], ["jalapeños 3"]],
  [["For the sauce:", "1 lime"], ["lime 1"]],
])("%j merges into %j", (lines, expectedItems) => {
  expect(mergeMeals(lines.map((line) => ({ lines: [line] }))).map(formatShoppingItem)).toEqual(expectedItems);
});

test("merging neither loses nor invents quantity", () => {
  const nameSpellings = {
    tomato: ["tomato", "Tomatoes", "chopped tomatoes"],
    leek: ["LEEK", "leeks, sliced"],
  };
  const unitSpellings = { null: [""], cup: ["cup", "Cups", "c."], gram: ["g", "grams"] };
  const pickSpelling = (spellings) =>
    fc.constantFrom(
      ...Object.entries(spellings).flatMap(([key, texts]) => texts.map((text) => ({ key, text }))),
    );
  const useArbitrary = fc.record({
    qty: fc.integer({ min: 1, max: 900 }),
    unit: pickSpelling(unitSpellings),
    name: pickSpelling(nameSpellings),
  });
  const mealArbitrary = fc.record({
    servings: fc.integer({ min: 1, max: 12 }),
    uses: fc.array(useArbitrary),
  });
  const formatUse = ({ qty, unit, name }) => `${qty} ${unit.text} ${name.text}`;

  fc.assert(
    fc.property(fc.array(mealArbitrary), (meals) => {
      const expectedTotals = new Map();
      for (const { servings, uses } of meals) {
        for (const { qty, unit, name } of uses) {
          const key = `${name.key} ${unit.key}`;
          expectedTotals.set(key, (expectedTotals.get(key) ?? 0) + (qty * servings) / 4);
        }
      }
      const requirements = mergeMeals(
        meals.map(({ servings, uses }) => ({ servings, lines: uses.map(formatUse) })),
      );
      const totals = requirements.map(({ name, unit, qty }) => [
        `${/tomato|leek/.exec(name.toLowerCase())} ${unit}`,
        qty,
      ]);
      expect(totals).toEqual([...expectedTotals]);
    }),
    { seed: 1 },
  );
});

describe("the rows of the list", () => {
  const THIS_WEEK = "2027-03-07";
  const buildItem = (line, weekStart = undefined) => ({
    ...parseShoppingLine(line),
    id: `${line} ${weekStart}`,
    aisle: null,
    fromRecipeIds: [],
    plan: weekStart ? { weekStart } : null,
  });
  const formatRows = (items) => mergeShoppingItems(items).map(formatShoppingItem);

  test.each([
    ["4½ onions", "onions 5"],
    ["1¼ cans beans", "beans 2 cans"],
    ["1½ lb beef", "beef 1½ lb"],
  ])("a planned %s reads %s", (line, expectedRow) => {
    expect(formatRows([buildItem(line, THIS_WEEK)])).toEqual([expectedRow]);
  });

  test("a fraction that was added by hand is not rounded", () => {
    expect(formatRows([buildItem("½ watermelon")])).toEqual(["watermelon ½"]);
  });

  test("items of two weeks and one added by hand are summed", () => {
    const items = [buildItem("4 eggs", THIS_WEEK), buildItem("1 egg", "2027-03-14"), buildItem("6 Eggs")];
    expect(formatRows(items)).toEqual(["Eggs 11"]);
  });

  test("two single items read as a plural", () => {
    expect(formatRows([buildItem("1 onion", THIS_WEEK), buildItem("1 onion")])).toEqual(["onions 2"]);
  });

  test("an item of a week that is over is listed last, and is not summed", () => {
    const items = [buildItem("2 eggs", "2027-02-28"), buildItem("4 eggs", THIS_WEEK)];
    expect(groupOpenItemsByAisle(items, [], THIS_WEEK)).toMatchObject([
      { aisle: "Dairy and eggs", items: [{ qty: 4 }] },
      { aisle: "Left from earlier weeks", items: [{ qty: 2 }] },
    ]);
  });
});

test.each([
  ["chicken thighs", "Meat and fish"],
  ["chicken stock", "Pantry"],
  ["red bell peppers", "Produce"],
  ["black pepper", "Baking and spices"],
  ["dried basil", "Baking and spices"],
  ["2 cans tomatoes", "Pantry"],
  ["frozen spinach", "Frozen"],
  ["birthday candles", "Other"],
])("%s belongs in %s", (line, expectedAisle) => {
  expect(findAisle(parseShoppingLine(line), [])).toBe(expectedAisle);
});

test.each([
  ["https://store.example/", "https://store.example/"],
  ["https://store.example/?q={item}", "https://store.example/?q=M%26Ms"],
  ["https://store.example/?l=%7Blist%7D", "https://store.example/?l=M%26Ms%0Aeggs%204"],
])("the grocery address %s opens %s", (groceryUrl, expectedUrl) => {
  expect(buildGroceryUrl(groceryUrl, ["M&Ms", "4 eggs"].map(parseShoppingLine))).toBe(expectedUrl);
});

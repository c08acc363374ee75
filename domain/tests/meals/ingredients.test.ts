import {
  formatAmount,
  formatScaledIngredient,
  parseAmount,
  parseIngredient,
  parseShoppingLines,
} from "../../src";

describe("parseIngredient", () => {
  test.each([
    ["1 1/2 cups oats", 1.5, "cup", "oats"],
    ["1½ Tbsp. maple syrup", 1.5, "tablespoon", "maple syrup"],
    ["1-1/2 lbs stewing lamb", 1.5, "pound", "stewing lamb"],
    ["1,5 kg potatoes", 1.5, "kilogram", "potatoes"],
    ["1,500 g potatoes", 1500, "gram", "potatoes"],
    ["200g/7oz spelt flour", 200, "gram", "spelt flour"],
    ["1 cup (240 ml) kefir", 1, "cup", "kefir"],
    ["2-3 turnips", 3, null, "turnips"],
    ["1 (14 oz) can butter beans, drained", 1, "can", "butter beans"],
    ["2 x 400g tins chickpeas", 2, "tin", "chickpeas"],
    ["28-ounce can crushed tomatoes", 1, "can", "crushed tomatoes"],
    ["6 medium cloves garlic, minced", 6, "clove", "garlic"],
    ["7 garlic cloves", 7, "clove", "garlic"],
    ["9 cloves", 9, null, "cloves"],
    ["1 lb 4 oz boneless, skinless turkey", 1.25, "pound", "boneless, skinless turkey"],
    ["1 cup plus 2 tbsp semolina", 1.125, "cup", "semolina"],
    ["2 T ghee", 2, "tablespoon", "ghee"],
    ["2 t ghee", 2, "teaspoon", "ghee"],
    ["one and a half pounds of plums", 1.5, "pound", "plums"],
    ["half a dozen bagels", 6, null, "bagels"],
    ["Zest of 3 clementines", 3, null, "clementines"],
    ["• Pinch of mace", null, "pinch", "mace"],
    ["freshly ground cardamom to taste", null, null, "cardamom"],
    ["One 5-pound duck", 1, null, "duck"],
    ["thumb-sized piece of galangal", null, "piece", "galangal"],
    ["1 yolk beaten with a little cream", 1, null, "yolk"],
    ["1 tsp arrowroot dissolved in water", 1, "teaspoon", "arrowroot"],
    ["1 can sardines in oil", 1, "can", "sardines in oil"],
    ["100g-150g watercress", 150, "gram", "watercress"],
    ["1 cup or 240 ml kefir", 1, "cup", "kefir"],
    ["2 400 g tins lentils", 2, "tin", "lentils"],
    ["Leek - 1, finely sliced", 1, null, "Leek"],
    ["1 cup steel cut oats", 1, "cup", "steel cut oats"],
    ["1 squash cut into wedges", 1, null, "squash"],
    ["3 large or 4 small beets", 3, null, "beets"],
    ["1 tsp each cumin and mace", 1, "teaspoon", "cumin and mace"],
    ["1 tsp nutmeg freshly ground", 1, "teaspoon", "nutmeg"],
    ["1 bunch chard stems removed", 1, "bunch", "chard"],
    ["1 cup, packed, sorrel", 1, "cup", "sorrel"],
    ["rib eye steak", null, null, "rib eye steak"],
    ["2% milk", null, null, "2% milk"],
    ["5-spice powder", null, null, "5-spice powder"],
    ["half and half", null, null, "half and half"],
  ])("reads %s", (text, qty, unit, name) => {
    expect(parseIngredient(text)).toEqual({ text, qty, unit, name });
  });
});

describe("parseShoppingLines", () => {
  test("splits at commas, but not inside a number", () => {
    expect(parseShoppingLines("milk, apples x3, 1,5 kg flour")).toEqual([
      { name: "milk", qty: null, unit: null },
      { name: "apples", qty: 3, unit: null },
      { name: "flour", qty: 1.5, unit: "kilogram" },
    ]);
  });

  test("keeps the words that a recipe would drop", () => {
    expect(parseShoppingLines("large trash bags")[0].name).toBe("large trash bags");
  });

  test("makes no item of a preparation remark", () => {
    expect(parseShoppingLines("2 onions, finely chopped")).toEqual([{ name: "onions", qty: 2, unit: null }]);
  });
});

test.each([
  ["1½ LBS", { qty: 1.5, unit: "pound" }],
  ["two", { qty: 2, unit: null }],
  [" ", { qty: null, unit: null }],
  ["2 + 2", undefined],
])("parseAmount reads %j", (text, expected) => {
  expect(parseAmount(text)).toEqual(expected);
});

test.each([
  [2.5, "cup", "2½ cups"],
  [0.333333, "cup", "⅓ cup"],
  [1.999, null, "2"],
  [333.333, "gram", "333 g"],
  [1.25, "kilogram", "1.25 kg"],
  [0.03, "teaspoon", "0.03 tsp"],
])("formatAmount prints %d %s as %s", (qty, unit, expected) => {
  expect(formatAmount({ qty, unit })).toBe(expected);
});

test.each([
  ["1 cup (240 ml) milk, warmed", "1½ cups milk, warmed"],
  ["1 onion, sliced", "1½ onions, sliced"],
  ["2-4 large carrots", "3–6 large carrots"],
  ["2 (14 oz) cans beans", "3 (14 oz) cans beans"],
  ["Salt, as you like", "Salt, as you like"],
])("scaling %s by 1.5 gives %s", (line, expected) => {
  expect(formatScaledIngredient(parseIngredient(line), 1.5)).toBe(expected);
});

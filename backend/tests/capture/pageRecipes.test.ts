import { getStarterRecipes } from "../../src/reading/ideas/selectIdeas";
import { readPage } from "../../src/reading/page";
import { READING_CONTEXT } from "../reading/support/readingContext";
import { layOutPage, readPayloads, readRows } from "./support/layOutPage";

test("a two-column page gives its ingredients and its wrapped steps apart", () => {
  const rows = [
    "# Oat Biscuits",
    "Serves 6",
    "2 cups rolled oats        1. Melt the butter and stir",
    "100 g butter, cut into    in the oats.",
    "  cubes                   2. Bake for",
    "Flaky salt                12 minutes.",
  ];
  expect(readPayloads(rows)).toEqual([
    {
      title: "Oat Biscuits",
      servings: 6,
      ingredients: ["2 cups rolled oats", "100 g butter, cut into cubes", "Flaky salt"],
      steps: ["Melt the butter and stir in the oats.", "Bake for 12 minutes."],
    },
  ]);
});

test("a card's column of amounts is joined to its ingredients", () => {
  const rows = ["Recipe for: Lemonade", "4          lemons", "1 cup      sugar", "", "Stir into cold water."];
  expect(readPayloads(rows, "recipe")).toMatchObject([
    { title: "Lemonade", ingredients: ["4 lemons", "1 cup sugar"] },
  ]);
});

test.each(["14 tsp nutmeg", "cup raisins", "1 cups milk"])("the lost fraction of %j is flagged", (line) => {
  const [recipe] = readRows(["# Rice Pudding", "2 cups rice", line, "Simmer gently."], "recipe");
  expect(recipe.warnings).toEqual([{ field: "ingredients", message: expect.stringContaining(line) }]);
});

test("whole amounts and typed fractions are not flagged", () => {
  const [recipe] = readRows(["# Rice Pudding", "12 oz rice", "1/4 tsp nutmeg", "Simmer gently."], "recipe");
  expect(recipe.warnings).toEqual([]);
});

test.each([
  ["2 cups plain four", "2 cups plain flour"],
  ["1 head caulifiower, chopped", "1 head cauliflower, chopped"],
  ["1 cup strong cofee", "1 cup strong coffee"],
  ["2 tsp curnin", "2 tsp cumin"],
  ["1 buddha's hand, cut in four", "1 buddha's hand, cut in four"],
])("the ingredient %j is read as %j", (line, expected) => {
  const [recipe] = readPayloads(["# Supper", "2 cups rice", line, "Simmer gently."], "recipe");
  expect(recipe.ingredients[1]).toBe(expected);
});

test("a menu's dishes are matched to the family's recipes and the starter cookbook", () => {
  const [starterRecipe] = getStarterRecipes();
  const familyRecipe = { ...starterRecipe, title: "Smoky eggplant moussaka", origin: "manual" };
  const lines = layOutPage(["# Menu", "Moussaka $14", `${starterRecipe.title} $12`, "Sea urchin $30"]);
  const proposals = readPage(lines, "auto", { ...READING_CONTEXT, recipes: [familyRecipe] });
  expect(proposals.map(({ payload }) => payload)).toEqual([familyRecipe, starterRecipe]);
});

test("a card without amounts or headings gives its foods as ingredients", () => {
  expect(readPayloads(["# Dip", "avocado", "lime", "Mash it all together."], "recipe")).toMatchObject([
    { ingredients: ["avocado", "lime"], steps: ["Mash it all together."] },
  ]);
});

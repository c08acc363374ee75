import { filterRecipes, findRecipesForDish, parseRecipeText, recipeCollection } from "../../src";

const listTitles = (recipes) => recipes.map(({ title }) => title);

describe("parseRecipeText", () => {
  test("follows headings, and joins a numbered step that was wrapped", () => {
    const text =
      "Oat bars\r\nServes 8\n\nINGREDIENTS:\n- 2 cups oats\n- honey\n\nMethod\n1. Mix it\nwell.\n2) Bake.";
    expect(parseRecipeText(text)).toEqual({
      title: "Oat bars",
      servings: 8,
      ingredients: ["2 cups oats", "honey"],
      steps: ["Mix it well.", "Bake."],
    });
  });

  test("without headings, starts the steps at the first sentence", () => {
    expect(parseRecipeText("Oat bars\n2 cups oats\nhoney\nMix it well.\nBake")).toMatchObject({
      ingredients: ["2 cups oats", "honey"],
      steps: ["Mix it well.", "Bake"],
    });
  });

  test("keeps notes as a last step", () => {
    expect(parseRecipeText("Tea\n1 tea bag\nSteep it.\nNotes:\nBest hot.").steps).toEqual([
      "Steep it.",
      "Notes: Best hot.",
    ]);
  });
});

const RECIPES = [
  { title: "Black bean tacos", ingredients: ["2 tomatoes"] },
  { title: "Tomato soup with rice" },
  { title: "Easy tacos" },
].map((recipe) => recipeCollection.fieldsSchema.parse(recipe));

test.each([
  ["Taco night", ["Easy tacos", "Black bean tacos"]],
  ["TOMATO SOUP", ["Tomato soup with rice"]],
  ["fish tacos", []],
  ["rice", []],
])("the dish %s fits %j", (dishName, expectedTitles) => {
  expect(listTitles(findRecipesForDish(dishName, RECIPES))).toEqual(expectedTitles);
});

test("a search lists title matches before ingredient matches", () => {
  expect(listTitles(filterRecipes(RECIPES, "Toma"))).toEqual(["Tomato soup with rice", "Black bean tacos"]);
});

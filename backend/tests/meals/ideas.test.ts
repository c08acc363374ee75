import { readDietaryNotes } from "../../src/reading/ideas/dietaryNotes";
import { createExcludedFoodFinder } from "../../src/reading/ideas/excludedFoods";
import { getStarterRecipes } from "../../src/reading/ideas/selectIdeas";
import { setUpServer } from "../support/setUpServer";
import { countAiActions } from "../support/usage";

function breaksNotes(notes, ingredientLine, steps = []) {
  const findExcludedFood = createExcludedFoodFinder(readDietaryNotes(notes));
  return findExcludedFood({ title: "Dish", ingredients: [{ text: ingredientLine }], steps }) !== undefined;
}

test.each([
  ["no nuts", "½ cup basil pesto"],
  ["NUT-FREE", "2 tbsp peanut butter"],
  ["no nuts, dairy or eggs", "¼ cup mayonnaise"],
  ["allergic to pine nuts", "2 tbsp pesto"],
  ["no almonds", "100 g marzipan"],
  ["cashew allergy", "1 cup mixed nuts"],
  ["no anchovies", "1 tsp Worcestershire sauce"],
  ["no fish", "2 monkfish tails"],
  ["vegetarian", "500 g lean mince"],
  ["lactose intolerant", "grated Gruyère"],
  ["vegetarian", "2 cups chicken broth"],
  ["vegetarian", "1 tsp Worcestershire sauce"],
  ["vegan", "1 tbsp honey"],
  ["coeliac", "3 tbsp soy sauce"],
  ["we don't like broccoli", "1 head broccoli"],
  ["allergic to durian", "1 durian"],
])("%j excludes %s", (notes, line) => {
  expect(breaksNotes(notes, line)).toBe(true);
});

test.each([
  ["no nuts", "1 butternut squash with nutmeg"],
  ["no dairy", "1 can coconut milk"],
  ["no eggs", "1 eggplant"],
  ["gluten free", "2 cups gluten-free flour"],
  ["no pork but we love chicken", "1 chicken"],
])("%j allows %s", (notes, line) => {
  expect(breaksNotes(notes, line)).toBe(false);
});

test("a food that only a step names is excluded too", () => {
  expect(breaksNotes("no nuts", "1 cup rice", ["Top with cashews."])).toBe(true);
});

test("a clause that was not understood is returned as typed", () => {
  expect(readDietaryNotes("Sam is allergic to sesame, Low FODMAP", ["Sam"])).toMatchObject({
    excludedFoods: ["sesame"],
    unrecognizedNotes: ["Low FODMAP"],
  });
});

test("every ingredient of the starter cookbook has an amount", () => {
  expect(
    getStarterRecipes().flatMap(({ ingredients }) => ingredients.filter(({ qty }) => qty === null)),
  ).toEqual([]);
});

describe("POST /recipes/ideas", () => {
  const server = setUpServer();
  let parent;
  beforeEach(async () => {
    parent = await server.createFamily();
  });

  const requestIdeas = (body = {}) => parent.post("/recipes/ideas", body);
  const listDraftTitles = ({ drafts }) => drafts.map(({ payload }) => payload.title);

  test("puts first the labelled draft that uses what is in the house", async () => {
    const { drafts } = await requestIdeas({ pantry: "some Salmon and broccoli" });
    expect(drafts[0]).toMatchObject({
      valid: true,
      rawText: "From the starter cookbook",
      payload: { title: "Honey garlic salmon with rice", origin: "ai" },
    });
  });

  test("leaves out an excluded food even when it is in the house", async () => {
    const ideas = await requestIdeas({ dietaryNotes: "no nuts", pantry: "pesto, pasta" });
    expect(ideas.drafts).toHaveLength(5);
    expect(JSON.stringify(ideas.drafts)).not.toMatch(/pesto/i);
  });

  test("applies the notes to the family's own recipes", async () => {
    await parent.post("/recipes", { title: "Green pasta", ingredients: ["pasta", "pesto"] });
    await parent.post("/recipes", { title: "Red pasta", ingredients: ["pasta", "tomatoes"] });
    expect((await requestIdeas({ dietaryNotes: "no nuts" })).familyRecipes).toMatchObject([
      { title: "Red pasta" },
    ]);
  });

  test("skips the titles that were already shown", async () => {
    const excludedTitles = listDraftTitles(await requestIdeas());
    const otherTitles = listDraftTitles(await requestIdeas({ excludedTitles }));
    expect(new Set([...excludedTitles, ...otherTitles]).size).toBe(10);
  });

  test("replaces the member's undecided ideas", async () => {
    await requestIdeas();
    const { drafts } = await requestIdeas();
    expect(await parent.list("/drafts")).toEqual(drafts);
  });

  test("counts as one AI action", async () => {
    await requestIdeas();
    expect(await countAiActions(parent)).toBe(1);
  });
});

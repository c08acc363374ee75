import { setUpServer } from "../support/setUpServer";

const DINNER = { date: "2027-03-10", meal: "dinner" };

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

test("of two plans for one slot, the later edit wins whichever arrives last", async () => {
  await parent.post("/meal-slots", { ...DINNER, note: "Pizza" }, { "x-edited-at": "2027-03-10T14:00:00Z" });
  await parent.post("/meal-slots", { ...DINNER, note: "Soup" }, { "x-edited-at": "2027-03-10T13:00:00Z" });
  expect(await parent.list("/meal-slots")).toMatchObject([{ note: "Pizza" }]);
});

test("a slot's date cannot be edited", async () => {
  const { id } = await parent.post("/meal-slots", { ...DINNER, note: "Pizza" });
  expect((await parent.send("PATCH", `/meal-slots/${id}`, { date: "2027-03-11" })).status).toBe(409);
});

test("deleting a recipe leaves its title in the plan as a note", async () => {
  const { id } = await parent.post("/recipes", { title: "Pancakes" });
  await parent.post("/meal-slots", { ...DINNER, recipeId: id });
  await parent.delete(`/recipes/${id}`);
  expect(await parent.list("/meal-slots")).toMatchObject([{ recipeId: null, note: "Pancakes" }]);
});

test("an ingredient given in parts gets a line and a spelled-out unit", async () => {
  const recipe = await parent.post("/recipes", {
    title: "Toast",
    ingredients: [{ name: "jam", qty: 1.5, unit: "TBSP" }],
  });
  expect(recipe.ingredients).toEqual([{ text: "1½ tbsp jam", name: "jam", qty: 1.5, unit: "tablespoon" }]);
});

test("a recipe with too many ingredient lines is refused", async () => {
  const { body } = await parent.send("POST", "/recipes", {
    title: "Stew",
    ingredients: Array(151).fill("1 egg"),
  });
  expect(body.error.fields).toEqual({ ingredients: "Use 150 lines or fewer" });
});

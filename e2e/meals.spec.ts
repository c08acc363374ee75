import { proposeDrafts } from "../backend/src/services/drafts/proposeDrafts";
import { createCaller } from "../backend/src/services/scopes";
import { seedMeals } from "../dev/demo/meals";
import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const getSlot = (page, name) => page.getByRole("button", { name, exact: true });

test.beforeEach(({ parent }) => seedMeals({ clients: { dana: parent }, today: "2027-03-10" }));

test("a slot takes a recipe with its own servings", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await expectAccessibleScreen(page, "week");
  await pressButton(page, "Monday lunch: nothing planned");
  await expectAccessibleScreen(page, "dish-picker");
  await fillField(page, "Recipe or note", "panc");
  await pressButton(page.getByRole("dialog"), /^Pancakes/);
  await pressButton(page, "Monday lunch: Pancakes");
  await expectAccessibleScreen(page, "slot-options");
  await pressButton(page, "More servings");
  await expect
    .poll(() => parent.list("/meal-slots"))
    .toContainEqual(expect.objectContaining({ date: "2027-03-08", meal: "lunch", servings: 5 }));
});

test("moving a meal onto another swaps them", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Friday dinner: Pizza night");
  await pressButton(page, "Move");
  await expectAccessibleScreen(page, "move");
  await pressButton(page, "Thursday dinner: Egg fried rice");
  await expect(getSlot(page, "Thursday dinner: Pizza night")).toBeVisible();
  await expect(getSlot(page, "Friday dinner: Egg fried rice")).toBeVisible();
});

test("copying last week fills only the empty slots", async ({ page, server, parent }) => {
  const note = "Grandma's extraordinarily long birthday dinner";
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Next week");
  await pressButton(page, "Friday dinner: nothing planned");
  await fillField(page, "Recipe or note", note);
  await pressButton(page, /^Add note/);
  await expectAccessibleScreen(page, "next-week");
  await pressButton(page, "Copy last week");
  await expect(getSlot(page, "Saturday dinner: Eating out")).toBeVisible();
  await expect(getSlot(page, `Friday dinner: ${note}`)).toBeVisible();
});

test("a child reads the plan and its recipes, with no way to edit", async ({ page, server, parent }) => {
  await openApp(page, server, await server.joinFamily(parent, "child", "Mia"));
  await openTab(page, "Meals");
  await expectAccessibleScreen(page, "child-week");
  await expect(page.getByRole("button", { name: /nothing planned|Make shopping list/ })).toHaveCount(0);
  await pressButton(page, "Sunday breakfast: Pancakes");
  await expect(page.getByText("1½ cups flour")).toBeVisible();
  await expect(page.getByRole("button", { name: /Edit|Delete|Add to plan/ })).toHaveCount(0);
});

test("a recipe found by an ingredient scales, and is planned at those servings", async ({
  page,
  server,
  parent,
}) => {
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Recipes");
  await expectAccessibleScreen(page, "library");
  await fillField(page, "Search recipes", "avocado");
  await pressButton(page, /^Black bean tacos/);
  await pressButton(page, "Fewer servings");
  await pressButton(page, "Fewer servings");
  await expect(page.getByText("¾ tsp ground cumin")).toBeVisible();
  await expectAccessibleScreen(page, "cook");
  await pressButton(page, "Add to plan");
  await pressButton(page, "Saturday lunch: nothing planned");
  await expect
    .poll(() => parent.list("/meal-slots"))
    .toContainEqual(expect.objectContaining({ date: "2027-03-13", meal: "lunch", servings: 2 }));
});

test("a meal draft warns of the dish that it replaces, and can be given a recipe", async ({
  page,
  server,
  parent,
}) => {
  proposeDrafts(createCaller(server.context, parent.member), { origin: "voice", batchId: null }, [
    { kind: "meal", payload: { date: "2027-03-12", note: "Curry" }, rawText: "curry on Friday" },
  ]);
  await openApp(page, server, parent);
  await pressButton(page, /needs? you/i);
  await expect(page.getByText("This replaces Pizza night.")).toBeVisible();
  await pressButton(page, "Edit");
  await pressButton(page, /^Curry/);
  await pressButton(page, /^Pancakes/);
  await expectAccessibleScreen(page, "meal-draft-editor");
  await pressButton(page, "Confirm");
  await expect
    .poll(() => parent.list("/meal-slots"))
    .toContainEqual(
      expect.objectContaining({ date: "2027-03-12", note: null, recipeId: expect.any(String) }),
    );
});

import { seedMeals } from "../dev/demo/meals";
import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const getItem = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function planTwoEggDishes(parent) {
  for (const [title, meal] of [
    ["Pancakes", "breakfast"],
    ["Egg fried rice", "dinner"],
  ]) {
    const recipe = await parent.post("/recipes", { title, ingredients: ["2 eggs"] });
    await parent.post("/meal-slots", { date: "2027-03-11", meal, recipeId: recipe.id });
  }
}

async function openList(page, server, parent) {
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, /^Shopping list/);
}

async function addItems(page, text) {
  await fillField(page, "Add an item", text);
  await page.keyboard.press("Enter");
}

test("acceptance 8: two planned recipes that each need 2 eggs give one item, eggs 4", async ({
  page,
  server,
  parent,
}) => {
  await planTwoEggDishes(parent);
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Make shopping list");
  await expect(page.getByText("eggs 4", { exact: true })).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(1);
});

test("a list that is made, added to and ticked offline reaches the server", async ({
  page,
  server,
  parent,
}) => {
  await planTwoEggDishes(parent);
  await openList(page, server, parent);
  await expect(page.getByText("Nothing to buy")).toBeVisible();
  await expectAccessibleScreen(page, "empty-list");
  await page.context().setOffline(true);

  await pressButton(page, "Back");
  await pressButton(page, "Make shopping list");
  await addItems(page, "2 lb apples");
  await getItem(page, "eggs 4").click();
  await expect(getItem(page, "eggs 4")).toBeChecked();
  await expect(page.getByRole("button", { name: /Send to grocery service/ })).toBeDisabled();
  await expectAccessibleScreen(page, "offline-list");

  await page.context().setOffline(false);
  await expect
    .poll(() => parent.list("/shopping-items"))
    .toMatchObject([
      { name: "apples", qty: 2, unit: "pound", aisle: "Produce" },
      { name: "eggs", qty: 4, checked: true },
    ]);
});

test("an item's amount and aisle can be corrected", async ({ page, server, parent }) => {
  await seedMeals({ clients: { dana: parent }, today: "2027-03-10" });
  await openList(page, server, parent);
  await expectAccessibleScreen(page, "list");
  await pressButton(page, /^blueberries/);
  await fillField(page, "Amount", "1 bag");
  await page.getByRole("radio", { name: "Frozen" }).click();
  await expectAccessibleScreen(page, "item-editor");
  await pressButton(page, "Save");
  await expect
    .poll(() => parent.list("/shopping-items"))
    .toContainEqual(expect.objectContaining({ name: "blueberries", qty: 1, unit: "bag", aisle: "Frozen" }));
});

test.describe("sending to the grocery service", () => {
  test.use({ permissions: ["clipboard-read", "clipboard-write"] });

  async function configureAndSend(page, groceryUrl) {
    await pressButton(page, "Send to grocery service");
    await fillField(page, "Store's web address", groceryUrl);
    await expectAccessibleScreen(page, "grocery-service");
    await pressButton(page, "Save");
    await pressButton(page, "Send to grocery service");
  }

  test.beforeEach(async ({ page, server, parent }) => {
    await parent.post("/shopping-items", { name: "eggs", qty: 4 });
    await parent.post("/shopping-items", { name: "bread", checked: true });
    await openList(page, server, parent);
  });

  test("copies the unticked items and opens the page with the list in it", async ({ page, server }) => {
    const storePage = page.context().waitForEvent("page");
    await configureAndSend(page, `${server.url}/health?list={list}`);
    await expect(await storePage).toHaveURL(`${server.url}/health?list=eggs%204`);
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("eggs 4");
  });

  test("offers each item to a page that takes one at a time", async ({ page, server }) => {
    await configureAndSend(page, `${server.url}/health?q={item}`);
    await expectAccessibleScreen(page, "grocery-items");
    const storePage = page.context().waitForEvent("page");
    await pressButton(page.getByRole("dialog"), "eggs 4");
    await expect(await storePage).toHaveURL(`${server.url}/health?q=eggs`);
  });
});

test("leaving with an item typed but not added asks first", async ({ page, server, parent }) => {
  await openList(page, server, parent);
  await fillField(page, "Add an item", "milk");
  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");

  await expect(page.getByRole("textbox", { name: "Add an item" })).toHaveValue("milk");
});

import { DAY_MS, formatShoppingItem } from "@wrenhouse/domain";
import { setUpServer } from "../support/setUpServer";

const THIS_WEEK = "2027-03-07";
const NEXT_WEEK = "2027-03-14";

const server = setUpServer();
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

async function planMeal(date, ingredients, slotFields = {}) {
  const recipe = await parent.post("/recipes", { title: "Dish", servings: 4, ingredients });
  return parent.post("/meal-slots", { date, recipeId: recipe.id, ...slotFields });
}

const makeList = (start = THIS_WEEK, client = parent) => client.post("/shopping-items/from-week", { start });

async function makeListOfOneItem(line) {
  const slot = await planMeal("2027-03-10", [line]);
  await makeList();
  const [item] = await parent.list("/shopping-items");
  return { slotPath: `/meal-slots/${slot.id}`, itemPath: `/shopping-items/${item.id}`, item };
}

async function readList() {
  const items = (await parent.list("/shopping-items")).filter((item) => !item.cleared);
  return items.map((item) => `${formatShoppingItem(item)}${item.checked ? " ✓" : ""}`).sort();
}

describe("making the list", () => {
  test("scales and merges the seven days from the start, and no others", async () => {
    await planMeal("2027-03-06", ["9 eggs"]);
    await planMeal("2027-03-07", ["2 eggs"]);
    await planMeal("2027-03-13", [{ name: "Egg", qty: 2 }], { servings: 6 });
    await planMeal("2027-03-14", ["9 eggs"]);
    await makeList();
    expect(await readList()).toEqual(["eggs 5"]);
  });

  test("leaves out the meals dated before skipBefore", async () => {
    await planMeal("2027-03-09", ["9 eggs"]);
    await planMeal("2027-03-10", ["2 eggs"]);
    await parent.post("/shopping-items/from-week", { start: THIS_WEEK, skipBefore: "2027-03-10" });
    expect(await readList()).toEqual(["eggs 2"]);
  });

  test("a second time writes nothing", async () => {
    await makeListOfOneItem("2 eggs");
    const { cursor } = await parent.get("/shopping-items");
    await makeList();
    expect(await parent.get(`/shopping-items?since=${cursor}`)).toMatchObject({ items: [], removed: [] });
  });

  test("by two parents at once gives one list", async () => {
    const otherParent = await server.joinFamily(parent, "adult", "Alex");
    await planMeal("2027-03-10", ["2 eggs"]);
    await Promise.all([makeList(), makeList(THIS_WEEK, otherParent)]);
    expect(await readList()).toEqual(["eggs 2"]);
  });

  test("from a week that starts a day later does not double it", async () => {
    await makeListOfOneItem("2 eggs");
    await makeList("2027-03-08");
    expect(await readList()).toEqual(["eggs 2"]);
  });

  test("corrects an amount after the plan changes", async () => {
    const { slotPath } = await makeListOfOneItem("4 eggs");
    await parent.patch(slotPath, { servings: 2 });
    await makeList();
    expect(await readList()).toEqual(["eggs 2"]);
  });

  test("removes what is no longer planned, but not what was added by hand", async () => {
    const { slotPath } = await makeListOfOneItem("4 eggs");
    await parent.post("/shopping-items", { name: "eggs", qty: 12 });
    await parent.delete(slotPath);
    await makeList();
    expect(await readList()).toEqual(["eggs 12"]);
  });

  test("restores an item when its meal is planned again", async () => {
    const { slotPath } = await makeListOfOneItem("4 eggs");
    await parent.delete(slotPath);
    await makeList();
    await makeListOfOneItem("4 eggs");
    expect(await readList()).toEqual(["eggs 4"]);
  });

  test("keeps an edited amount while the plan is unchanged", async () => {
    const { itemPath } = await makeListOfOneItem("4 eggs");
    await parent.patch(itemPath, { qty: 12 });
    await makeList();
    expect(await readList()).toEqual(["eggs 12"]);
  });

  test("does not restore a cleared item", async () => {
    const { item } = await makeListOfOneItem("4 eggs");
    await parent.post("/shopping-items/clear", { ids: [item.id] });
    await makeList();
    expect(await readList()).toEqual([]);
  });
});

describe("a tick", () => {
  let itemPath;
  beforeEach(async () => {
    ({ itemPath } = await makeListOfOneItem("4 eggs"));
  });

  async function planTwoMoreEggs() {
    await planMeal("2027-03-11", ["2 eggs"]);
    await makeList();
  }

  test("is not duplicated by making the list again", async () => {
    await parent.patch(itemPath, { checked: true });
    await makeList();
    expect(await readList()).toEqual(["eggs 4 ✓"]);
  });

  test("leaves the shortfall open when the plan needs more", async () => {
    await parent.patch(itemPath, { checked: true });
    await planTwoMoreEggs();
    expect(await readList()).toEqual(["eggs 2", "eggs 4 ✓"]);
  });

  test("that arrives after the amount grew covers only what the shopper saw", async () => {
    await planTwoMoreEggs();
    await parent.patch(itemPath, { checked: true, qty: 4 });
    expect(await readList()).toEqual(["eggs 2", "eggs 4 ✓"]);
  });

  test("that is taken back joins the shortfall again", async () => {
    await parent.patch(itemPath, { checked: true });
    await planTwoMoreEggs();
    await parent.patch(itemPath, { checked: false });
    expect(await readList()).toEqual(["eggs 6"]);
  });

  test("does not hide next week's item", async () => {
    await parent.patch(itemPath, { checked: true });
    await planMeal("2027-03-15", ["4 eggs"]);
    await makeList(NEXT_WEEK);
    expect(await readList()).toEqual(["eggs 4", "eggs 4 ✓"]);
  });

  test("leaves the cart once its week is over and a later list is made", async () => {
    await parent.patch(itemPath, { checked: true });
    server.clock.advance(4 * DAY_MS);
    await makeList(NEXT_WEEK);
    expect(await readList()).toEqual([]);
  });
});

describe("a corrected aisle", () => {
  beforeEach(async () => {
    const { id } = await parent.post("/shopping-items", { name: "Tortilla" });
    await parent.patch(`/shopping-items/${id}`, { aisle: "Pantry" });
    await parent.delete(`/shopping-items/${id}`);
  });

  test("is used for an item added by hand", async () => {
    expect((await parent.post("/shopping-items", { name: "tortillas" })).aisle).toBe("Pantry");
  });

  test("is used for a planned item", async () => {
    expect((await makeListOfOneItem("8 tortillas")).item.aisle).toBe("Pantry");
  });

  test("is not used for another family", async () => {
    const neighbour = await server.createFamily();
    expect((await neighbour.post("/shopping-items", { name: "tortillas" })).aisle).toBe("Bakery");
  });
});

test("the assistant reads out the rows that the screen shows", async () => {
  await makeListOfOneItem("1½ onions");
  await parent.post("/shopping-items", { name: "onions", qty: 3 });
  const { reply } = await parent.post("/ai/voice", { transcript: "what's on the shopping list?" });
  expect(reply).toBe("1 thing on the shopping list:\n• onions 5");
});

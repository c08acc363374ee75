import { addDays, getWeekStart, parseShoppingLines } from "@wrenhouse/domain";
import type { Meal, ShoppingItem } from "@wrenhouse/domain";
import type { DemoFamily } from "./demoFamily";
import recipes from "./recipes.json";

/** From Sunday to Saturday. A dish that is no recipe's title becomes a note. */
const WEEK_MENU: Partial<Record<Meal, string>>[] = [
  { breakfast: "Pancakes", lunch: "At Gran's", dinner: "Roast chicken" },
  { dinner: "Chicken noodle soup", snack: "Apple slices" },
  { breakfast: "Overnight oats", dinner: "Veggie lasagna" },
  { lunch: "Leftovers", dinner: "Black bean tacos", snack: "Popcorn" },
  { breakfast: "Overnight oats", dinner: "Egg fried rice" },
  { dinner: "Pizza night" },
  { breakfast: "French toast", dinner: "Eating out" },
];

const BOUGHT_NAMES = [
  "tortillas",
  "black beans",
  "flour",
  "baking powder",
  "cinnamon",
  "ground cumin",
  "soy sauce",
];

export async function seedMeals({ clients: { dana }, today }: DemoFamily): Promise<void> {
  const recipeIds = new Map<string, string>();
  for (const recipe of recipes) recipeIds.set(recipe.title, (await dana.post("/recipes", recipe)).id);

  const weekStart = getWeekStart(today, "en-US");
  for (const [dayIndex, menu] of WEEK_MENU.entries()) {
    for (const [meal, title] of Object.entries(menu)) {
      const recipeId = recipeIds.get(title);
      await dana.post("/meal-slots", {
        date: addDays(weekStart, dayIndex),
        meal,
        recipeId,
        note: recipeId ? null : title,
      });
    }
  }

  await dana.post("/shopping-items/from-week", { start: weekStart });
  for (const item of parseShoppingLines("2 lb apples, paper towels"))
    await dana.post("/shopping-items", item);
  for (const { id, name } of await dana.list<ShoppingItem>("/shopping-items")) {
    if (BOUGHT_NAMES.some((boughtName) => name.startsWith(boughtName)))
      await dana.patch(`/shopping-items/${id}`, { checked: true });
  }
}

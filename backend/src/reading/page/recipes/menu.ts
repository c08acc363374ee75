import { findRecipesForDish, type Proposal, type RecipeFields } from "@wrenhouse/domain";
import { SHORT_WEEKDAY, WEEKDAY } from "../../dates/calendarDays";
import { getStarterRecipes } from "../../ideas/selectIdeas";
import { cleanTitle, pattern, toGlobal } from "../../text";
import { describeSource, joinFragments, type Segment } from "../layout/segments";

/** A price, a weekday, or the sides and description after a dish's name. */
const NOT_THE_DISH = pattern`^\W*(?:${WEEKDAY}|${SHORT_WEEKDAY})\b\W*|[$£€]?\d[\d.,]*|\.{2,}|(?: (?:served )?with | w/|,| [-–] ).*`;

/** For each dish of a menu, proposes the family's own recipe, or else one from the starter cookbook. */
export function readMenu(fragments: Segment[], familyRecipes: readonly RecipeFields[] = []): Proposal[] {
  const proposals = new Map<RecipeFields, Proposal>();
  for (const segment of joinFragments(fragments)) {
    const dishName = cleanTitle(segment.text.replace(toGlobal(NOT_THE_DISH), " "));
    const [recipe] = [familyRecipes, getStarterRecipes()].flatMap((recipes) =>
      findRecipesForDish(dishName, recipes),
    );
    if (!recipe || proposals.has(recipe)) continue;
    const warning = {
      field: "title",
      message: `A suggestion for “${dishName}”. The photo doesn't give its recipe.`,
    };
    proposals.set(recipe, {
      kind: "recipe",
      payload: recipe,
      ...describeSource([segment], "title", [warning]),
    });
  }
  return [...proposals.values()];
}

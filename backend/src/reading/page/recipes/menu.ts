import { findRecipesForDish, type Proposal, type RecipeFields } from "@wrenhouse/domain";
import { FULL_OR_SHORT_WEEKDAY } from "../../dates/calendarDays";
import { getStarterRecipes } from "../../ideas/selectIdeas";
import { cleanTitle, pattern, toGlobal } from "../../text";
import { describeSource, joinFragments, type Segment } from "../layout/segments";

const LEADING_WEEKDAY = String.raw`^\W*${FULL_OR_SHORT_WEEKDAY}\b\W*`;
const PRICE_OR_DOT_LEADER = String.raw`[$£€]?\d[\d.,]*|\.{2,}`;
const ACCOMPANIMENT = "(?: (?:served )?with | w/|,| [-–] ).*";
const NOT_THE_DISH = pattern`${LEADING_WEEKDAY}|${PRICE_OR_DOT_LEADER}|${ACCOMPANIMENT}`;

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

import { recipeCollection, toFoodKey, type IdeaRequest, type RecipeFields } from "@wrenhouse/domain";
import type { DietaryNotes } from "../../reading/ideas/dietaryNotes";
import { createExcludedFoodFinder } from "../../reading/ideas/excludedFoods";
import { buildIdeaPrompt } from "../../reading/model/ideaPrompt";
import type { ModelSession } from "./modelSession";

interface IdeaConstraints {
  notes: DietaryNotes;
  /** The titles of the family's recipes, and of the other ideas in the same response. */
  knownTitles: string[];
  locale: string;
}

/** Returns the model's recipes that are new, have steps and hold no excluded food. */
export async function suggestIdeasWithModel(
  model: ModelSession,
  request: IdeaRequest,
  { notes, knownTitles, locale }: IdeaConstraints,
): Promise<RecipeFields[]> {
  const reply = await model.requestReply(buildIdeaPrompt(request, locale));
  const findExcludedFood = createExcludedFoodFinder(notes);
  const usedTitleKeys = new Set([...knownTitles, ...request.excludedTitles].map(toFoodKey));
  const ideas: RecipeFields[] = [];
  for (const fields of reply?.recipes ?? []) {
    const recipe = recipeCollection.fieldsSchema.safeParse({ ...fields, origin: "ai" }).data;
    if (!recipe?.steps.length || usedTitleKeys.has(toFoodKey(recipe.title)) || findExcludedFood(recipe))
      continue;
    usedTitleKeys.add(toFoodKey(recipe.title));
    ideas.push(recipe);
  }
  return ideas;
}

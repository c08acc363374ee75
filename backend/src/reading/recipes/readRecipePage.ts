import { MAX_INGREDIENT_LENGTH, parseIngredient, type RecipeText } from "@wrenhouse/domain";
import type { Document } from "domhandler";
import { parseDocument } from "htmlparser2";
import { findJsonLdRecipes } from "./jsonLd";
import { findMicrodataRecipes } from "./microdata";
import { readSchemaRecipe, type SchemaItem } from "./schemaRecipe";
import { readVisibleRecipe } from "./visibleRecipe";

/** Teasers for other recipes are marked up as recipes too, but without ingredients. */
function readMainRecipe(items: SchemaItem[]): RecipeText | undefined {
  const recipes = items.map(readSchemaRecipe);
  return recipes.length === 1 ? recipes[0] : recipes.find(({ ingredients }) => ingredients.length > 0);
}

/** The most reliable comes first. Each later one only fills in what is still missing. */
const RECIPE_READERS: ((document: Document) => RecipeText | undefined)[] = [
  (document) => readMainRecipe(findJsonLdRecipes(document, "ld+json")),
  (document) => readMainRecipe(findMicrodataRecipes(document)),
  // A page that is rendered in the browser ships its metadata inside the framework's data.
  (document) => readMainRecipe(findJsonLdRecipes(document, "application/json")),
  readVisibleRecipe,
];

/** Some sites' metadata leaves out the amounts, or puts the whole list in one line. */
function hasCompleteIngredients({ ingredients }: RecipeText): boolean {
  const hasAmount = (line: string) => parseIngredient(line.slice(0, MAX_INGREDIENT_LENGTH)).qty !== null;
  return ingredients.length > 1 && ingredients.some(hasAmount);
}

/** Returns null if the page lists no ingredients. */
export function readRecipePage(html: string): RecipeText | null {
  const document = parseDocument(html);
  const recipe: RecipeText = { title: "", ingredients: [], steps: [] };
  for (const readRecipe of RECIPE_READERS) {
    const result = readRecipe(document);
    if (!result) continue;
    recipe.title ||= result.title;
    recipe.servings ??= result.servings;
    if (
      recipe.ingredients.length === 0 ||
      (!hasCompleteIngredients(recipe) && hasCompleteIngredients(result))
    )
      recipe.ingredients = result.ingredients;
    if (recipe.steps.length === 0) recipe.steps = result.steps;
    if (recipe.title && recipe.servings && hasCompleteIngredients(recipe) && recipe.steps.length > 0) break;
  }
  return recipe.ingredients.length > 0 ? recipe : null;
}

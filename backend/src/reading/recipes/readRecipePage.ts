import { MAX_INGREDIENT_LENGTH, MAX_STEP_LENGTH, parseIngredient, type RecipeText } from "@wrenhouse/domain";
import { findFrameworkRecipes, findJsonLdRecipes } from "./jsonLd";
import { findMicrodataRecipes } from "./microdata";
import { getWindowTitle } from "./pageTitle";
import { parseHtml, type HtmlPage } from "./parseHtml";
import { readSchemaRecipe, type SchemaItem } from "./schemaRecipe";
import { readVisibleRecipe } from "./visibleRecipe";

/** A single step that is shorter is a placeholder, such as "See the full recipe on our site". */
const MIN_SINGLE_STEP_LENGTH = 60;
/** Fewer amounts in one line may describe one ingredient: "2 fillets, 6 oz each, 1 inch thick". */
const MIN_INLINE_LIST_LENGTH = 4;
const COMMA_BEFORE_AMOUNT = /(?<!\d), ?(?=[\d¼-¾⅐-⅞])/;
/** As many whole sentences as fit in one step, or else as many characters. */
const STEP_PART = new RegExp(`.{1,${MAX_STEP_LENGTH - 1}}(?:$|[.!?] )|.{1,${MAX_STEP_LENGTH}}`, "gs");

/** Teasers for other recipes are marked up as recipes too, but the window's title does not name them. */
function readMainRecipe(page: HtmlPage, items: SchemaItem[]): RecipeText | undefined {
  const recipes = items.map(readSchemaRecipe);
  if (recipes.length === 1) return recipes[0];
  const candidates = recipes.filter(({ ingredients }) => ingredients.length > 0);
  const windowTitle = getWindowTitle(page).toLowerCase();
  return (
    candidates.find(({ title }) => title && windowTitle.startsWith(title.toLowerCase())) ?? candidates[0]
  );
}

/** The most reliable comes first. Each later one only fills in what is still missing. */
const RECIPE_READERS: ((page: HtmlPage) => RecipeText | undefined)[] = [
  (page) => readMainRecipe(page, findJsonLdRecipes(page)),
  (page) => readMainRecipe(page, findMicrodataRecipes(page)),
  (page) => readMainRecipe(page, findFrameworkRecipes(page)),
  readVisibleRecipe,
];

/** Some sites' metadata leaves out the amounts, or puts the whole list in one line. */
function areIngredientsComplete(ingredients: string[]): boolean {
  const hasAmount = (line: string) => parseIngredient(line.slice(0, MAX_INGREDIENT_LENGTH)).qty !== null;
  return ingredients.length > 1 && ingredients.some(hasAmount);
}

function areStepsComplete(steps: string[]): boolean {
  return steps.length > 1 || steps.some((step) => step.length >= MIN_SINGLE_STEP_LENGTH);
}

function selectLines(current: string[], other: string[], isComplete: (lines: string[]) => boolean): string[] {
  return current.length === 0 || (!isComplete(current) && isComplete(other)) ? other : current;
}

/** One line that is too long must not cost the whole recipe. */
function fitLineLimits(recipe: RecipeText): RecipeText {
  const { ingredients, steps } = recipe;
  const parts =
    ingredients.length === 1 ? ingredients.flatMap((line) => line.split(COMMA_BEFORE_AMOUNT)) : [];
  return {
    ...recipe,
    ingredients: (parts.length >= MIN_INLINE_LIST_LENGTH ? parts : ingredients).map((line) =>
      line.slice(0, MAX_INGREDIENT_LENGTH),
    ),
    steps: steps.flatMap((step) => step.match(STEP_PART) ?? []).map((step) => step.trim()),
  };
}

/** Returns null if the page lists no ingredients. */
export function readRecipePage(html: string): RecipeText | null {
  const page = parseHtml(html);
  const recipe: RecipeText = { title: "", ingredients: [], steps: [] };
  for (const readRecipe of RECIPE_READERS) {
    const result = readRecipe(page);
    if (!result) continue;
    recipe.title ||= result.title;
    recipe.servings ??= result.servings;
    recipe.ingredients = selectLines(recipe.ingredients, result.ingredients, areIngredientsComplete);
    recipe.steps = selectLines(recipe.steps, result.steps, areStepsComplete);
    if (
      recipe.title &&
      recipe.servings &&
      areIngredientsComplete(recipe.ingredients) &&
      areStepsComplete(recipe.steps)
    )
      break;
  }
  return recipe.ingredients.length > 0 ? fitLineLimits(recipe) : null;
}

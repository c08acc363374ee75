import { selectAll } from "css-select";
import type { Document } from "domhandler";
import { textContent } from "domutils";
import { isSchemaItem, type SchemaItem } from "./schemaRecipe";

/** Tolerates what templates commonly add: a comment or CDATA wrapper, and raw line breaks inside strings. */
function parseScript(script: string): unknown {
  const endIndex = Math.max(script.lastIndexOf("}"), script.replace("]]>", "").lastIndexOf("]"));
  try {
    return JSON.parse(script.slice(script.search(/\{|\[\s*\{/), endIndex + 1).replace(/\p{Cc}/gu, " "));
  } catch {
    // The page's other scripts or its markup may still hold the recipe.
    return undefined;
  }
}

function listNestedItems(value: unknown): SchemaItem[] {
  return isSchemaItem(value) ? [value, ...Object.values(value).flatMap(listNestedItems)] : [];
}

function isRecipe(item: SchemaItem): boolean {
  return [item["@type"]].flat().some((type) => typeof type === "string" && /\brecipe$/i.test(type));
}

/** Finds recipes at any depth: alone, in a list, in a @graph or as a page's main entity. */
export function findJsonLdRecipes(document: Document): SchemaItem[] {
  const scripts = selectAll('script[type*="ld+json" i]', document.children);
  const items = scripts.flatMap((script) => listNestedItems(parseScript(textContent(script))));
  const stepsById = new Map(
    items.filter((item) => item["@id"] && item.text).map((item) => [item["@id"], item]),
  );
  const resolveStep = (step: unknown) =>
    (isSchemaItem(step) && !step.text && stepsById.get(step["@id"])) || step;

  return items.filter(isRecipe).map((recipe) => ({
    ...recipe,
    recipeInstructions: [recipe.recipeInstructions ?? recipe.step].flat().map(resolveStep),
  }));
}

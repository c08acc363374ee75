import { DEFAULT_SERVINGS, type Draft, type DraftWarning, type RecipeText } from "@wrenhouse/domain";
import { FetchError } from "../../adapters/fetchError";
import type { GuardedResponse } from "../../adapters/guardedFetch";
import type { Caller } from "../../context";
import { HttpError } from "../../errors";
import type { ReadRecipeBytes } from "../../workers/recipeWorker";
import { proposeDrafts } from "../drafts/proposeDrafts";
import { commitWithKey } from "../records/idempotency";

const PAGE_REQUEST = {
  headers: { accept: "text/html, */*;q=0.8" },
  maxBytes: 8 * 1024 * 1024,
  timeoutMs: 15_000,
};
const MAX_RECIPE_LENGTH = 100_000;
const READ_TASK = { script: "recipeWorker", method: "readRecipeBytes", timeoutMs: 10_000 };

class ImportError extends HttpError {
  constructor(code: string, message: string) {
    super(422, code, message);
  }
}

async function fetchPage({ adapters }: Caller, url: string): Promise<GuardedResponse> {
  const response = await adapters.guardedFetch(url, PAGE_REQUEST).catch((error: unknown) => {
    throw error instanceof FetchError ? new ImportError(error.reason, error.message) : error;
  });
  if (response.ok) return response;
  throw [404, 410].includes(response.status)
    ? new ImportError("page_not_found", "There is no page at that address.")
    : new ImportError("site_refused", "That site wouldn't let us read the page.");
}

async function readPage({ adapters, family, logger }: Caller, page: GuardedResponse): Promise<RecipeText> {
  const charset = /charset="?([\w-]+)/i.exec(page.headers.get("content-type") ?? "")?.[1];
  const recipe = await adapters.workerPool
    .run<ReadRecipeBytes>(READ_TASK, family.id, { bytes: page.body, charset })
    .catch((error: unknown) => logger.warn({ err: error }, "Recipe worker failed to read a page"));
  if (!recipe) throw new ImportError("no_recipe", "We couldn't find a recipe on that page.");
  if (JSON.stringify(recipe).length > MAX_RECIPE_LENGTH)
    throw new ImportError("too_large", "That recipe is too long to save.");
  return recipe;
}

function listWarnings({ servings, steps }: RecipeText): DraftWarning[] {
  const warnings: DraftWarning[] = [];
  if (!servings)
    warnings.push({
      field: "servings",
      message: `The page gives no servings, so we put ${DEFAULT_SERVINGS}.`,
    });
  if (steps.length === 0) warnings.push({ field: "steps", message: "We found no steps on the page." });
  return warnings;
}

export async function importRecipe(caller: Caller, url: string): Promise<Draft[]> {
  // The worker loads while the page downloads.
  caller.adapters.workerPool.warmUp(READ_TASK);
  const recipe = await readPage(caller, await fetchPage(caller, url));
  return commitWithKey(caller, () =>
    proposeDrafts(caller, { origin: "app", batchId: null }, [
      {
        kind: "recipe",
        payload: { ...recipe, sourceUrl: url, origin: "url" },
        rawText: url,
        warnings: listWarnings(recipe),
      },
    ]),
  );
}

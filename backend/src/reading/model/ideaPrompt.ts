import type { IdeaRequest } from "@wrenhouse/domain";
import { z } from "zod";
import { recipeFieldsSchema } from "./itemSchemas";
import type { ModelPrompt } from "./prompt";

/** Every recipe adds seconds of generation, and a reply that misses the deadline gives none. */
const MAX_IDEA_COUNT = 3;
const MAX_EXCLUDED_TITLE_COUNT = 50;

const ideasSchema = z.object({ recipes: z.array(recipeFieldsSchema).max(MAX_IDEA_COUNT) });

export function buildIdeaPrompt(
  { dietaryNotes, pantry, excludedTitles }: IdeaRequest,
  locale: string,
): ModelPrompt<z.infer<typeof ideasSchema>> {
  return {
    name: "meal_ideas",
    instructions: [
      `You write ${MAX_IDEA_COUNT} different, simple family dinners, each with all its ingredients and a few short steps.`,
      "Every recipe must respect dietaryNotes. Prefer the foods in pantry. Suggest none of excludedTitles.",
      "Write in English, with the units that are usual in locale.",
    ],
    data: { dietaryNotes, pantry, excludedTitles: excludedTitles.slice(-MAX_EXCLUDED_TITLE_COUNT), locale },
    replySchema: ideasSchema,
    maxTokenCount: 3000,
    temperature: 0.8,
  };
}

import { z } from "zod";
import type { Draft } from "../drafts";
import { titleSchema } from "../records";
import { recipeUrlSchema } from "./recipe";

const MAX_WISH_LENGTH = 500;
const wishSchema = z.string().max(MAX_WISH_LENGTH, `Use ${MAX_WISH_LENGTH} characters or fewer`).default("");

/** Takes the address out of shared text ("Try this: https://…"), and completes one that has no scheme. */
function extractUrl(text: string): string {
  const trimmedText = text.trim();
  const embeddedUrl = /https?:\/\/\S+/i.exec(trimmedText)?.[0];
  return embeddedUrl ?? (/^[\w-]+\.\S+$/.test(trimmedText) ? `https://${trimmedText}` : trimmedText);
}

export const recipeImportSchema = z.object({
  url: z.string("Enter the recipe's web address").overwrite(extractUrl).pipe(recipeUrlSchema),
});

export const ideaRequestSchema = z.object({
  dietaryNotes: wishSchema,
  /** What is in the house. */
  pantry: wishSchema,
  /** Ideas that were already shown. */
  excludedTitles: z.array(titleSchema).max(1000).default([]),
});
export type IdeaRequest = z.infer<typeof ideaRequestSchema>;

export interface IdeaResponse {
  /** Fitting recipes that the family already has. */
  familyRecipes: { id: string; title: string }[];
  drafts: Draft[];
  /** The foods that the dietary notes were taken to exclude. */
  excludedFoods: string[];
  unrecognizedNotes: string[];
}

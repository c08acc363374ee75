import { z } from "zod";
import {
  createOptionalLineSchema,
  defineCollection,
  longTextSchema,
  titleSchema,
  type FieldsOf,
  type RecordOf,
} from "../records";
import { ingredientSchema } from "./ingredients/schemas";
import { MAX_SERVINGS } from "./limits";

export const DEFAULT_SERVINGS = 4;
const MAX_URL_LENGTH = 2000;
const MAX_LINE_COUNT = 150;
const SERVINGS_MESSAGE = `Use a whole number from 1 to ${MAX_SERVINGS}`;
const LINE_COUNT_MESSAGE = `Use ${MAX_LINE_COUNT} lines or fewer`;

export const servingsSchema = z
  .int(SERVINGS_MESSAGE)
  .min(1, SERVINGS_MESSAGE)
  .max(MAX_SERVINGS, SERVINGS_MESSAGE);

export const recipeUrlSchema = z
  .url({ protocol: /^https?$/, error: "Enter a web address that starts with https://" })
  .max(MAX_URL_LENGTH, "That address is too long");

/** Counts the lines before reading them, so that an oversized list is refused quickly. */
const ingredientsSchema = z
  .array(z.custom<z.input<typeof ingredientSchema>>())
  .overwrite((lines) => lines.filter((line) => typeof line !== "string" || line.trim() !== ""))
  .max(MAX_LINE_COUNT, LINE_COUNT_MESSAGE)
  .pipe(z.array(ingredientSchema));

export const recipeCollection = defineCollection({
  name: "recipes",
  entity: "recipe",
  draftKind: "recipe",
  fieldsSchema: z.object({
    title: titleSchema,
    servings: servingsSchema.default(DEFAULT_SERVINGS),
    ingredients: ingredientsSchema.default([]),
    steps: z
      .array(longTextSchema)
      .overwrite((steps) => steps.filter(Boolean))
      .max(MAX_LINE_COUNT, LINE_COUNT_MESSAGE)
      .default([]),
    sourceUrl: createOptionalLineSchema(MAX_URL_LENGTH).pipe(recipeUrlSchema.nullable()),
    origin: z.enum(["manual", "photo", "url", "ai"]).default("manual"),
  }),
  getInitialState: (): { photoPath: string | null } => ({ photoPath: null }),
});
export type Recipe = RecordOf<typeof recipeCollection>;
export type RecipeFields = FieldsOf<typeof recipeCollection>;

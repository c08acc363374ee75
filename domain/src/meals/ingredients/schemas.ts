import { z } from "zod";
import { createOptionalLineSchema, createRequiredLineSchema } from "../../records";
import { MAX_INGREDIENT_LENGTH } from "../limits";
import { formatAmount } from "./formatAmount";
import { parseIngredient, type Ingredient } from "./parseIngredient";
import { normalizeUnit } from "./units";

const QTY_MESSAGE = "Use an amount above 0";

export const qtySchema = z.number(QTY_MESSAGE).positive(QTY_MESSAGE).nullable().default(null);

export const unitSchema = createOptionalLineSchema(30).transform((unit) => unit && normalizeUnit(unit));

export const foodNameSchema = createRequiredLineSchema("Enter a name", MAX_INGREDIENT_LENGTH);

/** Takes a line, as a string or as `text`, and reads it; or takes the parts, and writes the missing line. */
export const ingredientSchema = z
  .preprocess(
    (value: string | Partial<Ingredient>) => (typeof value === "string" ? { text: value } : value),
    z
      .object({
        text: foodNameSchema.optional(),
        name: foodNameSchema.optional(),
        qty: qtySchema,
        unit: unitSchema,
      })
      .refine(({ text, name }) => text ?? name, "Enter an ingredient"),
  )
  .transform(({ text = "", name, qty, unit }): Ingredient => {
    if (name === undefined) return parseIngredient(text);
    return { text: text || `${formatAmount({ qty, unit })} ${name}`.trim(), name, qty, unit };
  });

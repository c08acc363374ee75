import { z } from "zod";
import { defineCollection, deriveUuid, type RecordOf } from "../../records";
import type { NamedAmount } from "../ingredients/parseIngredient";
import { computeOnce, listPhrases, splitList, toFoodKey, toFoodTerms } from "../words";
import { AISLE_WORDS } from "./aisleWords";

type KnownAisle = keyof typeof AISLE_WORDS;

const OTHER_AISLE = "Other";
export const AISLES = [...Object.keys(AISLE_WORDS), OTHER_AISLE];

const getAislesByFoodKey = computeOnce(
  () =>
    new Map(
      Object.entries(AISLE_WORDS).flatMap(([aisle, names]) =>
        splitList(names).map((name) => [toFoodKey(name), aisle as KnownAisle]),
      ),
    ),
);

/** The server writes one whenever someone moves an item to another aisle. */
export const aisleCorrectionCollection = defineCollection({
  name: "aisle-corrections",
  entity: "aisle-correction",
  fieldsSchema: z.object({ foodKey: z.string(), aisle: z.string() }),
  getInitialState: () => ({}),
});
export type AisleCorrection = RecordOf<typeof aisleCorrectionCollection>;

export function deriveAisleCorrectionId(familyId: string, foodKey: string): string {
  return deriveUuid(familyId, "aisle-correction", foodKey);
}

export function isKnownProduct(foodKey: string): boolean {
  return getAislesByFoodKey().has(foodKey);
}

function guessAisle({ name, unit }: NamedAmount): KnownAisle | undefined {
  const terms = toFoodTerms(name);
  const hasTerm = (...candidates: string[]) =>
    candidates.some((term) => term === unit || terms.includes(term));
  if (hasTerm("frozen")) return "Frozen";

  // The last noun says what a product is: "chicken stock" is stock.
  const aisle = getAislesByFoodKey().get(listPhrases(terms).reverse().find(isKnownProduct) ?? "");
  if (aisle === "Produce" && hasTerm("dried", "ground")) return "Baking and spices";
  return aisle !== "Snacks and drinks" && hasTerm("can", "canned", "tin", "tinned", "jar") ? "Pantry" : aisle;
}

export function findAisle(item: NamedAmount, corrections: readonly AisleCorrection[]): string {
  const foodKey = toFoodKey(item.name);
  return (
    corrections.find((correction) => correction.foodKey === foodKey)?.aisle ?? guessAisle(item) ?? OTHER_AISLE
  );
}

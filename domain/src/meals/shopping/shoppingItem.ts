import { z } from "zod";
import { createOptionalLineSchema, defineCollection, type RecordOf } from "../../records";
import type { Day } from "../../time";
import type { NamedAmount } from "../ingredients/parseIngredient";
import { foodNameSchema, qtySchema, unitSchema } from "../ingredients/schemas";
import { toFoodKey } from "../words";

/** Ties an item to what one week's meals needed when the list was last made. */
export interface PlanLink {
  weekStart: Day;
  mergeKey: string;
  totalQty: number | null;
}

interface ShoppingItemState {
  fromRecipeIds: string[];
  /** Null for an item that was added by hand. */
  plan: PlanLink | null;
}

export const shoppingItemCollection = defineCollection({
  name: "shopping-items",
  entity: "shopping-item",
  draftKind: "shopping",
  fieldsSchema: z.object({
    name: foodNameSchema,
    qty: qtySchema,
    unit: unitSchema,
    aisle: createOptionalLineSchema(40),
    checked: z.boolean().default(false),
    /** Hides a planned item while it still counts as bought, so that making the list again does not restore it. */
    cleared: z.boolean().default(false),
  }),
  getInitialState: (): ShoppingItemState => ({ fromRecipeIds: [], plan: null }),
});
export type ShoppingItem = RecordOf<typeof shoppingItemCollection>;

/** Amounts with the same key can be added up. */
export function getMergeKey({ name, unit }: NamedAmount): string {
  return `${toFoodKey(name)}|${unit ?? ""}`;
}

export function isOpenItem(item: ShoppingItem): boolean {
  return !item.checked && !item.cleared;
}

import { deriveMealSlotId, mealSlotCollection, recipeCollection } from "@wrenhouse/domain";
import { ConflictError } from "../../errors";
import { mealSlotTable } from "../../models/meals";
import type { CollectionRules } from "../records/collectionRules";

export const mealSlotRules: CollectionRules<typeof mealSlotCollection> = {
  collection: mealSlotCollection,
  table: mealSlotTable,
  references: [{ field: "recipeId", target: recipeCollection }],

  assertWriteAllowed({ family }, { after }) {
    if (after && after.id !== deriveMealSlotId(family.id, after.date, after.meal)) {
      throw new ConflictError("slot_fixed", "To move a meal, plan it in the new slot and empty the old one.");
    }
  },

  findDuplicateId({ database, family }, { date, meal, recipeId, note }) {
    const slot = mealSlotTable.find(database, family.id, deriveMealSlotId(family.id, date, meal));
    const isSameDish = slot?.recipeId === recipeId && slot.note?.toLowerCase() === note?.toLowerCase();
    return isSameDish ? slot.id : undefined;
  },
};

import {
  computeTickChanges,
  findAisle,
  getMergeKey,
  isOpenItem,
  recipeCollection,
  shoppingItemCollection,
} from "@wrenhouse/domain";
import type { ListChanges, ShoppingItem } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { aisleCorrectionTable, listItemsByMergeKey, shoppingItemTable } from "../../models/meals";
import type { CollectionRules } from "../records/collectionRules";
import { insertRecord, removeRecord, updateRecord } from "../records/recordStore";
import { saveAisleCorrection } from "./aisleCorrections";

export function applyListChanges(scope: FamilyScope, { created, updated, deleted }: ListChanges): void {
  for (const item of deleted) removeRecord(scope, shoppingItemRules, item);
  for (const { record, changes } of updated) updateRecord(scope, shoppingItemRules, record, changes);
  for (const item of created) insertRecord(scope, shoppingItemRules, item);
}

/** A second shopper's tick of an item that is already ticked shows only in its amount. */
function isTickChange(before: ShoppingItem, after: ShoppingItem): boolean {
  return (
    before.checked !== after.checked ||
    (after.checked && before.qty !== after.qty && before.unit === after.unit)
  );
}

export const shoppingItemRules: CollectionRules<typeof shoppingItemCollection> = {
  collection: shoppingItemCollection,
  table: shoppingItemTable,
  references: [{ field: "fromRecipeIds", target: recipeCollection }],

  afterSave(scope, after, before) {
    const { database, family } = scope;
    if (after.plan && before && isTickChange(before, after)) {
      const items = listItemsByMergeKey(database, family.id, after.plan.mergeKey);
      applyListChanges(scope, computeTickChanges(items, before, after));
    }
    if (!before && after.aisle === null) {
      const aisle = findAisle(after, aisleCorrectionTable.list(database, family.id));
      updateRecord(scope, shoppingItemRules, after, { aisle });
    }
    if (before?.aisle && after.aisle && before.aisle !== after.aisle)
      saveAisleCorrection(scope, after.name, after.aisle);
  },

  findDuplicateId({ database, family }, fields) {
    const mergeKey = getMergeKey(fields);
    return shoppingItemTable
      .list(database, family.id)
      .find((item) => isOpenItem(item) && item.qty === fields.qty && getMergeKey(item) === mergeKey)?.id;
  },
};

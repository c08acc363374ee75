import { getMergeKey, isOpenItem, recipeCollection, shoppingItemCollection } from "@wrenhouse/domain";
import { shoppingItemTable } from "../../models/meals";
import type { CollectionRules } from "../records/collectionRules";

export const shoppingItemRules: CollectionRules<typeof shoppingItemCollection> = {
  collection: shoppingItemCollection,
  table: shoppingItemTable,
  references: [{ field: "fromRecipeIds", target: recipeCollection }],

  findDuplicateId({ database, family }, fields) {
    const mergeKey = getMergeKey(fields);
    return shoppingItemTable
      .list(database, family.id)
      .find((item) => isOpenItem(item) && item.qty === fields.qty && getMergeKey(item) === mergeKey)?.id;
  },
};

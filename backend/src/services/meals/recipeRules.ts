import { recipeCollection, type RecipeFields } from "@wrenhouse/domain";
import { listRecipesByTitle, mealSlotTable, recipeTable } from "../../models/meals";
import { applyDraftWithPhoto } from "../capture/applyDraftWithPhoto";
import type { CollectionRules } from "../records/collectionRules";
import { updateRecord } from "../records/recordStore";
import { mealSlotRules } from "./mealSlotRules";

const joinIngredientLines = ({ ingredients }: RecipeFields) => ingredients.map(({ text }) => text).join("\n");

export const recipeRules: CollectionRules<typeof recipeCollection> = {
  collection: recipeCollection,
  table: recipeTable,
  imageField: "photoPath",

  // The plan keeps the dish's name when its recipe goes.
  beforeDelete(scope, recipe) {
    for (const slot of mealSlotTable.listReferencing(
      scope.database,
      scope.family.id,
      "recipeId",
      recipe.id,
    )) {
      updateRecord(scope, mealSlotRules, slot, { note: slot.note ?? recipe.title });
    }
  },

  findDuplicateId: ({ database, family }, fields) =>
    listRecipesByTitle(database, family.id, fields.title).find(
      (recipe) => joinIngredientLines(recipe) === joinIngredientLines(fields),
    )?.id,

  applyDraft: (caller, draft, payload) =>
    applyDraftWithPhoto(
      caller,
      recipeRules,
      draft,
      draft.origin === "photo" ? { ...payload, origin: "photo" } : payload,
    ),
};

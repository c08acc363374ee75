import {
  aisleCorrectionCollection,
  deriveAisleCorrectionId,
  NEVER_EDITED,
  toFoodKey,
  toInstant,
} from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { aisleCorrectionTable } from "../../models/meals";
import type { CollectionRules } from "../records/collectionRules";
import { insertRecord, updateRecord } from "../records/recordStore";

export const aisleCorrectionRules: CollectionRules<typeof aisleCorrectionCollection> = {
  collection: aisleCorrectionCollection,
  table: aisleCorrectionTable,
};

export function saveAisleCorrection(scope: FamilyScope, itemName: string, aisle: string): void {
  const { database, family, clock } = scope;
  const foodKey = toFoodKey(itemName);
  const id = deriveAisleCorrectionId(family.id, foodKey);
  const correction = aisleCorrectionTable.find(database, family.id, id);
  if (correction) {
    updateRecord(scope, aisleCorrectionRules, correction, { aisle });
    return;
  }
  const createdAt = toInstant(clock.now());
  insertRecord(scope, aisleCorrectionRules, {
    id,
    familyId: family.id,
    createdAt,
    editedAt: NEVER_EDITED,
    foodKey,
    aisle,
  });
}

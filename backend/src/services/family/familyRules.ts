import { familyCollection, isAdult } from "@wrenhouse/domain";
import { familyTable } from "../../models/families";
import type { CollectionRules } from "../records/collectionRules";

export const familyRules: CollectionRules<typeof familyCollection> = {
  collection: familyCollection,
  table: familyTable,
  redact: (member, family) => (isAdult(member) ? family : { ...family, inboxAddress: null }),
};

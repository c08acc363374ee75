import { draftCollection, isAdult, memberCollection, type DraftKind } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { draftTable } from "../../models/drafts";
import type { CollectionRules } from "../records/collectionRules";

export const draftRules: CollectionRules<typeof draftCollection> = {
  collection: draftCollection,
  table: draftTable,
  imageField: "imagePath",
  references: [{ field: "createdBy", target: memberCollection, onDelete: "cascade" }],
  canRead: (member, draft) => isAdult(member) || draft.createdBy === member.id,
};

export function getTargetRules(context: AppContext, kind: DraftKind): CollectionRules {
  const rules = context.collections.find(({ collection }) => collection.draftKind === kind);
  if (!rules) throw new Error(`No collection has draftKind "${kind}"`);
  return rules;
}

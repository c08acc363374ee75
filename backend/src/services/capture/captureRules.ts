import { captureCollection, isAdult, memberCollection } from "@wrenhouse/domain";
import { captureTable } from "../../models/captures";
import type { CollectionRules } from "../records/collectionRules";

export const captureRules: CollectionRules<typeof captureCollection> = {
  collection: captureCollection,
  table: captureTable,
  imageField: "imagePath",
  references: [{ field: "createdBy", target: memberCollection, onDelete: "cascade" }],
  canRead: (member, capture) => isAdult(member) || capture.createdBy === member.id,
};

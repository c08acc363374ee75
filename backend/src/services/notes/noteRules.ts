import { isAdult, memberCollection, noteCollection } from "@wrenhouse/domain";
import { noteTable } from "../../models/notes";
import type { CollectionRules } from "../records/collectionRules";

export const noteRules: CollectionRules<typeof noteCollection> = {
  collection: noteCollection,
  table: noteTable,
  references: [{ field: "memberId", target: memberCollection }],
  canRead: (member, note) => isAdult(member) || note.memberId === member.id,
};

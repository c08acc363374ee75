import { isAdult, memberCollection, noteCollection } from "@wrenhouse/domain";
import { noteTable } from "../../models/notes";
import { applyDraftWithPhoto } from "../capture/applyDraftWithPhoto";
import type { CollectionRules } from "../records/collectionRules";

export const noteRules: CollectionRules<typeof noteCollection> = {
  collection: noteCollection,
  table: noteTable,
  imageField: "imagePath",
  authorField: "memberId",
  references: [{ field: "memberId", target: memberCollection }],
  canRead: (member, note) => isAdult(member) || note.memberId === member.id,
  applyDraft: (caller, draft, payload) => applyDraftWithPhoto(caller, noteRules, draft, payload),
};

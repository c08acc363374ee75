import { inboundEmailCollection, memberCollection } from "@wrenhouse/domain";
import type { Draft, InboundEmail } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { inboundEmailTable } from "../../models/inboundEmails";
import { draftRules } from "../drafts/draftRules";
import type { CollectionRules } from "../records/collectionRules";
import { removeRecord } from "../records/recordStore";

/** Omits the drafts that have expired. */
export function listEmailDrafts({ database, family }: FamilyScope, email: InboundEmail): Draft[] {
  return email.draftIds.flatMap((id) => draftRules.table.find(database, family.id, id) ?? []);
}

export const emailRules: CollectionRules<typeof inboundEmailCollection> = {
  collection: inboundEmailCollection,
  table: inboundEmailTable,
  references: [{ field: "memberId", target: memberCollection, onDelete: "cascade" }],
  // Drafts quote the email, so they are deleted with it.
  beforeDelete(scope, email) {
    for (const draft of listEmailDrafts(scope, email)) removeRecord(scope, draftRules, draft);
  },
};

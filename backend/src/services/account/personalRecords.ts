import type { Member } from "@wrenhouse/domain";
import type { AppContext, FamilyScope } from "../../context";
import { insertFormerMemberRecord, listFormerMemberRecords } from "../../models/erasure";
import { reminderTable } from "../../models/reminders";
import { removeRecord } from "../records/recordStore";
import { reminderRules } from "../reminders/reminderRules";
import { createFamilyScope } from "../scopes";

/** A removed member's notes and photos stay with the family. This lets their author still erase them later. */
export function trackPersonalRecords(
  { database, collections, family }: FamilyScope,
  { id, userId }: Member,
): void {
  if (userId === null) return;
  for (const { collection, table, authorField } of collections) {
    const records = authorField ? table.listReferencing(database, family.id, authorField, id) : [];
    for (const record of records) {
      insertFormerMemberRecord(database, {
        userId,
        familyId: family.id,
        collectionName: collection.name,
        recordId: record.id,
      });
    }
  }
}

export function erasePersonalRecords(context: AppContext, userId: string): void {
  for (const { familyId, collectionName, recordId } of listFormerMemberRecords(context.database, userId)) {
    const rules = context.collections.find(({ collection }) => collection.name === collectionName);
    const record = rules?.table.find(context.database, familyId, recordId);
    if (rules && record) removeRecord(createFamilyScope(context, familyId), rules, record);
  }
}

/** Erases the reminders that are for `member` alone. With no addressee left, they would notify every adult. */
export function erasePersonalReminders(scope: FamilyScope, member: Member): void {
  const reminders = reminderTable.listReferencing(scope.database, scope.family.id, "memberIds", member.id);
  for (const reminder of reminders) {
    if (reminder.memberIds.length === 1) removeRecord(scope, reminderRules, reminder);
  }
}

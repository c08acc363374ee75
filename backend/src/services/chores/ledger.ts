import { randomUUID } from "node:crypto";
import { isAdult, memberCollection, NEVER_EDITED, pointEntryCollection, toInstant } from "@wrenhouse/domain";
import type { PointEntry, RecordBase, Task } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { memberTable } from "../../models/members";
import { findLatestPointEntry, getLedgerBalance, pointEntryTable } from "../../models/pointEntries";
import { memberRules } from "../family/memberRules";
import type { CollectionRules } from "../records/collectionRules";
import { insertRecord, updateRecord } from "../records/recordStore";

export const pointEntryRules: CollectionRules<typeof pointEntryCollection> = {
  collection: pointEntryCollection,
  table: pointEntryTable,
  references: [{ field: "memberId", target: memberCollection, onDelete: "cascade" }],
  canRead: (member, entry) => isAdult(member) || entry.memberId === member.id,

  // The only writer of `pointsBalance`. It sums the ledger instead of adding `delta`, so the two cannot drift.
  afterSave(scope, { memberId }) {
    const member = memberTable.find(scope.database, scope.family.id, memberId);
    if (!member) return;
    updateRecord(scope, memberRules, member, { pointsBalance: getLedgerBalance(scope.database, memberId) });
  },
};

export function postPointEntry(scope: FamilyScope, entry: Omit<PointEntry, keyof RecordBase>): void {
  insertRecord(scope, pointEntryRules, {
    ...entry,
    id: randomUUID(),
    familyId: scope.family.id,
    createdAt: toInstant(scope.clock.now()),
    editedAt: NEVER_EDITED,
  });
}

export function creditTask(scope: FamilyScope, { id, title, assigneeId, points }: Task): void {
  if (assigneeId === null || points === 0) return;
  postPointEntry(scope, { memberId: assigneeId, delta: points, note: title, reason: "task", refId: id });
}

/** Reverses the entry itself, because the task's points or assignee may have changed since it was credited. */
export function reverseTaskCredit(scope: FamilyScope, task: Task): void {
  const entry = findLatestPointEntry(scope.database, scope.family.id, task.id);
  if (entry && entry.delta > 0) postPointEntry(scope, { ...entry, delta: -entry.delta });
}

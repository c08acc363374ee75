// The only writer of collection tables. It numbers each change and hints it after commit. It checks no access
// rule and advances no edit time: members write through recordCommands.ts, and the server writes here.
import { getHintName, type Collection, type RecordOf } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { allocateChangeNumber, deleteTombstones, insertTombstone } from "../../models/changeLog";
import type { CollectionRules, Reference } from "./collectionRules";
import { omitReferencedIds } from "./references";

function publishHintAfterCommit({ database, family, realtime }: FamilyScope, collection: Collection): void {
  const hintName = getHintName(collection);
  database.afterCommit(`${family.id} ${hintName}`, () => realtime.publishHint(family.id, hintName));
}

/** The server may bring back an id that it derived and deleted earlier; a member's create cannot. */
export function insertRecords<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  records: RecordOf<C>[],
): void {
  const { database, family } = scope;
  const recordIds = records.map(({ id }) => id);
  database.transaction(() => {
    deleteTombstones(database, family.id, rules.collection.name, recordIds);
    const firstChangeNumber = allocateChangeNumber(database, family.id, records.length);
    records.forEach((record, index) => rules.table.insert(database, record, firstChangeNumber + index));
    publishHintAfterCommit(scope, rules.collection);
    for (const record of records) rules.afterSave?.(scope, record, undefined);
  });
}

export function insertRecord<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
): RecordOf<C> {
  insertRecords(scope, rules, [record]);
  return record;
}

/** Writes every column, so `record` must be the current row: read it in the same transaction. */
export function updateRecord<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
  changes: Partial<RecordOf<C>>,
): RecordOf<C> {
  const { database, family } = scope;
  const updated = { ...record, ...changes };
  return database.transaction(() => {
    rules.table.update(database, updated, allocateChangeNumber(database, family.id));
    publishHintAfterCommit(scope, rules.collection);
    rules.afterSave?.(scope, updated, record);
    return updated;
  });
}

function releaseReference(
  scope: FamilyScope,
  rules: CollectionRules,
  reference: Reference,
  targetId: string,
): void {
  const { database, family } = scope;
  for (const { id } of rules.table.listReferencing(database, family.id, reference.field, targetId)) {
    // Read again, because a hook or cascade of an earlier iteration may have changed or deleted the row.
    const record = rules.table.find(database, family.id, id);
    if (!record) continue;
    if (reference.onDelete === "cascade") removeRecord(scope, rules, record);
    else updateRecord(scope, rules, record, omitReferencedIds(record, reference.field, [targetId]));
  }
}

export function removeRecord<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
): void {
  const { database, family } = scope;
  database.transaction(() => {
    rules.beforeDelete?.(scope, record);
    for (const referringRules of scope.collections) {
      for (const reference of referringRules.references ?? []) {
        if (reference.target === rules.collection)
          releaseReference(scope, referringRules, reference, record.id);
      }
    }
    rules.table.delete(database, record.id);
    insertTombstone(database, family.id, rules.collection.name, record.id);
    publishHintAfterCommit(scope, rules.collection);
  });
}

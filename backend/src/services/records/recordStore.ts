// The only writer of collection tables. It numbers each change and hints it after commit. It checks no access
// rule and advances no edit time: members write through recordCommands.ts, and the server writes here.
import { getHintName, type Collection, type RecordOf } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { allocateChangeNumber, deleteTombstones, insertTombstones } from "../../models/changeLog";
import type { CollectionRules } from "./collectionRules";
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

/** Reads each record just before its turn, because a hook or cascade of an earlier one may have changed or deleted it. */
function forEachCurrentRecord<C extends Collection>(
  { database, family }: FamilyScope,
  rules: CollectionRules<C>,
  ids: string[],
  handleRecord: (record: RecordOf<C>) => void,
): void {
  for (const id of ids) {
    const record = rules.table.find(database, family.id, id);
    if (record) handleRecord(record);
  }
}

/** Removes `targetId` from `field` of each record. Without an `afterSave` hook, one statement updates them all. */
function clearReferences(scope: FamilyScope, rules: CollectionRules, field: string, targetId: string): void {
  const { database, family } = scope;
  const ids = rules.table.listReferencingIds(database, family.id, field, targetId);
  if (ids.length === 0) return;
  if (rules.afterSave) {
    forEachCurrentRecord(scope, rules, ids, (record) =>
      updateRecord(scope, rules, record, omitReferencedIds(record, field, [targetId])),
    );
  } else {
    const firstChangeNumber = allocateChangeNumber(database, family.id, ids.length);
    rules.table.clearReference(database, ids, { field, targetId }, firstChangeNumber);
    publishHintAfterCommit(scope, rules.collection);
  }
}

function releaseReferences(scope: FamilyScope, target: Collection, targetIds: string[]): void {
  for (const rules of scope.collections) {
    for (const reference of rules.references ?? []) {
      if (reference.target !== target) continue;
      const releaseTarget = reference.onDelete === "cascade" ? removeReferencingRecords : clearReferences;
      for (const targetId of targetIds) releaseTarget(scope, rules, reference.field, targetId);
    }
  }
}

/** Does not run the `beforeDelete` hook of `rules`. */
function deleteRows<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  ids: string[],
): void {
  const { database, family } = scope;
  releaseReferences(scope, rules.collection, ids);
  const deletedIds = rules.table.delete(database, ids);
  insertTombstones(database, family.id, rules.collection.name, deletedIds);
  publishHintAfterCommit(scope, rules.collection);
}

export function removeRecord<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
): void {
  scope.database.transaction(() => {
    rules.beforeDelete?.(scope, record);
    deleteRows(scope, rules, [record.id]);
  });
}

/** Removes the records whose `field` holds `targetId`. Without a `beforeDelete` hook, one statement deletes them all. */
export function removeReferencingRecords<C extends Collection>(
  scope: FamilyScope,
  rules: CollectionRules<C>,
  field: string,
  targetId: string,
): void {
  const { database, family } = scope;
  const ids = rules.table.listReferencingIds(database, family.id, field, targetId);
  if (ids.length === 0) return;
  database.transaction(() => {
    if (rules.beforeDelete)
      forEachCurrentRecord(scope, rules, ids, (record) => removeRecord(scope, rules, record));
    else deleteRows(scope, rules, ids);
  });
}

import { randomUUID } from "node:crypto";
import {
  advanceClocks,
  buildNewRecord,
  canWriteCollection,
  idSchema,
  pickFields,
  selectWinningChanges,
  toInstant,
} from "@wrenhouse/domain";
import type { Collection, FieldsOf, RecordOf, RecordSource } from "@wrenhouse/domain";
import { z } from "zod";
import type { Caller } from "../../context";
import { ForbiddenError, parseOrThrow } from "../../errors";
import { hasTombstone } from "../../models/changeLog";
import type { CollectionRules } from "./collectionRules";
import { getRecord } from "./recordQueries";
import { insertRecord, removeRecord, updateRecord } from "./recordStore";
import { resolveReferences } from "./references";

export const clientIdSchema = z.looseObject({ id: idSchema.optional() });

function parseFields<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  input: object,
): FieldsOf<C> {
  const fields = parseOrThrow(rules.collection.fieldsSchema, input);
  return resolveReferences(caller, rules.references ?? [], fields) as FieldsOf<C>;
}

export function assertCanWrite(caller: Caller, collection: Collection): void {
  if (!canWriteCollection(caller.member, collection)) throw new ForbiddenError();
}

export function isDeleted(caller: Caller, collection: Collection, id: string): boolean {
  return hasTombstone(caller.database, caller.family.id, collection.name, id);
}

/** Creating the same id again changes nothing, except that a record with a derived id takes `body` as an edit. */
export function createRecord<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  body: object,
  source: RecordSource = "app",
): RecordOf<C> {
  const { database, family, member, clock } = caller;
  return database.transaction(() => {
    const fields = parseFields(caller, rules, body);
    const derivedId = rules.collection.deriveId?.(fields, family.id);
    const id = derivedId ?? parseOrThrow(clientIdSchema, body).id ?? randomUUID();

    const isIdUsed =
      rules.table.findFamilyId(database, id) !== undefined || isDeleted(caller, rules.collection, id);
    let record: RecordOf<C>;
    if (isIdUsed) {
      record = getRecord(caller, rules, id);
    } else {
      record = buildNewRecord(rules.collection, fields, {
        id,
        familyId: family.id,
        memberId: member.id,
        source,
        nowMs: clock.now(),
      });
      rules.assertWriteAllowed?.(caller, { after: record });
      insertRecord(caller, rules, record);
    }
    return derivedId ? editRecord(caller, rules, id, body) : record;
  });
}

/** Whether the caller's edit of `field` is at least as recent as the stored one. */
export function isLatestEdit<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  id: string,
  field: keyof RecordOf<C> & string,
): boolean {
  const clocks = rules.table.getClocks(caller.database, id);
  return field in selectWinningChanges({ [field]: true }, clocks, caller.editedAtMs);
}

/** Stores validated `changes` as the caller's edit, so that older edits of those fields lose from now on. */
export function storeEdit<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
  changes: Partial<RecordOf<C>>,
): RecordOf<C> {
  const { database, editedAtMs } = caller;
  return database.transaction(() => {
    const clocks = rules.table.getClocks(database, record.id);
    rules.table.setClocks(
      database,
      record.id,
      advanceClocks(rules.collection, clocks, Object.keys(changes), editedAtMs),
    );
    const editedAt = toInstant(Math.max(editedAtMs, Date.parse(record.editedAt)));
    return updateRecord(caller, rules, record, { ...changes, editedAt });
  });
}

/** Applies the fields of `body` that have no later edit. Fields that only the server writes are ignored. */
export function editRecord<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  id: string,
  body: object,
): RecordOf<C> {
  return caller.database.transaction(() => {
    const record = getRecord(caller, rules, id);
    const winningChanges = selectWinningChanges(
      body,
      rules.table.getClocks(caller.database, id),
      caller.editedAtMs,
    );
    const fields = parseFields(caller, rules, { ...record, ...winningChanges });
    const changes = pickFields(fields, (field) => field in winningChanges) as Partial<RecordOf<C>>;
    rules.assertWriteAllowed?.(caller, { before: record, after: { ...record, ...changes } });
    return Object.keys(changes).length === 0 ? record : storeEdit(caller, rules, record, changes);
  });
}

/** A delete wins over any edit, and deleting again changes nothing. */
export function deleteRecord<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  id: string,
): void {
  caller.database.transaction(() => {
    if (isDeleted(caller, rules.collection, id)) return;
    const record = getRecord(caller, rules, id);
    rules.assertWriteAllowed?.(caller, { before: record });
    removeRecord(caller, rules, record);
  });
}

import { RECORD_DELETED_CODE, type Collection, type RecordOf } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ForbiddenError, NotFoundError } from "../../errors";
import { hasTombstone } from "../../models/changeLog";
import { canReadRecord, presentRecord, type CollectionRules } from "./collectionRules";

/** Throws 404 for an id outside the caller's family, and 403 for a record that the caller's role may not read. */
export function getRecord<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
  id: string,
): RecordOf<C> {
  const { database, family, member } = caller;
  const record = rules.table.find(database, family.id, id);
  if (!record) {
    const wasDeleted = hasTombstone(database, family.id, rules.collection.name, id);
    throw new NotFoundError(rules.collection.entity, wasDeleted ? RECORD_DELETED_CODE : undefined);
  }
  if (!canReadRecord(member, rules, record)) throw new ForbiddenError();
  return record;
}

export function listVisibleRecords<C extends Collection>(
  caller: Caller,
  rules: CollectionRules<C>,
): RecordOf<C>[] {
  return rules.table
    .list(caller.database, caller.family.id)
    .flatMap((record) => presentRecord(caller.member, rules, record) ?? []);
}

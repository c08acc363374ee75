// A write stores its request's Idempotency-Key with the ids of what it made. ReplayGuard answers a repeat.
import type { Collection, RecordOf } from "@wrenhouse/domain";
import type { Caller, FamilyScope, KeyedRequest } from "../../context";
import { insertIdempotencyKey } from "../../models/idempotencyKeys";
import { presentRecord, type CollectionRules } from "./collectionRules";

type WriteResult = { id: string } | { id: string }[] | void;

function listResultIds(result: WriteResult): string[] {
  return result ? [result].flat().map(({ id }) => id) : [];
}

/** Stores the request's key, if it has one. Call it once, inside the write's transaction. */
export function saveIdempotencyKey(scope: FamilyScope & KeyedRequest, recordIds: string[] = []): void {
  const { database, family, idempotencyKeyHash } = scope;
  if (idempotencyKeyHash) insertIdempotencyKey(database, family.id, idempotencyKeyHash, recordIds);
}

/** Runs `write`, and in the same transaction stores the request's key with the ids of the returned records. */
export function commitWithKey<Result extends WriteResult>(caller: Caller, write: () => Result): Result {
  return caller.database.transaction(() => {
    const result = write();
    saveIdempotencyKey(caller, listResultIds(result));
    return result;
  });
}

/** Returns the records as they are now, without those that were deleted or that the caller may not read. */
export function presentCurrentRecords<C extends Collection>(
  { database, family, member }: Caller,
  rules: CollectionRules<C>,
  recordIds: string[],
): RecordOf<C>[] {
  return recordIds.flatMap((id) => {
    const record = rules.table.find(database, family.id, id);
    return (record && presentRecord(member, rules, record)) ?? [];
  });
}

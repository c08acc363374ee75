import type { Collection, RecordOf } from "./collection";
import { diffFields, pickFields } from "./fieldClocks";

export interface RecordChanges<R> {
  created: R[];
  updated: { record: R; changes: Partial<R> }[];
  deleted: R[];
}

/** Returns the writes that turn `before` into `after`. They leave out `editedAt`, which each write sets itself. */
export function diffRecords<C extends Collection>(
  collection: C,
  before: readonly RecordOf<C>[],
  after: readonly RecordOf<C>[],
): RecordChanges<RecordOf<C>> {
  const beforeIds = new Set(before.map((record) => record.id));
  const afterById = new Map(after.map((record) => [record.id, record]));
  return {
    created: after.filter((record) => !beforeIds.has(record.id)),
    updated: before.flatMap((record) => {
      const differences = diffFields(collection, record, afterById.get(record.id) ?? record);
      const changes = pickFields(differences, (field) => field !== "editedAt");
      return Object.keys(changes).length === 0 ? [] : { record, changes };
    }),
    deleted: before.filter((record) => !afterById.has(record.id)),
  };
}

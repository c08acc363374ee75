import type { Collection } from "./collection";

/** The last edit time, in epoch milliseconds, of each field that has been edited. */
export type FieldClocks = Record<string, number>;

function getFieldGroup(collection: Collection, field: string): readonly string[] {
  return collection.fieldGroups?.find((group) => group.includes(field)) ?? [field];
}

export function pickFields<T extends object>(values: T, isIncluded: (field: string) => boolean): Partial<T> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => isIncluded(field))) as Partial<T>;
}

/** Keeps the `changes` that are at least as recent as the stored ones: on a tie the later arrival wins. */
export function selectWinningChanges<T extends object>(changes: T, clocks: FieldClocks, editedAtMs: number) {
  return pickFields(changes, (field) => editedAtMs >= (clocks[field] ?? 0));
}

export function advanceClocks(
  collection: Collection,
  clocks: FieldClocks,
  fields: string[],
  editedAtMs: number,
): FieldClocks {
  const editedFields = fields.flatMap((field) => getFieldGroup(collection, field));
  return { ...clocks, ...Object.fromEntries(editedFields.map((field) => [field, editedAtMs])) };
}

/** Returns the fields of `after` that differ from `before`, together with the rest of their groups. */
export function diffFields<T extends object>(collection: Collection, before: T, after: T): Partial<T> {
  const hasChanged = (field: string) =>
    JSON.stringify(before[field as keyof T]) !== JSON.stringify(after[field as keyof T]);
  return pickFields(after, (field) => getFieldGroup(collection, field).some(hasChanged));
}

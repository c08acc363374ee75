import type { Collection } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { NotFoundError } from "../../errors";
import { hasTombstone } from "../../models/changeLog";
import type { Reference } from "./collectionRules";

type ReferenceValue = string | string[] | null | undefined;

function getReferenceValue(values: object, field: string): ReferenceValue {
  return (values as Record<string, ReferenceValue>)[field];
}

export function omitReferencedIds<T extends object>(values: T, field: string, omittedIds: string[]): T {
  const value = getReferenceValue(values, field);
  return { ...values, [field]: Array.isArray(value) ? value.filter((id) => !omittedIds.includes(id)) : null };
}

function isInFamily(scope: FamilyScope, collection: Collection, id: string): boolean {
  const rules = scope.collections.find((candidate) => candidate.collection === collection);
  return rules?.table.findFamilyId(scope.database, id) === scope.family.id;
}

/**
 * Throws if `values` refers to a record outside the family. Ids of deleted records are dropped instead, because
 * an edit made offline can name a member who has since been removed, and the rest of that edit must survive.
 */
export function resolveReferences<T extends object>(
  scope: FamilyScope,
  references: Reference[],
  values: T,
): T {
  let resolved = values;
  for (const { field, target, onDelete } of references) {
    const ids = [getReferenceValue(values, field) ?? []].flat();
    const missingIds = ids.filter((id) => !isInFamily(scope, target, id));
    if (missingIds.length === 0) continue;
    const wereDeleted = missingIds.every((id) =>
      hasTombstone(scope.database, scope.family.id, target.name, id),
    );
    if (!wereDeleted || onDelete === "cascade") throw new NotFoundError(target.entity);
    resolved = omitReferencedIds(resolved, field, missingIds);
  }
  return resolved;
}

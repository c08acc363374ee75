import { canReadCollection } from "@wrenhouse/domain";
import type { Collection, Draft, DraftPayload, FieldsOf, Member, RecordOf } from "@wrenhouse/domain";
import type { Caller, FamilyScope } from "../../context";
import type { RecordTable } from "../../models/recordTable";

/** A field that holds the id, or a list of ids, of records in the `target` collection. */
export interface Reference {
  field: string;
  target: Collection;
  /** What deleting the target does to the referring record. The default, "clear", removes the id from it. */
  onDelete?: "clear" | "cascade";
}

/** `before` is absent for a create, and `after` for a delete. */
interface RecordChange<R> {
  before?: R;
  after?: R;
}

/** All that the shared record services need to know about a collection. Hooks run in the write's transaction. */
export interface CollectionRules<C extends Collection = Collection> {
  collection: C;
  table: RecordTable<RecordOf<C>>;
  /** Checked against the caller's family on each write, and followed when a target is deleted. */
  references?: Reference[];
  /** A server-written field with the path of a stored image. The record's readers may fetch that image. */
  imageField?: string;
  /** The field that names the member whose personal record this is. Deleting their account erases it. */
  authorField?: string;
  /** Defaults to every member who may read the collection. */
  canRead?(member: Member, record: RecordOf<C>): boolean;
  /** Removes the fields that `member` may not see. */
  redact?(member: Member, record: RecordOf<C>): RecordOf<C>;
  /** Throws to refuse a member's create, edit or delete. */
  assertWriteAllowed?(caller: Caller, change: RecordChange<RecordOf<C>>): void;
  /** Runs after any insert or update, whether a member or the server made it. */
  afterSave?(scope: FamilyScope, after: RecordOf<C>, before: RecordOf<C> | undefined): void;
  /** Runs before any delete, while the row and its references still exist. */
  beforeDelete?(scope: FamilyScope, record: RecordOf<C>): void;
  /** Returns the id of an existing record that a draft with `fields` would repeat. */
  findDuplicateId?(caller: Caller, fields: FieldsOf<C>): string | undefined;
  /** Replaces `applyDraftToCollection` when a draft is confirmed. Returns the affected record's id. */
  applyDraft?(caller: Caller, draft: Draft, payload: DraftPayload): string;
}

export function canReadRecord<C extends Collection>(
  member: Member,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
): boolean {
  if (!canReadCollection(member, rules.collection)) return false;
  return rules.canRead?.(member, record) ?? true;
}

/** The role filter: every record that leaves the server passes through here. */
export function presentRecord<C extends Collection>(
  member: Member,
  rules: CollectionRules<C>,
  record: RecordOf<C>,
): RecordOf<C> | undefined {
  if (!canReadRecord(member, rules, record)) return undefined;
  return rules.redact?.(member, record) ?? record;
}

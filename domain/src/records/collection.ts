import type { z } from "zod";

/** The edit time of a new record's fields, so that any edit wins over the create. */
export const NEVER_EDITED = new Date(0).toISOString();

export interface RecordBase {
  id: string;
  familyId: string;
  createdAt: string;
  /** The latest edit time of any field. */
  editedAt: string;
}

export type RecordSource = "app" | "external" | "voice" | "photo" | "email";

interface RecordAuthor {
  memberId: string;
  source: RecordSource;
}

/** What the server and the apps both know about one kind of record. */
export interface Collection<Fields extends object = object, State extends object = object, Input = unknown> {
  /** The REST path segment, such as "meal-slots". */
  name: string;
  /** The prefix of the socket hint "<entity>.changed". */
  entity: string;
  /**
   * The fields that clients write, with defaults and cross-field checks. It validates forms, creates, drafts
   * and the result of each edit, so it must accept its own output.
   */
  fieldsSchema: z.ZodType<Fields, Input>;
  /** Returns the initial values of the fields that only the server writes. */
  getInitialState: (author: RecordAuthor) => State;
  /** Fields that share one edit time, and so win or lose together. */
  fieldGroups?: readonly (readonly string[])[];
  /** Returns the id of a record that two devices can both create, or null for a client-chosen id. */
  deriveId?(fields: Fields, familyId: string): string | null;
  /** Children get 403 for the whole collection, and their devices do not pull it. */
  isAdultsOnly?: boolean;
  /** Children may create, edit and delete the records that they can read. By default only adults write. */
  isWritableByChildren?: boolean;
  /** The kind of draft whose payload is this collection's create body. */
  draftKind?: string;
}

export type FieldsOf<C extends Collection> = z.output<C["fieldsSchema"]>;
export type InputOf<C extends Collection> = z.input<C["fieldsSchema"]>;
export type RecordOf<C extends Collection> = RecordBase & FieldsOf<C> & ReturnType<C["getInitialState"]>;

export function defineCollection<Fields extends object, State extends object, Input>(
  collection: Collection<Fields, State, Input>,
): Collection<Fields, State, Input> {
  return collection;
}

/** The server stores this record, and the phone shows the same one until the server's copy arrives. */
export function buildNewRecord<C extends Collection>(
  collection: C,
  fields: FieldsOf<C>,
  origin: RecordAuthor & { id: string; familyId: string; nowMs: number },
): RecordOf<C> {
  // In Node 20, a literal that starts with a spread and then adds keys takes ten times as long.
  return Object.assign({}, fields, collection.getInitialState(origin), {
    id: origin.id,
    familyId: origin.familyId,
    createdAt: new Date(origin.nowMs).toISOString(),
    editedAt: NEVER_EDITED,
  }) as RecordOf<C>;
}

export function getHintName(collection: Collection): string {
  return `${collection.entity}.changed`;
}

export function compareByCreation(left: RecordBase, right: RecordBase): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

/** Orders by code unit: correct for ids, days and instants, and much faster than localeCompare on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

import type { HttpRequest } from "@wrenhouse/client";
import type { Collection, RecordBase, RecordChanges, RecordOf } from "@wrenhouse/domain";

/** What an entry is expected to do to one record. Screens see it until the server's own result has been pulled. */
export type Effect = { collectionName: string; recordId: string } & (
  { type: "create"; record: RecordBase } | { type: "update"; changes: object } | { type: "delete" }
);

export interface Command {
  method: Exclude<HttpRequest["method"], "GET">;
  path: string;
  body?: object;
  /** Names the edit if it is refused, such as "Change Dentist". */
  label: string;
  effects: Effect[];
}

/** Stored on users' devices until it is sent, so later releases must keep reading this shape. */
export interface OutboxEntry extends Command {
  /** Also the request's idempotency key. */
  id: string;
  sequence: number;
  editedAt: string;
  /** A held entry is not sent yet, so that it can be undone. */
  status: "held" | "waiting" | "acknowledged" | "refused";
  /** Why the entry was refused, in words for the user. */
  refusalReason?: string;
  /** The server failed on the entry rather than judging it, so it may succeed later. */
  isRetryable?: boolean;
}

export function buildCreateEffect<C extends Collection>(collection: C, record: RecordOf<C>): Effect {
  return { type: "create", collectionName: collection.name, recordId: record.id, record };
}

export function buildUpdateEffect<C extends Collection>(
  collection: C,
  recordId: string,
  changes: Partial<RecordOf<C>>,
): Effect {
  return { type: "update", collectionName: collection.name, recordId, changes };
}

export function buildDeleteEffect(collection: Collection, recordId: string): Effect {
  return { type: "delete", collectionName: collection.name, recordId };
}

export function buildEffects<C extends Collection>(
  collection: C,
  { created, updated, deleted }: RecordChanges<RecordOf<C>>,
): Effect[] {
  return [
    ...created.map((record) => buildCreateEffect(collection, record)),
    ...updated.map(({ record, changes }) => buildUpdateEffect(collection, record.id, changes)),
    ...deleted.map((record) => buildDeleteEffect(collection, record.id)),
  ];
}

const TEXT_FIELDS = [
  "title",
  "name",
  "displayName",
  "text",
  "location",
  "note",
  "notes",
  "ingredients",
  "steps",
];

/** Returns the words that a user typed into a request body or a record, with its title first. */
export function collectTypedText(value: unknown): string[] {
  if (typeof value === "string") return value ? [value] : [];
  if (Array.isArray(value)) return value.flatMap(collectTypedText);
  if (typeof value !== "object" || value === null) return [];
  return TEXT_FIELDS.flatMap((field) => collectTypedText((value as Record<string, unknown>)[field]));
}

import type { PlanLimit } from "../plans";
import type { RecordBase } from "./collection";
import type { FieldErrors } from "./validation";

export const EDITED_AT_HEADER = "x-edited-at";
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";
export const SERVER_TIME_HEADER = "x-server-time";

export interface PullPage<R extends RecordBase = RecordBase> {
  items: R[];
  removed: string[];
  cursor: string;
  more: boolean;
}

/** The response of GET /changes. It names every collection when the given cursor is missing or expired. */
export interface ChangeSummary {
  collectionNames: string[];
  cursor: string;
}

export interface ErrorResponse {
  error: { code: string; message: string; fields?: FieldErrors };
  limit?: PlanLimit;
}

/** The error code for a write to a record that has a tombstone. */
export const RECORD_DELETED_CODE = "record_deleted";

export interface Clock {
  /** Returns epoch milliseconds. */
  now: () => number;
}

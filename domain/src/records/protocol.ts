import type { RecordBase } from "./collection";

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

export interface Clock {
  /** Returns epoch milliseconds. */
  now: () => number;
}

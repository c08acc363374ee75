import type { PullPage, RecordBase } from "@wrenhouse/domain";

// Changing this moves records between storage keys, so it needs a new CACHE_FORMAT in recordCache.ts.
const BUCKET_COUNT = 128;

export type Bucket = Readonly<Record<string, RecordBase>>;

/** A collection as last pulled. A bucket is one stored value, and keeps its identity until a record in it changes. */
export interface Snapshot {
  cursor: string;
  buckets: Readonly<Record<string, Bucket>>;
}

export const EMPTY_SNAPSHOT: Snapshot = { cursor: "", buckets: {} };

function getBucketKey(recordId: string): string {
  return String(parseInt(recordId.slice(-4), 16) % BUCKET_COUNT);
}

export function applyPage(snapshot: Snapshot, page: PullPage): Snapshot {
  if (page.items.length === 0 && page.removed.length === 0) return { ...snapshot, cursor: page.cursor };

  const changedBuckets: Record<string, Record<string, RecordBase>> = {};
  function getWritableBucket(recordId: string) {
    const key = getBucketKey(recordId);
    changedBuckets[key] ??= { ...snapshot.buckets[key] };
    return changedBuckets[key];
  }
  for (const id of page.removed) delete getWritableBucket(id)[id];
  for (const record of page.items) getWritableBucket(record.id)[record.id] = record;
  return { cursor: page.cursor, buckets: { ...snapshot.buckets, ...changedBuckets } };
}

import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";
import { clearStorage, readAllJson, type KeyValueStorage } from "./keyValueStorage";
import type { Bucket, Snapshot } from "./snapshot";

const INDEX_KEY = "index";
/** Small batches, so that serializing a large collection never holds the JavaScript thread for long. */
const BUCKETS_PER_WRITE = 8;

/** A snapshot as the index stores it, with the names of its buckets in place of their records. */
interface SnapshotIndex {
  cursor: string;
  bucketKeys: string[];
}

/** Replaces the data of each query. A query's key is its collection's name. */
function mapQueryData<From, To>(
  client: PersistedClient,
  mapData: (data: From, collectionName: string) => To,
): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, data: mapData(query.state.data as From, String(query.queryKey[0])) },
  }));
  return { ...client, clientState: { queries, mutations: [] } };
}

/** Stores each bucket under its own key, and rewrites only the buckets that changed. */
export function createBucketPersister(storage: KeyValueStorage): Persister {
  const storedBuckets = new Map<string, Bucket>();

  return {
    async persistClient(client) {
      const changedBuckets: [string, Bucket][] = [];
      const index = mapQueryData(client, ({ cursor, buckets }: Snapshot, collectionName): SnapshotIndex => {
        for (const [bucketKey, bucket] of Object.entries(buckets)) {
          const storageKey = `${collectionName}/${bucketKey}`;
          if (storedBuckets.get(storageKey) !== bucket) changedBuckets.push([storageKey, bucket]);
        }
        return { cursor, bucketKeys: Object.keys(buckets) };
      });

      for (let offset = 0; offset < changedBuckets.length; offset += BUCKETS_PER_WRITE) {
        const batch = changedBuckets.slice(offset, offset + BUCKETS_PER_WRITE);
        await storage.setMany(batch.map(([storageKey, bucket]) => [storageKey, JSON.stringify(bucket)]));
        for (const [storageKey, bucket] of batch) storedBuckets.set(storageKey, bucket);
      }
      // Cursors go last: after a crash, an old cursor pulls the missing rows again.
      await storage.setMany([[INDEX_KEY, JSON.stringify(index)]]);
    },

    async restoreClient() {
      const values = await readAllJson<unknown>(storage);
      const index = values.get(INDEX_KEY) as PersistedClient | undefined;
      if (!index) return undefined;
      return mapQueryData(index, ({ cursor, bucketKeys }: SnapshotIndex, collectionName): Snapshot => {
        const buckets: Record<string, Bucket> = {};
        for (const bucketKey of bucketKeys) {
          const storageKey = `${collectionName}/${bucketKey}`;
          const bucket = values.get(storageKey) as Bucket | undefined;
          if (!bucket) throw new Error(`Cache bucket ${storageKey} is missing`);
          buckets[bucketKey] = bucket;
          storedBuckets.set(storageKey, bucket);
        }
        return { cursor, buckets };
      });
    },

    async removeClient() {
      storedBuckets.clear();
      await clearStorage(storage);
    },
  };
}

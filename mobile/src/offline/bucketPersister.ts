import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";
import { clearStorage, readAllJson, type KeyValueStorage } from "./keyValueStorage";
import type { Bucket, Snapshot } from "./snapshot";

const INDEX_KEY = "index";
/** Small batches, so that serializing a large collection never holds the JavaScript thread for long. */
const BUCKETS_PER_WRITE = 4;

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

/** Stores each bucket under its own key, and rewrites only those that changed. Writing ends once `isStopped`. */
export function createBucketPersister(storage: KeyValueStorage, isStopped: () => boolean): Persister {
  let storedBuckets = new Map<string, Bucket>();

  async function writeChangedBuckets(buckets: Map<string, Bucket>): Promise<void> {
    const changedBuckets = [...buckets].filter(
      ([storageKey, bucket]) => storedBuckets.get(storageKey) !== bucket,
    );
    for (let offset = 0; offset < changedBuckets.length && !isStopped(); offset += BUCKETS_PER_WRITE) {
      const batch = changedBuckets.slice(offset, offset + BUCKETS_PER_WRITE);
      await storage.setMany(batch.map(([storageKey, bucket]) => [storageKey, JSON.stringify(bucket)]));
      for (const [storageKey, bucket] of batch) storedBuckets.set(storageKey, bucket);
    }
  }

  /** After a role change, these hold records that the member may no longer see. */
  async function removeUnusedBuckets(buckets: Map<string, Bucket>): Promise<void> {
    const unusedKeys = [...storedBuckets.keys()].filter((storageKey) => !buckets.has(storageKey));
    if (unusedKeys.length === 0) return;
    await storage.removeMany(unusedKeys);
    for (const storageKey of unusedKeys) storedBuckets.delete(storageKey);
  }

  return {
    async persistClient(client) {
      const bucketsByStorageKey = new Map<string, Bucket>();
      const index = mapQueryData(client, ({ cursor, buckets }: Snapshot, collectionName): SnapshotIndex => {
        for (const [bucketKey, bucket] of Object.entries(buckets))
          bucketsByStorageKey.set(`${collectionName}/${bucketKey}`, bucket);
        return { cursor, bucketKeys: Object.keys(buckets) };
      });

      await writeChangedBuckets(bucketsByStorageKey);
      if (isStopped()) return;
      // Cursors follow the rows: after a crash, an old cursor pulls the missing rows again.
      await storage.setMany([[INDEX_KEY, JSON.stringify(index)]]);
      await removeUnusedBuckets(bucketsByStorageKey);
    },

    async restoreClient() {
      const values = await readAllJson<unknown>(storage);
      const index = values.get(INDEX_KEY) as PersistedClient | undefined;
      values.delete(INDEX_KEY);
      storedBuckets = values as Map<string, Bucket>;
      if (!index) return undefined;
      return mapQueryData(index, ({ cursor, bucketKeys }: SnapshotIndex, collectionName): Snapshot => {
        const buckets: Record<string, Bucket> = {};
        for (const bucketKey of bucketKeys) {
          const storageKey = `${collectionName}/${bucketKey}`;
          const bucket = storedBuckets.get(storageKey);
          if (!bucket) throw new Error(`Cache bucket ${storageKey} is missing`);
          buckets[bucketKey] = bucket;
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

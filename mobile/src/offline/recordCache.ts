import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { createBucketPersister } from "./bucketPersister";
import { coalesceRuns } from "./concurrency";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Snapshot } from "./snapshot";

/** A cache stored in another format is dropped and pulled again. Change it when a record gains a field. */
const CACHE_FORMAT = "1";

/** The server's records as last pulled: one query for each collection. Only pulls write to it. */
export class RecordCache {
  private readonly queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, structuralSharing: false } },
  });
  private readonly persister: Persister;
  private isDiscarded = false;

  constructor(storage: KeyValueStorage) {
    this.persister = createBucketPersister(storage);
  }

  getSnapshot(collectionName: string): Snapshot | undefined {
    return this.queryClient.getQueryData([collectionName]);
  }

  setSnapshot(collectionName: string, snapshot: Snapshot): void {
    this.queryClient.setQueryData([collectionName], snapshot);
  }

  subscribe(listener: () => void): () => void {
    return this.queryClient.getQueryCache().subscribe(listener);
  }

  async restore(): Promise<void> {
    const { queryClient, persister } = this;
    try {
      await persistQueryClientRestore({ queryClient, persister, buster: CACHE_FORMAT, maxAge: Infinity });
    } catch {
      // The library has removed the unreadable cache, and the next pull refills it.
    }
  }

  /** A failed write drops the stored cache, which also frees space for the outbox. */
  readonly persist = coalesceRuns(async () => {
    const { queryClient, persister } = this;
    if (this.isDiscarded) return persister.removeClient();
    try {
      await persistQueryClientSave({ queryClient, persister, buster: CACHE_FORMAT });
    } catch {
      await persister.removeClient();
    }
  });

  /** Removes the stored cache, after any write that is in progress. */
  discard(): Promise<void> {
    this.isDiscarded = true;
    return this.persist();
  }
}

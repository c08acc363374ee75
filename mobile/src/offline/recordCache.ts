import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { coalesceRuns, createSerialQueue } from "@wrenhouse/client";
import { createBucketPersister } from "./bucketPersister";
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
  private readonly runInOrder = createSerialQueue();
  private isDiscarded = false;

  constructor(storage: KeyValueStorage, isStopped: () => boolean) {
    this.persister = createBucketPersister(storage, isStopped);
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

  readonly persist = coalesceRuns(() => this.runInOrder(() => this.writeStoredCopy()));

  /** Frees the cache's storage space until the next pull stores it again. */
  removeStoredCopy(): Promise<void> {
    return this.runInOrder(async () => this.persister.removeClient());
  }

  /** Removes the stored cache, after any write that is in progress. */
  discard(): Promise<void> {
    this.isDiscarded = true;
    return this.removeStoredCopy();
  }

  /** A failed write drops the stored cache, which would otherwise lack edits that leave the outbox. */
  private async writeStoredCopy(): Promise<void> {
    const { queryClient, persister } = this;
    if (this.isDiscarded) return;
    try {
      await persistQueryClientSave({ queryClient, persister, buster: CACHE_FORMAT });
    } catch {
      await persister.removeClient();
    }
  }
}

import { FairQueue } from "../fairQueue";

const MAX_CONCURRENT_SYNCS = 4;

interface SyncTask {
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs a few syncs at a time, with families taking turns and at most one sync for each connection. */
export class SyncQueue {
  private readonly queue = new FairQueue(MAX_CONCURRENT_SYNCS);
  private readonly tasksByConnectionId = new Map<string, SyncTask>();

  isScheduled(connectionId: string): boolean {
    return this.tasksByConnectionId.has(connectionId);
  }

  /** Aborts the connection's current sync, and runs `sync` once that one has ended. `sync` must not reject. */
  schedule(
    { id, familyId }: { id: string; familyId: string },
    sync: (signal: AbortSignal) => Promise<void>,
  ): void {
    const controller = new AbortController();
    const completion = this.abort(id).then(async () => {
      await this.queue.run(familyId, () => sync(controller.signal));
      if (this.tasksByConnectionId.get(id)?.controller === controller) this.tasksByConnectionId.delete(id);
    });
    this.tasksByConnectionId.set(id, { controller, completion });
  }

  /** Signals the abort synchronously, and resolves when the sync has ended. */
  async abort(connectionId: string): Promise<void> {
    const task = this.tasksByConnectionId.get(connectionId);
    task?.controller.abort();
    await task?.completion;
  }

  async abortAll(): Promise<void> {
    await Promise.all([...this.tasksByConnectionId.keys()].map((connectionId) => this.abort(connectionId)));
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([...this.tasksByConnectionId.values()].map((task) => task.completion));
  }
}

import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { FairQueue } from "../../adapters/fairQueue";
import type { Database } from "../../models/database";

const MAX_TRANSACTION_MS = 20;

/** Lets one writer proceed for each turn of the event loop, so that a request waits for one transaction at most. */
const turnQueue = new FairQueue(1);

/** Passes `items` to `writeBatch` in batches, in short transactions between which the server answers other requests. */
export async function writeInBatches<Item>(
  database: Database,
  items: Item[],
  batchSize: number,
  writeBatch: (batch: Item[]) => void,
): Promise<void> {
  const remainingItems = [...items];
  while (remainingItems.length > 0) {
    await turnQueue.run("", () => yieldToEventLoop());
    database.transaction(() => {
      const deadlineMs = performance.now() + MAX_TRANSACTION_MS;
      while (remainingItems.length > 0 && performance.now() < deadlineMs)
        writeBatch(remainingItems.splice(0, batchSize));
    });
  }
}

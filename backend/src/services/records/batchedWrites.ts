import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";
import { FairQueue } from "../../adapters/fairQueue";
import type { Database } from "../../models/database";

const MAX_TRANSACTION_MS = 10;
/** Bounds the wait for an idle moment, so that a busy server still makes progress. */
const MAX_IDLE_CHECK_COUNT = 50;

/** Concurrent writers take turns, so that a request waits for one transaction at most. */
const turnQueue = new FairQueue(1);

/** Yielding once is not enough, because Node accepts only one waiting connection in each turn of the event loop. */
async function waitUntilEventLoopIdle(): Promise<void> {
  const startUtilization = performance.eventLoopUtilization();
  for (let checkCount = 0; checkCount < MAX_IDLE_CHECK_COUNT; checkCount += 1) {
    await sleep(1);
    if (performance.eventLoopUtilization(startUtilization).idle > 0) return;
  }
}

/** Calls `writeStep` until it returns false, in short transactions between which the server answers other requests. */
export async function writeInSteps(database: Database, writeStep: () => boolean): Promise<void> {
  let hasMoreSteps = true;
  while (hasMoreSteps) {
    await turnQueue.run("", waitUntilEventLoopIdle);
    await database.waitUntilWritable();
    database.transaction(() => {
      const deadlineMs = performance.now() + MAX_TRANSACTION_MS;
      while (hasMoreSteps && performance.now() < deadlineMs) hasMoreSteps = writeStep();
    });
  }
}

/** Passes `items` to `writeBatch` in batches, each of which is one step of `writeInSteps`. */
export async function writeInBatches<Item>(
  database: Database,
  items: Item[],
  batchSize: number,
  writeBatch: (batch: Item[]) => void,
): Promise<void> {
  if (items.length === 0) return;
  const remainingItems = [...items];
  await writeInSteps(database, () => {
    writeBatch(remainingItems.splice(0, batchSize));
    return remainingItems.length > 0;
  });
}

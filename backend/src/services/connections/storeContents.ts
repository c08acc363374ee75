import { subtle } from "node:crypto";
import { serialize } from "node:v8";
import type { CalendarConnection } from "@wrenhouse/domain";
import type { WorkerTask } from "../../adapters/workerPool";
import { getContentHash, setContentHash } from "../../models/connections";
import type { readCalendars, ReadRequest } from "../../reading/calendars/readCalendars";
import { reconcileEvents, type SyncScope } from "./storedEvents";

export const FEED_WORKER = { script: "feedWorker", timeoutMs: 30_000 };
const READ_TASK: WorkerTask = { ...FEED_WORKER, method: "readCalendars" };

async function hashRequest(request: ReadRequest): Promise<string> {
  return Buffer.from(await subtle.digest("SHA-256", serialize(request))).toString("base64url");
}

/** Reads and stores the events of `request`, and returns their counts. Does nothing if the last sync had the same one. */
export async function storeContents(
  scope: SyncScope,
  request: ReadRequest,
): Promise<Partial<CalendarConnection>> {
  const { adapters, database, family, connectionId, signal } = scope;
  const contentHash = await hashRequest(request);
  signal.throwIfAborted();
  if (contentHash === getContentHash(database, connectionId)) return {};

  // Until the last event is written, the stored events match no download.
  setContentHash(database, connectionId, null);
  const { events, skippedCount } = await adapters.workerPool.run<typeof readCalendars>(
    READ_TASK,
    family.id,
    request,
  );
  await reconcileEvents(scope, events);
  signal.throwIfAborted();
  setContentHash(database, connectionId, contentHash);
  return { eventCount: events.length, skippedCount };
}

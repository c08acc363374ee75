import { setTimeout as sleep } from "node:timers/promises";
import type { RequestHandler } from "express";
import { HttpError } from "../errors";
import type { Database } from "../models/database";

/** Half of the apps' request timeout. */
const WRITE_WAIT_TIMEOUT_MS = 5000;

/** Delays a write request while the database is being compacted, so that a short compaction fails none. */
export function createWritePause(database: Database): RequestHandler {
  return async (_request, _response, next) => {
    if (database.isReadOnly)
      await Promise.race([
        database.waitUntilWritable(),
        sleep(WRITE_WAIT_TIMEOUT_MS, undefined, { ref: false }),
      ]);
    if (database.isReadOnly)
      throw new HttpError(
        503,
        "storage_unavailable",
        "The server is doing maintenance. Try again in a minute.",
      );
    next();
  };
}

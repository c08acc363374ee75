import path from "node:path";
import { createAdapters } from "./adapters";
import { createLogger } from "./adapters/logger";
import type { Settings } from "./config/settings";
import { getDatabasePath, openDatabase } from "./models/database";
import type { FileLock } from "./models/fileLock";
import type { ServerDependencies } from "./server";
import { assertNoOrphanedMedia } from "./services/operations/dataDirectory";
import { acquireServerLock } from "./services/operations/locks";

/** SQLite's errors, such as "disk I/O error", name neither the setting nor the path. */
function accessDataDirectory<T>({ DATA_DIR }: Settings, access: () => T): T {
  try {
    return access();
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === undefined) throw cause;
    const advice = "It must be writable, with free space and an undamaged database.";
    throw new Error(`DATA_DIR: cannot use ${DATA_DIR} (${message}). ${advice}`, { cause });
  }
}

export function lockDataDirectory(settings: Settings): FileLock {
  return accessDataDirectory(settings, () => acquireServerLock(settings.DATA_DIR));
}

/** The real database, clock and adapters, for the built server and its command line. */
export function createProductionDependencies(settings: Settings): ServerDependencies {
  // A log file on a full disk loses lines, and must not stop the server.
  process.stdout.on("error", () => {});
  return {
    settings,
    logger: createLogger(settings.LOG_LEVEL, process.stdout),
    clock: Date,
    database: accessDataDirectory(settings, () => {
      assertNoOrphanedMedia(settings.DATA_DIR);
      return openDatabase(getDatabasePath(settings.DATA_DIR));
    }),
    adapters: createAdapters(settings, {
      directory: path.join(__dirname, "workers"),
      extension: ".js",
      execArgv: [],
    }),
  };
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

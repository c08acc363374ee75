import { mkdirSync } from "node:fs";
import path from "node:path";
import pino from "pino";
import { createAdapters } from "./adapters";
import type { Settings } from "./config/settings";
import { DATABASE_FILE_NAME, openDatabase } from "./models/database";
import type { ServerDependencies } from "./server";

/** The real database, clock and adapters, for the built server and its command line. */
export function createProductionDependencies(settings: Settings): ServerDependencies {
  try {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  } catch (cause) {
    throw new Error(`DATA_DIR: cannot create ${settings.DATA_DIR} (${String(cause)})`, { cause });
  }
  return {
    settings,
    logger: pino({ level: settings.LOG_LEVEL }),
    clock: Date,
    database: openDatabase(path.join(settings.DATA_DIR, DATABASE_FILE_NAME)),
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

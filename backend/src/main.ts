import { mkdirSync } from "node:fs";
import path from "node:path";
import pino from "pino";
import { createAdapters } from "./adapters";
import { loadSettings } from "./config/settings";
import { DATABASE_FILE_NAME, openDatabase } from "./models/database";
import { startServer } from "./server";

async function main(): Promise<void> {
  const settings = loadSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL });
  const projectRoot = path.join(__dirname, "../..");
  try {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  } catch (cause) {
    throw new Error(`DATA_DIR: cannot create ${settings.DATA_DIR} (${String(cause)})`, { cause });
  }

  const server = await startServer({
    settings,
    logger,
    clock: Date,
    database: openDatabase(path.join(settings.DATA_DIR, DATABASE_FILE_NAME)),
    adapters: createAdapters(settings, {
      directory: path.join(__dirname, "workers"),
      extension: ".js",
      execArgv: [],
    }),
    webRoots: {
      phone: path.join(projectRoot, "mobile/dist"),
      dashboard: path.join(projectRoot, "dashboard/dist"),
    },
  });
  logger.info({ url: settings.PUBLIC_URL }, "Wrenhouse is ready");

  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});

import path from "node:path";
import { loadSettings } from "./config/settings";
import { createProductionDependencies, exitWithError, lockDataDirectory } from "./production";
import { startServer } from "./server";

async function main(): Promise<void> {
  const settings = loadSettings(process.env);
  const lock = lockDataDirectory(settings);
  const projectRoot = path.join(__dirname, "../..");
  const server = await startServer({
    ...createProductionDependencies(settings),
    webRoots: {
      phone: path.join(projectRoot, "mobile/dist"),
      dashboard: path.join(projectRoot, "dashboard/dist"),
    },
  });
  const { logger } = server.context;
  // The listeners stay, because npm and the terminal each send their own signal, and the second would kill the process.
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ url: settings.PUBLIC_URL, dataDirectory: settings.DATA_DIR }, "Wrenhouse is ready");

  logger.info({ signal: await stopSignal }, "Wrenhouse is stopping");
  await server.stop();
  lock.release();
  logger.info("Wrenhouse has stopped");
  // A request that outlasted the shutdown may still be waiting for another server.
  process.exit(0);
}

main().catch(exitWithError);

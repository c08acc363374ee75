import path from "node:path";
import { loadSettings } from "./config/settings";
import { createProductionDependencies, exitWithError } from "./production";
import { startServer } from "./server";

async function main(): Promise<void> {
  const settings = loadSettings(process.env);
  const projectRoot = path.join(__dirname, "../..");
  const server = await startServer({
    ...createProductionDependencies(settings),
    webRoots: {
      phone: path.join(projectRoot, "mobile/dist"),
      dashboard: path.join(projectRoot, "dashboard/dist"),
    },
  });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => void server.stop().catch(exitWithError));
  server.context.logger.info({ url: settings.PUBLIC_URL }, "Wrenhouse is ready");
}

main().catch(exitWithError);

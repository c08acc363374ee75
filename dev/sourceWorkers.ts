import path from "node:path";
import type { WorkerScripts } from "@wrenhouse/backend/src/adapters/workerPool";

/** Runs the server's workers from their TypeScript source, so that no build is needed. */
export const SOURCE_WORKERS: WorkerScripts = {
  directory: path.join(__dirname, "../backend/src/workers"),
  extension: ".ts",
  execArgv: ["--import", "tsx"],
};

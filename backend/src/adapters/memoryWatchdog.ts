import { Worker } from "node:worker_threads";

const WATCHDOG_SOURCE = `
  const { workerData: maxBytes } = require("node:worker_threads");
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes) process.kill(process.pid, "SIGKILL");
  }, 50);
`;

/**
 * Kills this process once its resident memory exceeds `maxBytes`. The heap limit does not count buffers, and a decoder
 * that fills them blocks the event loop, so the check runs on its own thread.
 */
export function startMemoryWatchdog(maxBytes: number): void {
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData: maxBytes }).unref();
}

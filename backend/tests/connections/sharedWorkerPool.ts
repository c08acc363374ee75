import { SOURCE_WORKERS } from "../../../dev/sourceWorkers";
import { createWorkerPool } from "../../src/adapters/workerPool";

/** Returns a pool that outlives each test's server, so that a test file starts the feed worker once. */
export function setUpSharedWorkerPool() {
  const pool = createWorkerPool(SOURCE_WORKERS);
  afterAll(() => pool.close());
  return { ...pool, close: async () => {} };
}

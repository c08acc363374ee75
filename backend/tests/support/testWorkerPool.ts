import { SOURCE_WORKERS } from "../../../dev/sourceWorkers";
import { createWorkerPool } from "../../src/adapters/workerPool";
import { extractSearchTerms } from "../../src/reading/speech/questions/searchTerms";
import { readUtterance } from "../../src/reading/speech/readUtterance";
import { SPEECH_WORKER } from "../../src/services/assistant/readTranscript";

const SPEECH_METHODS = { readUtterance, extractSearchTerms };

/** Wraps `pool` so that speech is read in the test's process and nothing is warmed up: a worker takes seconds to start. */
export function createTestWorkerPool(pool) {
  return {
    ...pool,
    run: async (task, familyId, input) =>
      task.script === SPEECH_WORKER.script
        ? SPEECH_METHODS[task.method](input)
        : pool.run(task, familyId, input),
    warmUp: () => {},
  };
}

/** Returns a pool that outlives each test's server, so that a test file starts each worker once. */
export function setUpSharedWorkerPool() {
  const pool = createWorkerPool(SOURCE_WORKERS);
  afterAll(() => pool.close());
  return { ...pool, close: async () => {} };
}

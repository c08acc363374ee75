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

const THROTTLE_PAUSE_MS = 100;

/**
 * Wraps `work` so that runs never overlap. Calls made during a run share one further run, so each returned promise
 * belongs to a run that began after its call.
 */
export function coalesceRuns(work: () => Promise<void>): () => Promise<void> {
  const runInOrder = createSerialQueue();
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= runInOrder(() => {
      queuedRun = undefined;
      return work();
    });
    return queuedRun;
  };
}

/** Returns a function that runs the jobs given to it one at a time, in order. */
export function createSerialQueue(): <T>(job: () => Promise<T>) => Promise<T> {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}

/**
 * Like `coalesceRuns`, with a pause after each run, so that a burst of socket hints cannot use up the device's rate
 * limit. A call outside a burst runs at once. `work` must not reject.
 */
export function throttleRuns(work: () => Promise<unknown>): () => void {
  const runThenPause = coalesceRuns(async () => {
    await work();
    await new Promise((resolve) => setTimeout(resolve, THROTTLE_PAUSE_MS));
  });
  return () => void runThenPause();
}

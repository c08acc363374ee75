import type { AppContext } from "../context";

/** Background work. It finds what to do from the tables, so it is safe to repeat and survives a restart. */
export interface Job {
  name: string;
  intervalMs: number;
  run: (context: AppContext) => void | Promise<void>;
}

/** Runs each job now and then on its interval. Two runs of one job never overlap. */
export function startScheduler(context: AppContext, jobs: Job[]) {
  const activeRuns = new Map<Job, Promise<void>>();

  async function runAndLogFailure(job: Job): Promise<void> {
    try {
      await job.run(context);
    } catch (error) {
      context.logger.error({ job: job.name, stack: (error as Error).stack }, "Background job failed");
    }
  }

  function startRun(job: Job): Promise<void> {
    const run = activeRuns.get(job) ?? runAndLogFailure(job).finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
    return run;
  }

  const timers = jobs.map((job) => setInterval(() => void startRun(job), job.intervalMs));
  for (const job of jobs) void startRun(job);

  return {
    runAll: async (): Promise<void> => {
      await Promise.all(activeRuns.values());
      for (const job of jobs) await startRun(job);
    },
    stop: async (): Promise<void> => {
      timers.forEach(clearInterval);
      await Promise.all(activeRuns.values());
    },
  };
}

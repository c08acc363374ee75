import type { AppContext } from "../context";

const TICK_INTERVAL_MS = 1000;

/** Background work. It finds what to do from the tables, so it is safe to repeat and survives a restart. */
export interface Job {
  name: string;
  intervalMs: number;
  run: (context: AppContext) => void | Promise<void>;
}

/** Runs each job now and then on its interval. Two runs of one job never overlap. */
export function startScheduler(context: AppContext, jobs: Job[]) {
  const lastStartTimes = new Map<Job, number>();
  const activeRuns = new Map<Job, Promise<void>>();

  async function runAndLogFailure(job: Job): Promise<void> {
    try {
      await job.run(context);
    } catch (error) {
      context.logger.error({ job: job.name, err: error }, "Background job failed");
    }
  }

  function startRun(job: Job): Promise<void> {
    const run = activeRuns.get(job) ?? runAndLogFailure(job).finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
    return run;
  }

  // Timers stand still while the host is suspended, so intervals are measured on the system's wall clock.
  function startDueJobs(): void {
    for (const job of jobs) {
      if (context.database.isReadOnly) return;
      if (Math.abs(Date.now() - (lastStartTimes.get(job) ?? 0)) < job.intervalMs) continue;
      lastStartTimes.set(job, Date.now());
      void startRun(job);
    }
  }

  const timer = setInterval(startDueJobs, TICK_INTERVAL_MS);
  startDueJobs();

  return {
    runAll: async (): Promise<void> => {
      await Promise.all(activeRuns.values());
      for (const job of jobs) await startRun(job);
    },
    stop: async (): Promise<void> => {
      clearInterval(timer);
      await Promise.all(activeRuns.values());
    },
  };
}

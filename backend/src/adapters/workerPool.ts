import path from "node:path";
import { getHeapStatistics } from "node:v8";
import { pool as createProcessPool, type Pool } from "workerpool";
import { FairQueue } from "./fairQueue";

const DEFAULT_IDLE_TIMEOUT_MS = 120_000;
/** A lower limit on the server, from NODE_OPTIONS or a small host, also holds for its workers. */
const MAX_WORKER_HEAP_MB = Math.min(768, Math.floor(getHeapStatistics().heap_size_limit / 1024 ** 2));

/** Where the scripts of src/workers are: built JavaScript in production, TypeScript under a loader elsewhere. */
export interface WorkerScripts {
  directory: string;
  extension: string;
  execArgv: string[];
}

interface WorkerOptions {
  /** A file in src/workers, such as "feedWorker". That file calls `worker({ ... })` from workerpool. */
  script: string;
  /** Counted from when the task starts running. On timeout the process is killed. */
  timeoutMs: number;
  /** How long the process stays loaded without work. It is read from the task that starts the process. */
  idleTimeoutMs?: number;
}

export interface WorkerTask extends WorkerOptions {
  method: string;
}

type WorkerMethod = (input: never) => unknown;

interface WorkerPool {
  run<Method extends WorkerMethod>(
    task: WorkerTask,
    familyId: string,
    input: Parameters<Method>[0],
  ): Promise<Awaited<ReturnType<Method>>>;
  /**
   * Prepares for a task that is about to come. Starts the process in the background and calls its script's `warmUp`
   * method or, if the process is running, restarts its idle timeout.
   */
  warmUp(worker: WorkerOptions): void;
  close(): Promise<void>;
}

interface ScriptRunner {
  processPool: Pool;
  queue: FairQueue;
  idleTimeoutMs: number;
  idleTimer?: NodeJS.Timeout;
}

async function executeTask(processPool: Pool, task: WorkerTask, input: unknown): Promise<unknown> {
  try {
    return (await processPool.exec(task.method, [input]).timeout(task.timeoutMs)) as unknown;
  } catch (error) {
    // workerpool would hand the next task to the timed-out process, and kill both a moment later.
    if ((error as Error).name === "TimeoutError") await processPool.terminate(true);
    throw error;
  }
}

/**
 * Runs heavy work in one child process per script. Processes rather than threads, so that a crash in native
 * code costs one task and an idle worker returns all of its memory.
 */
export function createWorkerPool(scripts: WorkerScripts): WorkerPool {
  const runners = new Map<string, ScriptRunner>();

  function startRunner({ script, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS }: WorkerTask): ScriptRunner {
    const processPool = createProcessPool(path.join(scripts.directory, script + scripts.extension), {
      workerType: "process",
      maxWorkers: 1,
      forkOpts: {
        execArgv: [...scripts.execArgv, `--max-old-space-size=${MAX_WORKER_HEAP_MB}`],
        serialization: "advanced",
      },
    });
    const runner = { processPool, queue: new FairQueue(1), idleTimeoutMs };
    runners.set(script, runner);
    return runner;
  }

  async function stopRunner(script: string): Promise<void> {
    const runner = runners.get(script);
    runners.delete(script);
    clearTimeout(runner?.idleTimer);
    await runner?.processPool.terminate(true);
  }

  async function run<Method extends WorkerMethod>(
    task: WorkerTask,
    familyId: string,
    input: Parameters<Method>[0],
  ): Promise<Awaited<ReturnType<Method>>> {
    const runner = runners.get(task.script) ?? startRunner(task);
    const isCurrent = () => runners.get(task.script) === runner;
    clearTimeout(runner.idleTimer);
    try {
      const result = await runner.queue.run<unknown>(familyId, async () => {
        if (!isCurrent()) throw new Error(`Worker pool closed before ${task.script}.${task.method} started`);
        return executeTask(runner.processPool, task, input);
      });
      return result as Awaited<ReturnType<Method>>;
    } finally {
      if (isCurrent() && runner.queue.isIdle) {
        runner.idleTimer = setTimeout(() => void stopRunner(task.script), runner.idleTimeoutMs).unref();
      }
    }
  }

  function warmUp(worker: WorkerOptions): void {
    const runner = runners.get(worker.script);
    // If the process cannot start, the task that follows fails too and reports it.
    if (!runner) run<(input: null) => void>({ ...worker, method: "warmUp" }, "", null).catch(() => undefined);
    else if (runner.queue.isIdle) runner.idleTimer?.refresh();
  }

  return {
    run,
    warmUp,
    async close() {
      await Promise.all([...runners.keys()].map(stopRunner));
    },
  };
}

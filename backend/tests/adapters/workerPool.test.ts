import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { FairQueue } from "../../src/adapters/fairQueue";
import { createWorkerPool } from "../../src/adapters/workerPool";

let pool;
beforeEach(() => {
  pool = createWorkerPool({ directory: path.join(__dirname, "fixtures"), extension: ".js", execArgv: [] });
});
afterEach(() => pool.close());

const runMethod = (method, input, timeoutMs = 30_000) =>
  pool.run({ script: "sampleWorker", method, timeoutMs }, "family", input);

test("a crash costs only the task that caused it", async () => {
  const results = await Promise.allSettled([
    runMethod("crashProcess"),
    runMethod("countBytes", Buffer.alloc(3)),
  ]);
  expect(results).toMatchObject([{ status: "rejected" }, { value: 3 }]);
});

test("a task that times out does not block the next", async () => {
  const results = await Promise.allSettled([
    runMethod("neverFinish", null, 200),
    runMethod("countBytes", Buffer.alloc(3)),
  ]);
  expect(results).toMatchObject([{ reason: { name: "TimeoutError" } }, { value: 3 }]);
});

test("a worker exits after its idleTimeoutMs", async () => {
  const task = { script: "sampleWorker", method: "getProcessId", timeoutMs: 30_000, idleTimeoutMs: 1 };
  const firstProcessId = await pool.run(task, "family");
  await sleep(task.idleTimeoutMs);
  expect(await pool.run(task, "family")).not.toBe(firstProcessId);
});

test("a process is warmed up once, before its first task", async () => {
  const worker = { script: "sampleWorker", timeoutMs: 30_000 };
  pool.warmUp(worker);
  pool.warmUp(worker);
  expect(await runMethod("getWarmUpCount")).toBe(1);
});

test("a family with one job does not wait for another family's backlog", async () => {
  const queue = new FairQueue(1);
  const startOrder = [];
  await Promise.all(
    ["busy", "busy", "busy", "busy", "quiet"].map((key) => queue.run(key, async () => startOrder.push(key))),
  );
  expect(startOrder).toEqual(["busy", "busy", "quiet", "busy", "busy"]);
});

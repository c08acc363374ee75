import { performance } from "node:perf_hooks";
import { openDatabase } from "../../src/models/database";
import { writeInBatches } from "../../src/services/records/batchedWrites";

let database;
let nowMs;
beforeEach(() => {
  database = openDatabase(":memory:");
  nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => nowMs);
});
afterEach(() => {
  jest.restoreAllMocks();
  database.close();
});

/** Writes four items in two batches, and returns the order of the batches, the commits and other waiting work. */
async function recordSteps(batchDurationMs) {
  const steps = [];
  await writeInBatches(database, [1, 2, 3, 4], 2, (batch) => {
    if (steps.length === 0) setImmediate(() => steps.push("other work"));
    steps.push(batch);
    database.afterCommit("step", () => steps.push("commit"));
    nowMs += batchDurationMs;
  });
  return [...steps];
}

test("quick batches share one transaction", async () => {
  expect(await recordSteps(1)).toEqual([[1, 2], [3, 4], "commit"]);
});

test("other work runs between the transactions of slow batches", async () => {
  expect(await recordSteps(100)).toEqual([[1, 2], "commit", "other work", [3, 4], "commit"]);
});

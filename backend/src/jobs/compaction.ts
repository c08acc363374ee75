import { DAY_MS, HOUR_MS } from "@wrenhouse/domain";
import { compactIfRequestedBefore } from "../models/erasure";
import type { Job } from "./scheduler";

/** Compacting pauses the server while the file is rewritten, so one run serves a week of erasures. */
const COMPACTION_DELAY_MS = 7 * DAY_MS;

export const compactionJob: Job = {
  name: "compaction",
  intervalMs: HOUR_MS,
  run: ({ database, clock }) => compactIfRequestedBefore(database, clock.now() - COMPACTION_DELAY_MS),
};

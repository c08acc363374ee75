import { DAY_MS, HOUR_MS } from "@wrenhouse/domain";
import type { AppContext } from "../context";
import { hasCompactionRequestBefore, type compactDatabase } from "../models/compaction";
import type { Database } from "../models/database";
import { listErasedIds } from "../models/erasure";
import { purgeFamily } from "../services/account/deletion";
import type { Job } from "./scheduler";

/** Compacting pauses all writes, so one run serves three weeks of erasures. Nine of the promised 30 days remain for retries. */
export const COMPACTION_DELAY_MS = 21 * DAY_MS;

const COMPACTION_TASK = {
  script: "compactionWorker",
  method: "compactDatabase",
  timeoutMs: HOUR_MS,
  idleTimeoutMs: 0,
};

/** Covers a deletion that a storage fault interrupted, one that is running, and one that starts meanwhile. */
async function finishFamilyDeletions(database: Database): Promise<void> {
  const [familyId] = listErasedIds(database, "families");
  if (!familyId) return;
  await purgeFamily(database, familyId);
  await finishFamilyDeletions(database);
}

async function compactIfDue({ adapters, database, clock, logger }: AppContext): Promise<void> {
  // Compaction clears every request, so it must not start while a deleted family still has rows.
  await finishFamilyDeletions(database);
  if (!hasCompactionRequestBefore(database, clock.now() - COMPACTION_DELAY_MS)) return;

  logger.info("Compaction started; writes are paused");
  await database.stayReadOnlyDuring(() =>
    adapters.workerPool.run<typeof compactDatabase>(COMPACTION_TASK, "", database.connection.name),
  );
  logger.info("Compaction finished");
}

export const compactionJob: Job = { name: "compaction", intervalMs: HOUR_MS, run: compactIfDue };

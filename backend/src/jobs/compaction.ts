import { DAY_MS, HOUR_MS } from "@wrenhouse/domain";
import type { AppContext } from "../context";
import { hasCompactionRequestBefore, type compactDatabase } from "../models/compaction";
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

async function compactIfDue(context: AppContext): Promise<void> {
  const { adapters, database, clock, logger } = context;
  if (!hasCompactionRequestBefore(database, clock.now() - COMPACTION_DELAY_MS)) return;
  // Compaction clears every request, so a deletion that is running, or that a storage fault interrupted, ends first.
  const [unpurgedFamilyId] = listErasedIds(database, "families");
  if (unpurgedFamilyId) {
    await purgeFamily(database, unpurgedFamilyId);
    return compactIfDue(context);
  }

  logger.info("Compaction started; writes are paused");
  await database.stayReadOnlyDuring(() =>
    adapters.workerPool.run<typeof compactDatabase>(COMPACTION_TASK, "", database.connection.name),
  );
  logger.info("Compaction finished");
}

export const compactionJob: Job = { name: "compaction", intervalMs: HOUR_MS, run: compactIfDue };

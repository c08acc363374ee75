import { DAY_MS, TASK_HISTORY_DAYS, toInstant } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { listInstancesEndedBefore } from "../../models/taskHistory";
import { removeRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { choreRules } from "./choreRules";

/** Bounds how long one run blocks requests. A backlog is worked off over later runs. */
const MAX_DELETIONS_PER_RUN = 200;

/** Deletes old instances of daily and weekly tasks. Their point entries stay, and hold the title. */
export function pruneTaskInstances(context: AppContext): void {
  const { database, clock } = context;
  const cutoff = toInstant(clock.now() - TASK_HISTORY_DAYS * DAY_MS);
  database.transaction(() => {
    for (const task of listInstancesEndedBefore(database, cutoff, MAX_DELETIONS_PER_RUN)) {
      // With `nextInstanceId`, the delete would cascade to the outstanding instances and end the series.
      removeRecord(createFamilyScope(context, task.familyId), choreRules, { ...task, nextInstanceId: null });
    }
  });
}

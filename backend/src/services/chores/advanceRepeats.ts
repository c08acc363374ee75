import { getDayAt, isInstanceMissed, toInstant } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { listOutstandingRepeatingTasks, taskTable } from "../../models/tasks";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { choreRules, reconcileNextInstance } from "./choreRules";

/** Gives each overdue instance its successor, and marks it missed once the successor's day has begun. */
export function advanceRepeatingTasks(context: AppContext): void {
  const { database, clock } = context;
  database.transaction(() => {
    for (const { id, familyId } of listOutstandingRepeatingTasks(database, toInstant(clock.now()))) {
      // Read again, because reconciling an earlier instance may have changed this one.
      const task = taskTable.find(database, familyId, id);
      if (!task) continue;
      const scope = createFamilyScope(context, familyId);
      const { timeZone } = scope.family;
      if (isInstanceMissed(task, getDayAt(clock.now(), timeZone), timeZone)) {
        updateRecord(scope, choreRules, task, { status: "missed" });
      } else if (task.nextInstanceId === null) {
        reconcileNextInstance(scope, task);
      }
    }
  });
}

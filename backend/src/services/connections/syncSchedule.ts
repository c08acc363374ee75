import type { CalendarConnection } from "@wrenhouse/domain";
import type { AppContext, FamilyScope } from "../../context";
import { NotFoundError } from "../../errors";
import { listDueConnections, setNextSyncTime } from "../../models/connections";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { connectionRules } from "./connectionRules";
import { syncConnection } from "./syncConnection";

function scheduleSync(context: AppContext, connection: CalendarConnection): void {
  const { id: connectionId, familyId } = connection;
  context.adapters.calendarSyncQueue.schedule(connection, async (signal) => {
    try {
      await syncConnection({ ...createFamilyScope(context, familyId), connectionId, signal });
    } catch (error) {
      // A NotFoundError means that the connection or its family was deleted during the sync.
      if (signal.aborted || error instanceof NotFoundError) return;
      context.logger.error({ connectionId, err: error }, "Calendar sync failed");
    }
  });
}

/** Starts a sync once the open transaction has committed. If the server stops first, the periodic job resumes it. */
export function requestSync(scope: FamilyScope, connection: CalendarConnection): CalendarConnection {
  const { database, clock } = scope;
  setNextSyncTime(database, connection.id, clock.now());
  database.afterCommit(`sync ${connection.id}`, () => scheduleSync(scope, connection));
  return updateRecord(scope, connectionRules, connection, { state: "syncing", error: null });
}

export async function syncDueConnections(context: AppContext): Promise<void> {
  const { calendarSyncQueue } = context.adapters;
  for (const connection of listDueConnections(context.database, context.clock.now())) {
    if (!calendarSyncQueue.isScheduled(connection.id)) scheduleSync(context, connection);
  }
  await calendarSyncQueue.waitUntilIdle();
}

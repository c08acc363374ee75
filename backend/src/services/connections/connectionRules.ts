import { isDeepStrictEqual } from "node:util";
import { connectionCollection, isConnectionOwner, memberCollection } from "@wrenhouse/domain";
import type { CalendarConnection } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ForbiddenError } from "../../errors";
import { connectionTable } from "../../models/connections";
import { eventRules } from "../calendar/eventRules";
import type { CollectionRules } from "../records/collectionRules";
import { removeReferencingRecords } from "../records/recordStore";
import { requestGrantRevocation } from "./grantRevocations";

export function assertConnectionOwner({ member }: Caller, connection: CalendarConnection): void {
  if (!isConnectionOwner(member, connection)) {
    throw new ForbiddenError("Only the person who connected this calendar can change what it shares.");
  }
}

export const connectionRules: CollectionRules<typeof connectionCollection> = {
  collection: connectionCollection,
  table: connectionTable,
  references: [
    { field: "memberId", target: memberCollection, onDelete: "cascade" },
    { field: "memberIds", target: memberCollection },
  ],

  redact(member, connection) {
    if (isConnectionOwner(member, connection)) return connection;
    return {
      ...connection,
      calendars: connection.calendars.filter(({ id }) => connection.calendarIds.includes(id)),
    };
  },

  assertWriteAllowed(caller, { before, after }) {
    if (!before || !after) return;
    const isSharingChanged =
      before.detail !== after.detail || !isDeepStrictEqual(before.calendarIds, after.calendarIds);
    if (isSharingChanged) assertConnectionOwner(caller, before);
  },

  beforeDelete(scope, connection) {
    void scope.adapters.calendarSyncQueue.abort(connection.id);
    requestGrantRevocation(scope, connection);
    removeReferencingRecords(scope, eventRules, "connectionId", connection.id);
  },
};

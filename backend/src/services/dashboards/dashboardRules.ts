import { dashboardCollection } from "@wrenhouse/domain";
import { dashboardTable } from "../../models/dashboards";
import { assertWithinPlan } from "../plans/planLimits";
import type { CollectionRules } from "../records/collectionRules";

export const dashboardRules: CollectionRules<typeof dashboardCollection> = {
  collection: dashboardCollection,
  table: dashboardTable,

  assertWriteAllowed(caller, { before }) {
    if (before) return;
    assertWithinPlan(caller, "dashboards", dashboardTable.list(caller.database, caller.family.id).length + 1);
  },

  beforeDelete({ database, realtime }, { id }) {
    database.afterCommit(`disconnect ${id}`, () => realtime.disconnectDevice(id));
  },
};

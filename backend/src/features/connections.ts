import { MINUTE_MS } from "@wrenhouse/domain";
import { connectionEndpoints } from "../routes/connections";
import { connectionRules } from "../services/connections/connectionRules";
import { revokeDueGrants } from "../services/connections/grantRevocations";
import { syncDueConnections } from "../services/connections/syncSchedule";
import type { Feature } from "./feature";

export const connectionsFeature: Feature = {
  collections: [connectionRules],
  routes: connectionEndpoints,
  jobs: [
    { name: "calendar sync", intervalMs: MINUTE_MS, run: syncDueConnections },
    { name: "grant revocation", intervalMs: MINUTE_MS, run: revokeDueGrants },
  ],
  start: ({ adapters }) => Promise.resolve(() => adapters.calendarSyncQueue.abortAll()),
};

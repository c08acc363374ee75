import { MINUTE_MS } from "@wrenhouse/domain";
import { connectionEndpoints } from "../routes/connections";
import { connectionRules } from "../services/connections/connectionRules";
import { syncDueConnections } from "../services/connections/syncSchedule";
import type { Feature } from "./feature";

export const connectionsFeature: Feature = {
  collections: [connectionRules],
  routes: connectionEndpoints,
  jobs: [{ name: "calendar sync", intervalMs: MINUTE_MS, run: syncDueConnections }],
  start: ({ adapters }) => Promise.resolve(() => adapters.calendarSyncQueue.abortAll()),
};

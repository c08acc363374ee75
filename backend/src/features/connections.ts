import { calendarSyncJob } from "../jobs/calendarSync";
import { grantRevocationJob } from "../jobs/grantRevocation";
import { connectionEndpoints } from "../routes/connections";
import { connectionRules } from "../services/connections/connectionRules";
import type { Feature } from "./feature";

export const connectionsFeature: Feature = {
  collections: [connectionRules],
  routes: connectionEndpoints,
  jobs: [calendarSyncJob, grantRevocationJob],
  start: ({ adapters }) => Promise.resolve(() => adapters.calendarSyncQueue.abortAll()),
};

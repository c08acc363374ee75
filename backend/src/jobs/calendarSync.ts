import { MINUTE_MS } from "@wrenhouse/domain";
import { syncDueConnections } from "../services/connections/syncSchedule";
import type { Job } from "./scheduler";

export const calendarSyncJob: Job = {
  name: "calendarSync",
  intervalMs: MINUTE_MS,
  run: syncDueConnections,
};

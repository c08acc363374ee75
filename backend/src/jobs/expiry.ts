import { MINUTE_MS } from "@wrenhouse/domain";
import { deleteExpiredRows } from "../models/expiringRows";
import { removeExpiredDrafts } from "../services/drafts/decideDraft";
import type { Job } from "./scheduler";

export const expiryJob: Job = {
  name: "expiry",
  intervalMs: MINUTE_MS,
  run(context) {
    removeExpiredDrafts(context);
    deleteExpiredRows(context.database, context.clock.now());
  },
};

import { HOUR_MS } from "@wrenhouse/domain";
import { renewPurchases } from "../services/plans/subscriptions";
import type { Job } from "./scheduler";

export const purchaseRenewalJob: Job = {
  name: "purchaseRenewal",
  intervalMs: HOUR_MS,
  run: renewPurchases,
};

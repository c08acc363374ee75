import { purchaseRenewalJob } from "../jobs/purchaseRenewal";
import { definePullRoute } from "../routes/collectionRoutes";
import { purchaseEndpoints } from "../routes/purchases";
import { usageRules } from "../services/plans/planLimits";
import type { Feature } from "./feature";

export const plansFeature: Feature = {
  collections: [usageRules],
  routes: [definePullRoute(usageRules), ...purchaseEndpoints],
  jobs: [purchaseRenewalJob],
};

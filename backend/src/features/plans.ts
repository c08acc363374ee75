import { HOUR_MS } from "@wrenhouse/domain";
import { definePullRoute } from "../routes/collectionRoutes";
import { purchaseEndpoints } from "../routes/purchases";
import { usageRules } from "../services/plans/planLimits";
import { renewPurchases } from "../services/plans/subscriptions";
import type { Feature } from "./feature";

export const plansFeature: Feature = {
  collections: [usageRules],
  routes: [definePullRoute(usageRules), ...purchaseEndpoints],
  jobs: [{ name: "purchase renewal", intervalMs: HOUR_MS, run: renewPurchases }],
};

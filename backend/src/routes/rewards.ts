import { pointEntryRules } from "../services/chores/ledger";
import {
  decideRedemption,
  redemptionRules,
  requestRedemption,
  rewardRules,
} from "../services/chores/redemptions";
import { defineCollectionRoutes, defineCreateRoute, definePullRoute } from "./collectionRoutes";
import { defineCommand } from "./route";

export const rewardEndpoints = [
  ...defineCollectionRoutes(rewardRules),
  definePullRoute(pointEntryRules),
  defineCreateRoute(pointEntryRules),
  definePullRoute(redemptionRules),
  defineCreateRoute(redemptionRules, requestRedemption),
  defineCommand({
    method: "post",
    path: "/redemptions/:id/approve",
    access: "adult",
    rules: redemptionRules,
    execute: (caller, { id }) => decideRedemption(caller, id, "approved"),
  }),
  defineCommand({
    method: "post",
    path: "/redemptions/:id/decline",
    access: "adult",
    rules: redemptionRules,
    execute: (caller, { id }) => decideRedemption(caller, id, "declined"),
  }),
];

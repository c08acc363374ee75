import { taskRepeatsJob } from "../jobs/taskRepeats";
import { childModeEndpoints } from "../routes/childMode";
import { rewardEndpoints } from "../routes/rewards";
import { taskEndpoints } from "../routes/tasks";
import { choreRules } from "../services/chores/choreRules";
import { pointEntryRules } from "../services/chores/ledger";
import { redemptionRules, rewardRules } from "../services/chores/redemptions";
import type { Feature } from "./feature";

export const choresFeature: Feature = {
  collections: [choreRules, rewardRules, redemptionRules, pointEntryRules],
  routes: [...taskEndpoints, ...rewardEndpoints, ...childModeEndpoints],
  jobs: [taskRepeatsJob],
};

import { MINUTE_MS } from "@wrenhouse/domain";
import { childModeEndpoints } from "../routes/childMode";
import { rewardEndpoints } from "../routes/rewards";
import { taskEndpoints } from "../routes/tasks";
import { advanceRepeatingTasks } from "../services/chores/advanceRepeats";
import { choreRules } from "../services/chores/choreRules";
import { pointEntryRules } from "../services/chores/ledger";
import { redemptionRules, rewardRules } from "../services/chores/redemptions";
import type { Feature } from "./feature";

export const choresFeature: Feature = {
  collections: [choreRules, rewardRules, redemptionRules, pointEntryRules],
  routes: [...taskEndpoints, ...rewardEndpoints, ...childModeEndpoints],
  jobs: [{ name: "task repeats", intervalMs: MINUTE_MS, run: advanceRepeatingTasks }],
};

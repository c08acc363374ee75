import { MINUTE_MS } from "@wrenhouse/domain";
import { advanceRepeatingTasks } from "../services/chores/advanceRepeats";
import type { Job } from "./scheduler";

export const taskRepeatsJob: Job = {
  name: "taskRepeats",
  intervalMs: MINUTE_MS,
  run: advanceRepeatingTasks,
};

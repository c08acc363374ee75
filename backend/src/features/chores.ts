import { taskEndpoints } from "../routes/tasks";
import { choreRules } from "../services/chores/choreRules";
import type { Feature } from "./feature";

export const choresFeature: Feature = { collections: [choreRules], routes: taskEndpoints };

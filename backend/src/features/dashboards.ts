import { dashboardEndpoints } from "../routes/dashboards";
import { dashboardRules } from "../services/dashboards/dashboardRules";
import type { Feature } from "./feature";

export const dashboardsFeature: Feature = { collections: [dashboardRules], routes: dashboardEndpoints };

import type { Feature } from "./feature";

export const dashboardsFeature: Feature = {};

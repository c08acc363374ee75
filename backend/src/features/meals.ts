import type { Feature } from "./feature";

export const mealsFeature: Feature = {};

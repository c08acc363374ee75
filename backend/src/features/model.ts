import type { Feature } from "./feature";

export const modelFeature: Feature = {};

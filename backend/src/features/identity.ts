import type { Feature } from "./feature";

export const identityFeature: Feature = {};

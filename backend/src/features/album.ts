import type { Feature } from "./feature";

export const albumFeature: Feature = {};

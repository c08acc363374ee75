import type { Collection } from "../records";

export const dashboardCollections: Collection[] = [];

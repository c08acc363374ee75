import type { Collection } from "../records";

export const connectionCollections: Collection[] = [];

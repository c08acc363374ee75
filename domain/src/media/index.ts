import type { Collection } from "../records";

export const mediaCollections: Collection[] = [];

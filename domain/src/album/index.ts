import type { Collection } from "../records";

export const albumCollections: Collection[] = [];

import type { Collection } from "../records";

export const inboxCollections: Collection[] = [];

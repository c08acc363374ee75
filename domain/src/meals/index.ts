import type { Collection } from "../records";

export const mealCollections: Collection[] = [];

import type { Collection } from "../records";
import { photoCollection } from "./photo";

export * from "./artwork";
export * from "./months";
export * from "./photo";

export const albumCollections: Collection[] = [photoCollection];

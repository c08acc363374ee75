import type { Collection } from "../records";
import { captureCollection } from "./capture";

export * from "./capture";
export * from "./draftMembers";
export * from "./images";

export const mediaCollections: Collection[] = [captureCollection];

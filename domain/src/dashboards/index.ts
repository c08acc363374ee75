import type { Collection } from "../records";
import { dashboardCollection } from "./dashboard";

export * from "./dashboard";
export * from "./view";

export const dashboardCollections: Collection[] = [dashboardCollection];

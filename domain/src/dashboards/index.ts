import type { Collection } from "../records";
import { dashboardCollection } from "./dashboard";

export * from "./dashboard";

export const dashboardCollections: Collection[] = [dashboardCollection];

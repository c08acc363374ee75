import type { AppContext } from "../context";
import type { Job } from "../jobs/scheduler";
import type { Route } from "../routes/route";
import type { CollectionRules } from "../services/records/collectionRules";

/** What one area of the product adds to the server. */
export interface Feature {
  collections?: CollectionRules[];
  routes?: Route[];
  jobs?: Job[];
  /** Runs before any feature starts. */
  prepare?: (context: AppContext) => void;
  /** Starts a listener or other long-lived work before HTTP opens. Returns the function that stops it. */
  start?: (context: AppContext) => Promise<() => Promise<void>>;
}

import type { Adapters } from "@wrenhouse/backend/src/adapters";
import type { Settings } from "@wrenhouse/backend/src/config/settings";

/** What the dev entry hands to the server in place of an outside service. */
export interface StandIn {
  settings?: Record<string, string>;
  createAdapters?: (settings: Settings) => Partial<Adapters>;
}

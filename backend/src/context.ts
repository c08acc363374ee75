import type { Clock, Family, Member } from "@wrenhouse/domain";
import type { Logger } from "pino";
import type { Adapters } from "./adapters";
import type { Realtime } from "./adapters/realtime";
import type { Settings } from "./config/settings";
import type { Database } from "./models/database";
import type { Session } from "./models/sessions";
import type { CollectionRules } from "./services/records/collectionRules";

/** Everything that a service can use. Entry points hand in the first five. */
export interface AppContext {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  database: Database;
  adapters: Adapters;
  realtime: Realtime;
  collections: readonly CollectionRules[];
}

/** Work done for a family with no member behind it, such as a background job. */
export interface FamilyScope extends AppContext {
  family: Family;
}

export interface KeyedRequest {
  /** Set if the request carries an Idempotency-Key. */
  idempotencyKeyHash?: string;
}

/** Work done by or for a member, under that member's access rules. */
export interface Caller extends FamilyScope, KeyedRequest {
  member: Member;
  /** When the member made the edit, in epoch milliseconds; never later than the server's clock. */
  editedAtMs: number;
}

/** A signed-in user, who may not have a family yet. */
export interface AccountScope extends AppContext, KeyedRequest {
  session: Session;
}

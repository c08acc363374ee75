import { z } from "zod";
import { typedCodeSchema } from "../family";
import { createRequiredLineSchema, defineCollection, idSchema, type RecordOf } from "../records";
import { MINUTE_MS } from "../time";

export const PAIRING_LIFETIME_MINUTES = 10;
/** The error code of the 401 for a device token whose code nobody has entered yet. */
export const PAIRING_PENDING_CODE = "pairing_pending";
/** `lastSeenAt` is rewritten at most this often, because each write syncs to every adult's phone. */
export const LAST_SEEN_INTERVAL_MS = 5 * MINUTE_MS;

const dashboardFieldsSchema = z.object({
  name: createRequiredLineSchema("Enter a name for this screen", 40).default("Wall screen"),
});

/** A paired wall screen. `createdAt` is the time of pairing, and deleting the record revokes its token. */
export const dashboardCollection = defineCollection({
  name: "dashboards",
  entity: "dashboard",
  isAdultsOnly: true,
  fieldsSchema: dashboardFieldsSchema,
  getInitialState: (): { lastSeenAt: string | null } => ({ lastSeenAt: null }),
});
export type Dashboard = RecordOf<typeof dashboardCollection>;

/** A screen that is on has a `lastSeenAt` of up to one interval and one poll ago. */
export function isRecentlySeen({ lastSeenAt }: Dashboard, nowMs: number): boolean {
  return lastSeenAt !== null && nowMs - Date.parse(lastSeenAt) < LAST_SEEN_INTERVAL_MS + MINUTE_MS;
}

/** With an `id`, a request whose response was lost can be repeated although its code is used up. */
export const pairingRequestSchema = dashboardFieldsSchema.extend({
  id: idSchema.optional(),
  code: typedCodeSchema,
});
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

/** The screen shows `code`. `token` starts to work once an adult has entered that code. */
export interface Pairing {
  code: string;
  token: string;
}

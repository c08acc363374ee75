import { z } from "zod";
import { createRequiredLineSchema, defineCollection, memberIdsSchema } from "../records";
import type { FieldsOf, RecordOf } from "../records";
import type { CalendarProvider } from "./signIn";

const MAX_CALENDARS_PER_CONNECTION = 25;
const MAX_CONNECTION_NAME_LENGTH = 60;
const MAX_CALENDAR_ID_LENGTH = 64;

/** A calendar within a connected account. Its id is a hash, so it reveals no address. */
export interface AccountCalendar {
  id: string;
  name: string;
}

interface ConnectionState {
  /** The adult who connected it. */
  memberId: string;
  provider: CalendarProvider;
  state: "active" | "syncing" | "error" | "revoked";
  /** Why the latest sync failed, in words for the user. */
  error: string | null;
  /** When the latest successful sync ended. */
  lastSyncAt: string | null;
  calendars: AccountCalendar[];
  eventCount: number;
  /** The number of events that the latest successful sync could not read. */
  skippedCount: number;
}

export const connectionFieldsSchema = z.object({
  displayName: createRequiredLineSchema("Enter a name", MAX_CONNECTION_NAME_LENGTH),
  memberIds: memberIdsSchema,
  detail: z.enum(["full", "busy"]).default("full"),
  calendarIds: z
    .array(z.string().max(MAX_CALENDAR_ID_LENGTH))
    .max(MAX_CALENDARS_PER_CONNECTION, `Choose up to ${MAX_CALENDARS_PER_CONNECTION} calendars`)
    .default([]),
});

export const connectionCollection = defineCollection({
  name: "connections",
  entity: "connection",
  isAdultsOnly: true,
  fieldsSchema: connectionFieldsSchema,
  getInitialState: ({ memberId }): ConnectionState => ({
    memberId,
    provider: "ics_feed",
    state: "syncing",
    error: null,
    lastSyncAt: null,
    calendars: [],
    eventCount: 0,
    skippedCount: 0,
  }),
});
export type CalendarConnection = RecordOf<typeof connectionCollection>;
export type ConnectionFields = FieldsOf<typeof connectionCollection>;

/** Only the owner decides how much the family sees: which calendars, in what detail, and from which account. */
export function isConnectionOwner(member: { id: string }, connection: CalendarConnection): boolean {
  return member.id === connection.memberId;
}

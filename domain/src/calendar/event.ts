import { z } from "zod";
import {
  createOptionalLineSchema,
  dayOrInstantSchema,
  defineCollection,
  longTextSchema,
  memberIdsSchema,
  titleSchema,
  type RecordOf,
  type RecordSource,
} from "../records";
import { addDays, isDay, MINUTE_MS, toInstant } from "../time";

export const DEFAULT_EVENT_MINUTES = 60;
const MAX_REMINDER_MINUTES = 4 * 7 * 24 * 60;

export function getDefaultEnd(start: string): string {
  return isDay(start) ? addDays(start, 1) : toInstant(Date.parse(start) + DEFAULT_EVENT_MINUTES * MINUTE_MS);
}

const eventFieldsSchema = z
  .object({
    title: titleSchema,
    start: dayOrInstantSchema,
    end: dayOrInstantSchema.nullish(),
    allDay: z.boolean().optional(),
    location: createOptionalLineSchema(),
    memberIds: memberIdsSchema,
    reminderMinutes: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable().default(null),
    notes: longTextSchema.default(""),
    rrule: createOptionalLineSchema(),
  })
  .transform((event) => ({
    ...event,
    end: event.end ?? getDefaultEnd(event.start),
    allDay: event.allDay ?? isDay(event.start),
  }))
  .superRefine(({ start, end, allDay }, context) => {
    if (isDay(start) !== allDay || isDay(end) !== allDay) {
      const message = allDay ? "An all-day event takes dates without times" : "Choose a start and end time";
      context.addIssue({ code: "custom", path: ["start"], message });
    } else if (end <= start) {
      context.addIssue({ code: "custom", path: ["end"], message: "The end must be after the start" });
    }
  });

interface EventState {
  source: RecordSource;
  connectionId: string | null;
  externalId: string | null;
  /** The connected calendar's name, kept on the event because children cannot read connections. */
  sourceName: string | null;
  createdBy: string | null;
}

export const eventCollection = defineCollection({
  name: "events",
  entity: "event",
  draftKind: "event",
  fieldsSchema: eventFieldsSchema,
  fieldGroups: [["start", "end", "allDay"]],
  getInitialState: ({ source, memberId }): EventState => ({
    source,
    connectionId: null,
    externalId: null,
    sourceName: null,
    createdBy: memberId,
  }),
});
export type CalendarEvent = RecordOf<typeof eventCollection>;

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
import { findNextRecurrenceDay, formatRrule, parseRrule } from "../recurrence";
import { addDays, DAY_MS, getDayOf, isDay, MINUTE_MS, toInstant, type Day } from "../time";

const DEFAULT_EVENT_MINUTES = 60;
const MAX_REMINDER_MINUTES = 4 * 7 * 24 * 60;
/** Bounds how many occurrences of one series can overlap a day. */
const MAX_REPEATING_EVENT_DAYS = 100;

export function getDefaultEnd(start: string): string {
  return isDay(start) ? addDays(start, 1) : toInstant(Date.parse(start) + DEFAULT_EVENT_MINUTES * MINUTE_MS);
}

const rruleSchema = createOptionalLineSchema().transform((rrule, context) => {
  const rule = parseRrule(rrule);
  if (rrule !== null && !rule) {
    context.addIssue("Use a daily, weekly, monthly or yearly rule, such as FREQ=WEEKLY;BYDAY=TU");
  }
  return rule && formatRrule(rule);
});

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
    rrule: rruleSchema,
  })
  .transform((event) => ({
    ...event,
    end: event.end ?? getDefaultEnd(event.start),
    allDay: event.allDay ?? isDay(event.start),
  }))
  .superRefine(({ start, end, allDay, rrule }, context) => {
    if (isDay(start) !== allDay || isDay(end) !== allDay) {
      const message = allDay ? "An all-day event takes dates without times" : "Choose a start and end time";
      context.addIssue({ code: "custom", path: ["start"], message });
    } else if (end <= start) {
      context.addIssue({ code: "custom", path: ["end"], message: "The end must be after the start" });
    } else if (rrule !== null && Date.parse(end) - Date.parse(start) > MAX_REPEATING_EVENT_DAYS * DAY_MS) {
      const message = `An event that repeats can last up to ${MAX_REPEATING_EVENT_DAYS} days each time`;
      context.addIssue({ code: "custom", path: ["end"], message });
    }
  });
export type EventFields = z.output<typeof eventFieldsSchema>;

function hasOccurrence({ start, rrule }: EventFields, timeZone: string): boolean {
  const rule = parseRrule(rrule);
  if (!rule) return true;
  const firstDay = getDayOf(start, timeZone);
  return findNextRecurrenceDay(rule, firstDay, addDays(firstDay, -1)) !== null;
}

/** Adds the one check that depends on the family's zone. */
export function createZonedEventSchema(timeZone: string): z.ZodType<EventFields> {
  return eventFieldsSchema.refine((fields) => hasOccurrence(fields, timeZone), {
    path: ["rrule"],
    error: "The repeat stops before the first event. Choose a later date",
  });
}

interface EventState {
  source: RecordSource;
  connectionId: string | null;
  /** The calendar, within the connection's account, that the event was read from. */
  calendarId: string | null;
  externalId: string | null;
  /** The connected calendar's name, kept on the event because children cannot read connections. */
  sourceName: string | null;
  createdBy: string | null;
  /** The series that this record overrides one occurrence of or, if it has an rrule, continues. */
  seriesId: string | null;
  /** The day on which the series had the occurrence that this record overrides or continues from. */
  originalDay: Day | null;
  /** Marks an override that removes its occurrence. */
  isCancelled: boolean;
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
    calendarId: null,
    externalId: null,
    sourceName: null,
    createdBy: memberId,
    seriesId: null,
    originalDay: null,
    isCancelled: false,
  }),
});
export type CalendarEvent = RecordOf<typeof eventCollection>;

import {
  addDays,
  formatDay,
  formatRrule,
  getDayOf,
  getDefaultEnd,
  getWeekday,
  isDay,
} from "@wrenhouse/domain";
import type { Day, DraftPayload, DraftWarning } from "@wrenhouse/domain";
import type { ReadingContext } from "../text";
import { findNextWeekday } from "./calendarDays";
import { resolveWhen } from "./resolveWhen";
import type { DayPeriod, When } from "./when";

interface ScheduledItem {
  title: string;
  when: When;
}

const REMINDER_HOURS: Record<DayPeriod, number> = { morning: 8, afternoon: 15, evening: 18, night: 20 };

function buildRrule({ repeat, lastDay, durationDays }: When, firstDay: Day): string | null {
  const until = lastDay ?? (durationDays ? addDays(firstDay, durationDays - 1) : null);
  return repeat ? formatRrule({ ...repeat, until }) : null;
}

function getRepeatFields({ repeat }: When): DraftPayload {
  return {
    repeat: repeat?.frequency ?? "none",
    weekdays: repeat?.frequency === "weekly" ? repeat.weekdays : [],
  };
}

/** With no day or time in `when` the payload has no start, so its draft is shown as "Couldn't read this". */
export function buildEventPayload(
  {
    when,
    ...fields
  }: ScheduledItem & {
    location?: string | null;
    memberIds?: string[];
    notes?: string;
    reminderMinutes?: number;
  },
  context: ReadingContext,
): DraftPayload {
  const schedule = resolveWhen(when, context);
  if (!schedule) return fields;
  const { start, end } = schedule;
  return {
    ...fields,
    start,
    end: end ?? getDefaultEnd(start),
    allDay: isDay(start),
    rrule: buildRrule(when, getDayOf(start, context.timeZone)),
  };
}

/** A task for a range of days ("this week") is due on the last of them. */
export function buildTaskPayload(
  { when, ...fields }: ScheduledItem & { assigneeId?: string | null; points?: number },
  context: ReadingContext,
): DraftPayload {
  const dueWhen = when.lastDay && !when.repeat ? { ...when, day: when.lastDay } : when;
  return { ...fields, dueAt: resolveWhen(dueWhen, context)?.start ?? null, ...getRepeatFields(when) };
}

/** "Thursday night" gets that period's usual hour, unless the hour has already passed. */
export function buildReminderPayload(
  { when, ...fields }: ScheduledItem & { memberIds?: string[] },
  context: ReadingContext,
): DraftPayload {
  const periodTime = when.dayPeriod && { hour: REMINDER_HOURS[when.dayPeriod], minute: 0, isExact: true };
  const timed = resolveWhen({ ...when, time: when.time ?? periodTime }, context);
  const schedule =
    timed && Date.parse(timed.start) > context.referenceMs ? timed : resolveWhen(when, context);
  return { ...fields, remindAt: schedule?.start ?? null, ...getRepeatFields(when) };
}

/** Returns a warning on `field` if the stated weekday is not the weekday of the stated date. */
export function listDateWarnings(
  { day, weekday }: When,
  field: string,
  { locale }: ReadingContext,
): DraftWarning[] {
  if (!day || !weekday || getWeekday(day) === weekday) return [];
  const statedName = formatDay(findNextWeekday(day, weekday), locale, "weekday");
  const [date, actualName] = [formatDay(day, locale, "monthAndDay"), formatDay(day, locale, "weekday")];
  return [{ field, message: `It says ${statedName}, but ${date} is a ${actualName}` }];
}

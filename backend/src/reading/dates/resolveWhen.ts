import {
  addDays,
  combineDayAndTime,
  listRecurrenceDays,
  MINUTE_MS,
  toInstant,
  type Day,
} from "@wrenhouse/domain";
import { getReferenceDay, type ReadingContext } from "../text";

import type { ClockTime, When } from "./when";

/** Days or instants as the API takes them. An all-day `end` is exclusive; null means that none was stated. */
interface Schedule {
  start: string;
  end: string | null;
}

const HALF_DAY_MINUTES = 12 * 60;
export const DAY_MINUTES = 24 * 60;
const LAST_AFTERNOON_HOUR = 6;
/** Long enough to hold two occurrences of a monthly repeat. */
const REPEAT_SEARCH_DAYS = 70;

function toMinutes({ hour, minute }: ClockTime): number {
  return hour * 60 + minute;
}

/** Returns the minutes after midnight that `time` may mean, likeliest first. */
function listStartMinutes(time: ClockTime, { endTime, dayPeriod }: When): [number, ...number[]] {
  if (time.isExact) return [toMinutes(time)];
  const morning = toMinutes(time) % HALF_DAY_MINUTES;
  const afternoon = morning + HALF_DAY_MINUTES;
  if (endTime?.isExact) {
    const end = toMinutes(endTime);
    return [morning < end && end <= afternoon ? morning : afternoon];
  }
  if (dayPeriod) return [dayPeriod === "morning" ? morning : afternoon];
  return time.hour % 12 <= LAST_AFTERNOON_HOUR ? [afternoon] : [morning, afternoon];
}

/** Returns the first reading of `endTime` after `startMinutes`; it passes 24 hours for an end after midnight. */
function getEndMinutes(endTime: ClockTime, startMinutes: number): number {
  const cycle = endTime.isExact ? DAY_MINUTES : HALF_DAY_MINUTES;
  return startMinutes + ((toMinutes(endTime) - startMinutes + 2 * DAY_MINUTES) % cycle || cycle);
}

function getInstantAt(day: Day, minutes: number, timeZone: string): string {
  const wallTime = toInstant(minutes * MINUTE_MS).slice("YYYY-MM-DDT".length, "YYYY-MM-DDTHH:mm".length);
  return combineDayAndTime(addDays(day, Math.floor(minutes / DAY_MINUTES)), wallTime, timeZone);
}

/** Returns the days that `when` may start on, earliest first. Later ones apply once the time has passed. */
function listStartDays({ day, daySource, lastDay, repeat }: When, today: Day): Day[] {
  const from = day ?? today;
  if (repeat && repeat.weekdays.length > 0) {
    return listRecurrenceDays({ ...repeat, interval: 1 }, from, {
      from,
      to: addDays(from, REPEAT_SEARCH_DAYS),
    });
  }
  if (!day) return [today, addDays(today, 1)];
  return daySource === "weekday" && !lastDay ? [day, addDays(day, 7)] : [day];
}

function resolveEnd(when: When, day: Day, startMinutes: number, timeZone: string): string | null {
  const { endTime, durationMinutes, lastDay, repeat, daySource } = when;
  if (lastDay && lastDay > day && !repeat && daySource !== "period") {
    return getInstantAt(lastDay, endTime ? listStartMinutes(endTime, {})[0] : startMinutes, timeZone);
  }
  if (endTime) return getInstantAt(day, getEndMinutes(endTime, startMinutes), timeZone);
  if (!durationMinutes) return null;
  return toInstant(Date.parse(getInstantAt(day, startMinutes, timeZone)) + durationMinutes * MINUTE_MS);
}

/**
 * Applies the defaults: a bare hour from 1 to 6 is afternoon, no time means all day, and a time or weekday alone is
 * its next occurrence. Returns null if `when` states no day, time or repeat.
 */
export function resolveWhen(when: When, context: ReadingContext): Schedule | null {
  const { time, lastDay, repeat, timeZone = context.timeZone } = when;
  if (!when.day && !time && !repeat) return null;
  const today = getReferenceDay(context);
  const days = listStartDays(when, today);
  if (!time) {
    const start = days[0] ?? today;
    const end = lastDay ? addDays(lastDay, 1) : when.durationDays && addDays(start, when.durationDays);
    return { start, end: end && !repeat ? end : null };
  }

  // A repeat keeps its likeliest hour: "every day at 7" does not become 7 pm because it is said at 9 am.
  const startMinutes = listStartMinutes(time, when).slice(
    0,
    repeat || when.daySource === "weekday" ? 1 : undefined,
  );
  const candidates = days.flatMap((day) =>
    startMinutes.map((minutes) => ({ day, minutes, start: getInstantAt(day, minutes, timeZone) })),
  );
  const chosen = candidates.find(({ start }) => Date.parse(start) > context.referenceMs) ?? candidates[0];
  return chosen ? { start: chosen.start, end: resolveEnd(when, chosen.day, chosen.minutes, timeZone) } : null;
}

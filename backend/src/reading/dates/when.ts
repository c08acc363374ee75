import { getWallClock, isDay, type Day, type RecurrenceRule } from "@wrenhouse/domain";
import { impliesEvening } from "../vocabulary";

/** In writing, a date with no year that is further ahead than this is the one just past. */
export const MAX_DAYS_AHEAD = 305;

export interface ClockTime {
  hour: number;
  minute: number;
  /** False for "at 3" or "7:30", where `hour` may mean morning or afternoon. */
  isExact: boolean;
}

export type DayPeriod = "morning" | "afternoon" | "evening" | "night";

/** What a text states about when something happens. A field is absent if the text does not state it. */
export interface When {
  day?: Day;
  /** How `day` was stated: "March 13", "the 13th", "Saturday", "tomorrow" or "next week". */
  daySource?: "date" | "dayOfMonth" | "weekday" | "relative" | "period";
  /** The inclusive end of a range of days, or of a repeat. */
  lastDay?: Day;
  hasYear?: boolean;
  /** Whether a weekday came with "this" or "next". */
  hasWeek?: boolean;
  /** The stated ISO weekday, which may disagree with a stated date. */
  weekday?: number;
  time?: ClockTime;
  endTime?: ClockTime;
  dayPeriod?: DayPeriod;
  durationMinutes?: number;
  /** The length of "for 3 days", or of a repeat that runs "for 6 weeks". */
  durationDays?: number;
  /** The IANA zone of a time such as "3 pm ET". */
  timeZone?: string;
  repeat?: RecurrenceRule;
}

/** True for "March 13" and "the 13th", and false for "Saturday" and "tomorrow". */
export function isCalendarDay({ daySource }: When): boolean {
  return daySource === "date" || daySource === "dayOfMonth";
}

/** The inverse of `resolveWhen` for a start. */
export function toWhen(dayOrInstant: string, timeZone: string): When & { day: Day } {
  const { day, time } = getWallClock(dayOrInstant, timeZone);
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return isDay(dayOrInstant) ? { day } : { day, time: { hour, minute, isExact: true } };
}

/** Puts an hour with no am or pm in the evening if `title` calls for it: "dinner at 7". */
export function applyImpliedPeriod(when: When, title: string): When {
  return when.time && !when.dayPeriod && impliesEvening(title, when.time.hour)
    ? { ...when, dayPeriod: "evening" }
    : when;
}

function rankDaySource({ daySource }: When): number {
  return ["period", "weekday", "relative", "dayOfMonth", "date"].indexOf(daySource ?? "");
}

/** Combines separate phrases about one thing. The more specific day or repeat wins, and else the earlier value. */
export function mergeWhens(whens: readonly When[]): When {
  return whens.reduce<When>((merged, when) => {
    const combined = { ...when, ...merged };
    if (when.repeat?.weekdays.length && merged.repeat?.weekdays.length === 0) {
      combined.repeat = { ...when.repeat, interval: merged.repeat.interval };
    }
    if (!merged.day || !when.day) return combined;
    const { day, daySource, lastDay } = rankDaySource(when) > rankDaySource(merged) ? when : merged;
    return { ...combined, day, daySource, lastDay };
  }, {});
}

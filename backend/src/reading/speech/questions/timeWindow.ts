import {
  addDays,
  combineDayAndTime,
  getDayStart,
  getDefaultEnd,
  type Day,
  type TimeSpan,
} from "@wrenhouse/domain";
import { resolveWhen, type DayPeriod } from "../../dates";
import type { ReadingContext } from "../../text";
import type { RecordReference } from "../intents";

/** Afternoon and evening overlap, since people count 5:30 as either. */
const PERIOD_TIMES: Record<DayPeriod, [start: string, end: string]> = {
  morning: ["00:00", "12:00"],
  afternoon: ["12:00", "18:00"],
  evening: ["17:00", "24:00"],
  night: ["17:00", "24:00"],
};

/** Returns the part of `day` that `reference` is about, or undefined for whole days. */
export function getTimeWindow(
  { when, timeBound }: RecordReference,
  day: Day,
  context: ReadingContext,
): TimeSpan | undefined {
  const { timeZone } = context;
  if (when.lastDay) return undefined;
  const schedule = when.time && resolveWhen({ ...when, day, daySource: "date" }, context);
  if (schedule) {
    if (timeBound === "before") return { start: getDayStart(day, timeZone), end: schedule.start };
    const end =
      timeBound === "after"
        ? getDayStart(addDays(day, 1), timeZone)
        : (schedule.end ?? getDefaultEnd(schedule.start));
    return { start: schedule.start, end };
  }
  if (!when.dayPeriod) return undefined;
  const [start, end] = PERIOD_TIMES[when.dayPeriod];
  return { start: combineDayAndTime(day, start, timeZone), end: combineDayAndTime(day, end, timeZone) };
}

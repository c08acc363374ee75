import { formatCount } from "@wrenhouse/domain";
import type { Option } from "../../../controls/SegmentedControl";

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const WEEK_MINUTES = 7 * DAY_MINUTES;

const TIMED_OFFSETS = [0, 10, 30, HOUR_MINUTES, DAY_MINUTES];
const ALL_DAY_OFFSETS = [0, DAY_MINUTES, WEEK_MINUTES];

export function describeReminderOffset(minutes: number, allDay: boolean): string {
  if (minutes === 0) return allDay ? "On the day" : "At the start";
  if (minutes % WEEK_MINUTES === 0) return `${formatCount(minutes / WEEK_MINUTES, "week")} before`;
  if (minutes % DAY_MINUTES === 0) return `${formatCount(minutes / DAY_MINUTES, "day")} before`;
  if (minutes % HOUR_MINUTES === 0) return `${formatCount(minutes / HOUR_MINUTES, "hour")} before`;
  return `${minutes} min before`;
}

/** Includes `currentMinutes`, which a draft may have set to any value. */
export function listReminderOptions(currentMinutes: number | null, allDay: boolean): Option<number | null>[] {
  const offsets = new Set([...(allDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS), currentMinutes ?? 0]);
  return [
    { value: null, label: "None" },
    ...[...offsets]
      .sort((left, right) => left - right)
      .map((value) => ({ value, label: describeReminderOffset(value, allDay) })),
  ];
}

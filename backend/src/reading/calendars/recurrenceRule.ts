import { DAY_MS } from "@wrenhouse/domain";
import ICAL from "ical.js";
import { getDateWallMs, getEpochMs, parseIcsTime, type IcsTime } from "./wallClock";

const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const ZERO_BASED_PARTS = ["BYHOUR", "BYMINUTE", "BYSECOND"];

export type Frequency = "YEARLY" | "MONTHLY" | "WEEKLY" | "DAILY" | "HOURLY" | "MINUTELY" | "SECONDLY";

/** An RRULE. Weekdays count from 0 for Sunday, and a negative position counts from the end. */
export interface RecurrenceRule {
  frequency: Frequency;
  interval: number;
  count: number;
  untilEpochMs: number;
  weekStart: number;
  months?: number[];
  weekNumbers?: number[];
  yearDays?: number[];
  monthDays?: number[];
  /** Position 0 means every such weekday. */
  weekdays?: { weekday: number; position: number }[];
  hours?: number[];
  minutes?: number[];
  seconds?: number[];
  setPositions?: number[];
}

/** An UNTIL that is a date includes that whole day, also in a timed series. */
function getUntilEpochMs(untilText: string, start: IcsTime): number {
  const until = parseIcsTime(untilText, start.zone);
  if (!until) return Infinity;
  if (until.isDate || start.isDate) return start.zone.toEpochMs(getDateWallMs(until) + DAY_MS) - 1;
  return getEpochMs(until);
}

/** A rule that names no day repeats on the weekday, day of the month or date of `start`. */
function getImpliedDayParts(rule: RecurrenceRule, start: IcsTime): Partial<RecurrenceRule> {
  if (rule.yearDays ?? rule.monthDays ?? rule.weekdays) return {};
  const date = new Date(start.wallMs);
  if (rule.frequency === "WEEKLY" || rule.weekNumbers) {
    return { weekdays: [{ weekday: date.getUTCDay(), position: 0 }] };
  }
  const monthDays = [date.getUTCDate()];
  if (rule.frequency === "YEARLY") return { monthDays, months: rule.months ?? [date.getUTCMonth() + 1] };
  return rule.frequency === "MONTHLY" ? { monthDays } : {};
}

function parseRuleParts(parts: string[]): ICAL.Recur | undefined {
  try {
    return ICAL.Recur.fromString(parts.join(";"));
  } catch {
    return undefined;
  }
}

/** Drops the values that publishers write for "none": an empty one, and 0 in a part that counts from 1. */
function removeEmptyValues(part: string): string | undefined {
  const [name = "", valueList = ""] = part.split("=");
  const values = valueList
    .split(",")
    .filter((value) => value !== "" && (value !== "0" || ZERO_BASED_PARTS.includes(name)));
  return values.length > 0 ? `${name}=${values.join(",")}` : undefined;
}

/** Ignores letter case, whitespace and empty values. Returns undefined if `text` is not a valid rule. */
export function parseRecurrenceRule(text: string, start: IcsTime): RecurrenceRule | undefined {
  const parts = text
    .toUpperCase()
    .replace(/^RRULE:|[\s\\]/g, "")
    .split(";")
    .flatMap((part) => removeEmptyValues(part) ?? []);
  const untilPart = parts.find((part) => part.startsWith("UNTIL="));
  const recur = parseRuleParts(parts.filter((part) => !part.startsWith("UNTIL=")));
  if (!recur?.freq) return undefined;

  const { BYMONTH, BYWEEKNO, BYYEARDAY, BYMONTHDAY, BYDAY, BYHOUR, BYMINUTE, BYSECOND, BYSETPOS } =
    recur.parts;
  const rule: RecurrenceRule = {
    frequency: recur.freq as Frequency,
    interval: recur.interval,
    count: recur.count !== null && recur.count > 0 ? recur.count : Infinity,
    untilEpochMs: getUntilEpochMs(untilPart?.slice("UNTIL=".length) ?? "", start),
    weekStart: recur.wkst - ICAL.Time.SUNDAY,
    months: BYMONTH,
    weekNumbers: BYWEEKNO,
    yearDays: BYYEARDAY,
    monthDays: BYMONTHDAY,
    weekdays: BYDAY?.map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
      position: Number(code.slice(0, -2)),
    })),
    setPositions: BYSETPOS,
    ...(!start.isDate && { hours: BYHOUR, minutes: BYMINUTE, seconds: BYSECOND }),
  };
  return { ...rule, ...getImpliedDayParts(rule, start) };
}

// The subset of RFC 5545's RRULE that a RecurrenceRule can express.
import { z } from "zod";
import { createRule, LAST_IN_MONTH, type RecurrenceRule } from "./rule";

export const MAX_RECURRENCE_INTERVAL = 99;
export const MAX_RECURRENCE_COUNT = 999;

const WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];

const weekdayEntrySchema = z
  .string()
  .regex(/^(\+?[1-4]|-1)?(MO|TU|WE|TH|FR|SA|SU)$/)
  .transform((entry) => ({
    weekday: WEEKDAY_CODES.indexOf(entry.slice(-2)) + 1,
    weekOfMonth: Number(entry.slice(0, -2)) || null,
  }));

// A series ends on a day, so the time part of UNTIL is dropped.
const untilSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4})-?(\d\d)-?(\d\d)(T.*)?$/, "$1-$2-$3"))
  .pipe(z.iso.date());

const rrulePartsSchema = z.strictObject({
  FREQ: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["daily", "weekly", "monthly", "yearly"])),
  INTERVAL: z.coerce.number().int().min(1).max(MAX_RECURRENCE_INTERVAL).default(1),
  BYDAY: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(weekdayEntrySchema))
    .default([]),
  BYMONTHDAY: z.coerce
    .number()
    .pipe(z.int().min(1).max(31).or(z.literal(LAST_IN_MONTH)))
    .optional(),
  UNTIL: untilSchema.optional(),
  COUNT: z.coerce.number().int().min(1).max(MAX_RECURRENCE_COUNT).optional(),
  WKST: z.literal("MO").optional(),
});

function isSupportedRule({
  frequency,
  weekdays,
  weekOfMonth,
  dayOfMonth,
  until,
  count,
}: RecurrenceRule): boolean {
  if (until !== null && count !== null) return false;
  if (weekOfMonth !== null) return frequency === "monthly" && weekdays.length === 1 && dayOfMonth === null;
  if (weekdays.length > 0) return frequency === "weekly" && dayOfMonth === null;
  return dayOfMonth === null || frequency === "monthly" || frequency === "yearly";
}

/** Ignores letter case, spaces and an "RRULE:" prefix. Returns null for a malformed or unsupported rule. */
export function parseRrule(rrule: string | null): RecurrenceRule | null {
  if (rrule === null) return null;
  const parts = rrule
    .toUpperCase()
    .replace(/\s/g, "")
    .replace(/^RRULE:/, "")
    .split(";")
    .filter(Boolean);
  const { data } = rrulePartsSchema.safeParse(Object.fromEntries(parts.map((part) => part.split("="))));
  if (!data) return null;

  const weekOfMonth = data.BYDAY[0]?.weekOfMonth ?? null;
  if (data.BYDAY.some((entry) => entry.weekOfMonth !== weekOfMonth)) return null;
  const isDailyOnWeekdays = data.FREQ === "daily" && data.INTERVAL === 1 && data.BYDAY.length > 0;
  const rule = createRule(isDailyOnWeekdays ? "weekly" : data.FREQ, {
    interval: data.INTERVAL,
    weekdays: [...new Set(data.BYDAY.map((entry) => entry.weekday))].sort(),
    weekOfMonth,
    dayOfMonth: data.BYMONTHDAY ?? null,
    until: data.UNTIL ?? null,
    count: data.COUNT ?? null,
  });
  return isSupportedRule(rule) ? rule : null;
}

export function formatRrule(rule: RecurrenceRule): string {
  const weekdayEntries = rule.weekdays.map(
    (weekday) => `${rule.weekOfMonth ?? ""}${WEEKDAY_CODES[weekday - 1]}`,
  );
  return [
    `FREQ=${rule.frequency.toUpperCase()}`,
    rule.interval > 1 && `INTERVAL=${rule.interval}`,
    weekdayEntries.length > 0 && `BYDAY=${weekdayEntries.join(",")}`,
    rule.dayOfMonth !== null && `BYMONTHDAY=${rule.dayOfMonth}`,
    rule.until !== null && `UNTIL=${rule.until.replaceAll("-", "")}`,
    rule.count !== null && `COUNT=${rule.count}`,
  ]
    .filter(Boolean)
    .join(";");
}

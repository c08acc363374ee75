import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getWeekday,
  isDay,
  MINUTE_MS,
  parseShoppingLine,
  toInstant,
  type Day,
  type DraftPayload,
} from "@wrenhouse/domain";
import { toWhen, type When } from "../../dates";
import type { SpokenChanges, SpokenKind } from "../intents";
import { buildDishFields, buildProposal, DATE_FIELDS, type ProposalContext } from "./buildProposal";

const SCHEDULE_FIELDS = ["start", "end", "allDay", "dueAt", "remindAt", "date"];
const REPEAT_FIELDS = ["rrule", "repeat", "weekdays"];
const NEARBY_HOUR_COUNT = 3;

function getString(fields: DraftPayload, name = ""): string | undefined {
  const value = fields[name];
  return typeof value === "string" ? value : undefined;
}

function shiftStart(start: string, shiftMinutes: number, timeZone: string): When & { day: Day } {
  const shiftMs = shiftMinutes * MINUTE_MS;
  if (!isDay(start) && shiftMs % DAY_MS !== 0)
    return toWhen(toInstant(Date.parse(start) + shiftMs), timeZone);
  // Whole days keep the wall-clock time over a clock change.
  const when = toWhen(start, timeZone);
  return { ...when, day: addDays(when.day, Math.trunc(shiftMs / DAY_MS)) };
}

/** A weekday alone is in the week of `currentDay`, if that is later than the weekday's next occurrence. */
function findMovedDay({ day, daySource, weekday, hasWeek }: When, currentDay: Day): Day | undefined {
  if (!day || !weekday || daySource !== "weekday" || hasWeek) return day;
  const dayInSameWeek = addDays(currentDay, weekday - getWeekday(currentDay));
  return dayInSameWeek > day ? dayInSameWeek : day;
}

/** Lays the stated day or time over the current ones, and keeps the length. */
function mergeSchedule(
  start: string,
  end: string | undefined,
  changes: SpokenChanges,
  timeZone: string,
): When {
  const { when, isAllDay, shiftMinutes = 0 } = changes;
  const current = shiftStart(start, shiftMinutes, timeZone);
  const merged = {
    ...current,
    ...when,
    day: findMovedDay(when, current.day) ?? current.day,
    time: isAllDay ? undefined : (when.time ?? current.time),
  };
  if (when.time && !when.time.isExact && !when.dayPeriod && current.time) {
    // "Make that 8" stays in the half of the day of a time that is close to it.
    const isNearby = Math.abs((when.time.hour % 12) - (current.time.hour % 12)) <= NEARBY_HOUR_COUNT;
    if (isNearby) merged.dayPeriod = current.time.hour < 12 ? "morning" : "evening";
  }
  if (when.dayPeriod && !when.time && merged.time) merged.time = { ...merged.time, isExact: false };
  if (!end || isDay(start) === Boolean(merged.time)) return merged;
  return isDay(start)
    ? { lastDay: when.repeat ? undefined : addDays(merged.day, countDaysBetween(start, end) - 1), ...merged }
    : { durationMinutes: (Date.parse(end) - Date.parse(start)) / MINUTE_MS, ...merged };
}

/** Decides what the "4" of "make that 4" is: points for a chore that has points but no time, else an hour. */
function interpretNumber(kind: SpokenKind, current: DraftPayload, changes: SpokenChanges): SpokenChanges {
  const { bareNumber, when } = changes;
  if (bareNumber === undefined || kind === "shopping") return changes;
  const hasTime = getString(current, "dueAt")?.includes("T");
  if (kind === "task" && (bareNumber > 12 || (current.points && !hasTime)))
    return { ...changes, points: bareNumber };
  return bareNumber > 23
    ? changes
    : { ...changes, when: { ...when, time: { hour: bareNumber, minute: 0, isExact: bareNumber > 12 } } };
}

function buildScheduleFields(
  kind: SpokenKind,
  current: DraftPayload,
  changes: SpokenChanges,
  context: ProposalContext,
): DraftPayload {
  if (Object.keys(changes.when).length === 0 && !changes.shiftMinutes && !changes.isAllDay) return {};
  const start = getString(current, DATE_FIELDS[kind]);
  const when = start
    ? mergeSchedule(start, getString(current, "end"), changes, context.timeZone)
    : changes.when;
  const { payload } = buildProposal(
    { kind, title: getString(current, "title") ?? "", when, memberIds: [], rawText: "" },
    context,
  );
  const names = changes.when.repeat ? [...SCHEDULE_FIELDS, ...REPEAT_FIELDS] : SCHEDULE_FIELDS;
  return Object.fromEntries(names.map((name) => [name, payload[name]]));
}

function buildOtherFields(
  kind: SpokenKind,
  current: DraftPayload,
  changes: SpokenChanges,
  context: ProposalContext,
): DraftPayload {
  const { title, location, points, meal, bareNumber } = changes;
  const keptIds =
    changes.keepsMembers && Array.isArray(current.memberIds) ? (current.memberIds as string[]) : [];
  const memberIds = changes.memberIds && [...new Set([...keptIds, ...changes.memberIds])];
  switch (kind) {
    case "event":
      return { title, location, memberIds, reminderMinutes: changes.reminderMinutes };
    case "task":
      return { title, points, assigneeId: memberIds?.[0] };
    case "reminder":
      return { title, memberIds };
    case "meal":
      return { meal, ...(title && buildDishFields(title, context)) };
    case "shopping":
      return title ? { ...parseShoppingLine(title.toLowerCase()) } : { qty: bareNumber };
    case "memory":
      return {
        text:
          bareNumber === undefined
            ? title
            : getString(current, "text")?.replace(/\d+(?=\D*$)/, String(bareNumber)),
      };
  }
}

/** Returns the fields of a record or draft of `kind` that `changes` sets, given its `current` fields. */
export function buildChangedFields(
  kind: SpokenKind,
  current: DraftPayload,
  changes: SpokenChanges,
  context: ProposalContext,
): DraftPayload {
  const interpreted = interpretNumber(kind, current, changes);
  const fields = {
    ...buildScheduleFields(kind, current, interpreted, context),
    ...buildOtherFields(kind, current, interpreted, context),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

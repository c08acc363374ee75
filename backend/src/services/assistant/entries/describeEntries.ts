import {
  addDays,
  formatCount,
  formatDay,
  formatRelativeDay,
  formatTime,
  getDayOf,
  getSpanDays,
  isDay,
} from "@wrenhouse/domain";
import type { Day, DayRange } from "@wrenhouse/domain";
import { formatList, type Turn } from "../turn";
import type { Entry } from "./listEntries";

function formatSpokenDay({ today, context }: Turn, day: Day): string {
  if (day === today) return "today";
  if (day === addDays(today, 1)) return "tomorrow";
  return formatDay(day, context.locale, day.slice(0, 4) === today.slice(0, 4) ? "long" : "withYear");
}

/** Returns "today" or "on Saturday, March 13". */
export function describeDay(turn: Turn, day: Day): string {
  const text = formatSpokenDay(turn, day);
  return /\d/.test(text) ? `on ${text}` : text;
}

export function describeRange(turn: Turn, { from, to }: DayRange): string {
  const lastDay = addDays(to, -1);
  return from === lastDay
    ? describeDay(turn, from)
    : `from ${formatSpokenDay(turn, from)} to ${formatSpokenDay(turn, lastDay)}`;
}

export function formatNames({ context }: Turn, memberIds: readonly string[]): string {
  return formatList(
    context.members.filter(({ id }) => memberIds.includes(id)).map(({ displayName }) => displayName),
  );
}

function describeSchedule(turn: Turn, start: string, end = start): string {
  const { firstDay, lastDay } = getSpanDays({ start, end }, turn.context.timeZone);
  const days = describeRange(turn, { from: firstDay, to: addDays(lastDay, 1) });
  if (isDay(start)) return days;
  const [startTime, endTime] = [formatTime(start, turn.context), formatTime(end, turn.context)];
  return start === end ? `${days} at ${startTime}` : `${days}, ${startTime} to ${endTime}`;
}

/** Returns sentences that answer when, where, who and how many points at once. */
export function describeEntry(turn: Turn, entry: Entry): string {
  const { link, start, end, location, points, memberIds } = entry;
  if (link.kind === "recipe") return `You have a recipe for ${link.label}.`;
  if (link.kind === "shopping") return `The shopping list has ${link.label}.`;
  const isToDo = link.kind === "task" || link.kind === "reminder";
  const schedule =
    start === null ? "has no due date" : `is ${isToDo ? "due " : ""}${describeSchedule(turn, start, end)}`;
  return [
    `${isToDo ? `“${link.label}”` : link.label} ${schedule}${location ? `, at ${location}` : ""}.`,
    memberIds.length > 0 && `It's for ${formatNames(turn, memberIds)}.`,
    points && `It's worth ${formatCount(points, "point")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Returns one line, such as "Dentist, Fri, Mar 12, 3:00 PM (Sam)". It leaves out a day that equals `knownDay`. */
export function labelEntry(turn: Turn, { link, start, memberIds }: Entry, knownDay?: Day): string {
  const { context, today } = turn;
  const day = start && getDayOf(start, context.timeZone);
  const parts = [
    link.label,
    day && day !== knownDay && formatRelativeDay(day, today, context.locale),
    start && !isDay(start) && formatTime(start, context),
  ];
  const isWholeFamily = memberIds.length > 2 && memberIds.length === context.members.length;
  const names = isWholeFamily ? "everyone" : formatNames(turn, memberIds);
  return parts.filter(Boolean).join(", ") + (names ? ` (${names})` : "");
}

import { addDays, getDayOfMonth, getWeekday } from "@wrenhouse/domain";
import { pattern, toAlternation } from "../text";
import { findNextDate } from "./calendarDays";
import type { DatePart } from "./dateParts";
import { joinDayRange } from "./dayRanges";
import { isCalendarDay, mergeWhens, type When } from "./when";

const RANGE_CONNECTOR = toAlternation("-+, to, till?, until, through, thru");
/** The " to the " of "May 3 to the 7th". */
const RANGE_GAP = pattern`^[.,]? *${RANGE_CONNECTOR} *(?:(?:the|about|around) )?$`;
const PART_CONNECTOR = toAlternation(
  "at, on, the, from, between, by, before, after, around, about, like, starting, starts, beginning",
);
/** The ", starting at " of "Friday, starting at 5". */
const ADJACENT_GAP = pattern`^(?:[\s,.·•|@:()/-]|\b${PART_CONNECTOR}\b){0,12}$`;

/** Returns the joined value of two neighboring parts, or null if they are separate. */
type JoinRule = (left: DatePart, right: DatePart, text: string) => When | null;

function getGap(left: DatePart, right: DatePart, text: string): string {
  return text.slice(left.endIndex, right.startIndex);
}

function isPrecededBy(part: DatePart, word: string, text: string): boolean {
  return text.slice(0, part.startIndex).toLowerCase().endsWith(`${word} `);
}

function isRange(left: DatePart, right: DatePart, text: string): boolean {
  const gap = getGap(left, right, text);
  return RANGE_GAP.test(gap) || (/^ (?:and|&) $/i.test(gap) && isPrecededBy(left, "between", text));
}

const joinTimes: JoinRule = (left, right, text) => {
  const areTimes =
    left.when.time && right.when.time && !left.when.endTime && !left.when.day && !right.when.day;
  return areTimes && isRange(left, right, text) ? { ...left.when, endTime: right.when.time } : null;
};

const joinDays: JoinRule = (left, right, text) =>
  !left.when.lastDay && isRange(left, right, text) ? joinDayRange(left.when, right.when) : null;

const joinWeekdays: JoinRule = (left, right, text) =>
  left.when.weekday && right.when.weekday ? joinDays(left, right, text) : null;

/** "Saturday the 17th" is next month's if only that one is a Saturday. */
function matchStatedWeekday(when: When): When {
  const { day, daySource, weekday } = when;
  if (!day || daySource !== "dayOfMonth" || getWeekday(day) === weekday) return when;
  const followingDay = findNextDate(addDays(day, 1), getDayOfMonth(day));
  return followingDay && getWeekday(followingDay) === weekday ? { ...when, day: followingDay } : when;
}

const joinComplements: JoinRule = (left, right, text) => {
  const gap = getGap(left, right, text);
  if (!ADJACENT_GAP.test(gap) || (left.when.time && right.when.time)) return null;
  // A lone number is an hour in "8 in the morning" or "8 tonight", but not in "bus 8 Friday" or "Friday 8 eggs".
  const isLoneNumber = ({ isAmbiguous, when }: DatePart) => isAmbiguous && when.time && !when.endTime;
  if (isLoneNumber(left) && !right.when.dayPeriod) return null;
  const isMarkedAsHour = left.when.dayPeriod ?? /\b(?:from|about|like)\b/i.test(gap);
  if (isLoneNumber(right) && !isMarkedAsHour && /\w/.test(text.slice(right.endIndex))) return null;

  if (left.when.day && right.when.day) {
    const namesSameDay = isCalendarDay(left.when)
      ? !left.when.weekday && right.when.weekday && !RANGE_GAP.test(gap)
      : isCalendarDay(right.when) || left.when.day === right.when.day;
    if (!namesSameDay) return null;
  }
  // "Every Sunday starting this week" does not end with the week.
  const { lastDay, ...start } = right.when;
  const startsInPeriod = start.daySource === "period" && /starting|beginning/i.test(gap);
  return matchStatedWeekday(mergeWhens([left.when, startsInPeriod ? start : right.when]));
};

function applyRule(parts: DatePart[], rule: JoinRule, text: string): DatePart[] {
  const joined: DatePart[] = [];
  for (const right of parts) {
    const left = joined.at(-1);
    const when = left && rule(left, right, text);
    if (!when) {
      joined.push(right);
      continue;
    }
    const isConfirmed =
      when.day !== undefined || ["from", "between"].some((word) => isPrecededBy(left, word, text));
    const isAmbiguous = left.isAmbiguous && right.isAmbiguous && !isConfirmed;
    joined[joined.length - 1] = { startIndex: left.startIndex, endIndex: right.endIndex, when, isAmbiguous };
  }
  return joined;
}

/** Joins `parts`, which are in text order, from the highest precedence ("5-7 pm") to the lowest ("Fri 6 pm - Sun 2 pm"). */
export function joinParts(parts: DatePart[], text: string): DatePart[] {
  return [joinTimes, joinWeekdays, joinComplements, joinDays].reduce(
    (joined, rule) => applyRule(joined, rule, text),
    parts,
  );
}

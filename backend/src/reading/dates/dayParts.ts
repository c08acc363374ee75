import { addDays, getMonthStart, getWeekday, type Day } from "@wrenhouse/domain";
import { pattern, toAlternation } from "../text";
import {
  findInComingMonths,
  findNextDate,
  findNextWeekday,
  getMonth,
  getMonthEnd,
  getWeekdayOfMonth,
  MONTH,
  NTH_WEEKDAY,
  ORDINAL_SUFFIX,
  parseMonth,
  toIsoWeekday,
  parseWeekOrdinal,
  SHORT_WEEKDAY,
  WEEKDAY,
} from "./calendarDays";
import { createPartFinder, type DateContext, type MatchGroups } from "./dateParts";
import type { When } from "./when";

const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;
const WEEK_OFFSETS: Partial<Record<string, number>> = { last: -1, next: 1 };
const MONTH_REFERENCE = `(?:(?<month>${MONTH})|(?:the |this |(?<next>next ))?month)`;
/** Nouns after which an ordinal is a rank and not a day of the month. */
export const RANKED_NOUN = toAlternation(`grade, graders?, birthday, anniversary, annual, floor, street, st,
  avenue, ave, place, period, time, one, aid, half, round, dose`);
/** "3rd", but not "3rd grade". */
const ORDINAL_DATE = pattern`(?<date>\d\d?)${ORDINAL_SUFFIX}\b(?![ -]${RANKED_NOUN}\b)`;

function getDayInWeek(today: Day, weekOffset: number, weekday: number): Day {
  return addDays(today, weekOffset * 7 + weekday - getWeekday(today));
}

function readDayInMonth(
  { month, next }: MatchGroups,
  today: Day,
  pickDay: (monthStart: Day) => Day,
): When | null {
  const day = findInComingMonths(
    next ? getMonthStart(today, 1) : today,
    (monthStart) => (!month || parseMonth(month) === getMonth(monthStart)) && pickDay(monthStart),
  );
  return day ? { day, daySource: "date" } : null;
}

function readWeekday({ name = "", before, after }: MatchGroups, { today }: DateContext): When {
  const weekday = toIsoWeekday(name);
  const modifier = before ?? after;
  if (modifier === "last")
    return { day: findNextWeekday(addDays(today, -7), weekday), daySource: "relative", weekday };
  const day = modifier === "next" ? getDayInWeek(today, 1, weekday) : findNextWeekday(today, weekday);
  return { day, daySource: "weekday", weekday, hasWeek: modifier !== undefined };
}

function readDayOfMonth({ date }: MatchGroups, { today }: DateContext): When | null {
  const day = findNextDate(today, Number(date));
  return day ? { day, daySource: "dayOfMonth" } : null;
}

/** Returns the weekend, week or month that is `offset` of them after the current one. */
function readPeriod(unit: string | undefined, offset: number, today: Day): When {
  const firstDay =
    unit === "month"
      ? getMonthStart(today, offset)
      : getDayInWeek(today, offset, unit === "week" ? 1 : SATURDAY);
  const lastDay = unit === "month" ? getMonthEnd(firstDay) : getDayInWeek(today, offset, SUNDAY);
  return { day: offset === 0 && firstDay < today ? today : firstDay, lastDay, daySource: "period" };
}

/** Days that chrono-node does not read, or would read in part. They are found before it runs. */
export const DESCRIBED_DAY_FINDERS = [
  createPartFinder(
    pattern`\b(?:the )?${NTH_WEEKDAY} (?:of|in) ${MONTH_REFERENCE}\b`,
    ({ ordinal = "", name = "", ...groups }, { today }) =>
      readDayInMonth(groups, today, (start) =>
        getWeekdayOfMonth(start, toIsoWeekday(name), parseWeekOrdinal(ordinal)),
      ),
  ),
  createPartFinder(pattern`\b(?:the )?(?:end|last day) of ${MONTH_REFERENCE}\b`, (groups, { today }) =>
    readDayInMonth(groups, today, getMonthEnd),
  ),
  createPartFinder(
    pattern`\b(?:the )?(?<date>\d\d?)${ORDINAL_SUFFIX} (?:day of|of(?! ${MONTH})) ${MONTH_REFERENCE}\b`,
    (groups, { today }) => readDayInMonth(groups, today, (start) => addDays(start, Number(groups.date) - 1)),
  ),
  createPartFinder(
    pattern`\b(?:the )?end of (?:the |this |(?<next>next ))?week\b`,
    ({ next }, { today }) => ({
      day: next ? getDayInWeek(today, 1, FRIDAY) : findNextWeekday(today, FRIDAY),
      daySource: "relative",
    }),
  ),
  createPartFinder(pattern`\b(?:the )?end of (?:the )?day\b`, (_, { today }) => ({
    day: today,
    daySource: "period",
  })),
  createPartFinder(
    pattern`\b(?:(?<count>\d{1,3}|a) (?<unit>day|week)s? (?:from|after|(?<=week )on)|(?:the )?day after)
      \s(?:this )?(?<origin>today|tomorrow|${WEEKDAY})\b`,
    ({ count, unit, origin = "" }, { today }) => {
      const originDay =
        { today, tomorrow: addDays(today, 1) }[origin] ?? findNextWeekday(today, toIsoWeekday(origin));
      return {
        day: addDays(originDay, (Number(count) || 1) * (unit === "week" ? 7 : 1)),
        daySource: "relative",
      };
    },
  ),
  createPartFinder(pattern`\b(?:the )?(?<name>${WEEKDAY}) after next\b`, ({ name = "" }, { today }) => ({
    day: addDays(findNextWeekday(addDays(today, 1), toIsoWeekday(name)), 7),
    daySource: "relative",
  })),
  createPartFinder(pattern`\b(?:the )?(?<unit>weekend|week) after next\b`, ({ unit }, { today }) =>
    readPeriod(unit, 2, today),
  ),
];

/** "Next ", "this coming ", "next week on ". */
const WEEK_PREFIX = pattern`(?<before>this|next|last) (?:(?:up)?coming |week,? (?:on )?)?|(?<=\b(?:on|the|for) )(?:up)?coming `;
/** " of next week". */
const WEEK_SUFFIX = pattern` (?:of )?(?<after>this|next) week\b`;
/** Unlike "sat" and "sun", these abbreviations are no other word. */
const UNAMBIGUOUS_WEEKDAY = pattern`${WEEKDAY}|tues?|thu(?:rs?)?|fri`;

export const NAMED_DAY_FINDERS = [
  createPartFinder(
    pattern`\b${WEEK_PREFIX}?(?<name>${UNAMBIGUOUS_WEEKDAY})\b(?:['’]s)?${WEEK_SUFFIX}?`,
    readWeekday,
  ),
  createPartFinder(
    pattern`\b(?:(?<before>this|next) |(?<=\b(?:on|by|due) ))(?<name>${SHORT_WEEKDAY})\b`,
    readWeekday,
  ),
  createPartFinder(pattern`^(?<name>${SHORT_WEEKDAY})(?=\.?(?::| - (?!${SHORT_WEEKDAY})))`, readWeekday),
  createPartFinder(pattern`\b(?<name>${SHORT_WEEKDAY})\b`, readWeekday, { isAmbiguous: true }),
  createPartFinder(
    pattern`\b(?<modifier>this|next|last|(?:over )?the(?= weekend)) (?:coming )?(?<unit>weekend|week|month)\b(?:['’]s)?`,
    ({ modifier = "", unit }, { today }) => readPeriod(unit, WEEK_OFFSETS[modifier] ?? 0, today),
  ),
  createPartFinder(pattern`\bthe ${ORDINAL_DATE}`, readDayOfMonth),
  createPartFinder(pattern`(?<=\b(?:on|by|before) )${ORDINAL_DATE}(?= to | that |\W*$)`, readDayOfMonth),
  createPartFinder(pattern`\b${ORDINAL_DATE}`, readDayOfMonth, { isAmbiguous: true }),
];

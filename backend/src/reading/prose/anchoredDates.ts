// A day that is stated in part can count from a month or a date that the text has just named, and not from today.
import {
  addDays,
  countDaysBetween,
  getDayOfMonth,
  getMonthStart,
  WEEK_DAY_COUNT,
  type Day,
} from "@wrenhouse/domain";
import { isCalendarDay } from "../dates";
import { findNextDate, findNextWeekday, MONTH, parseMonth } from "../dates/calendarDays";
import { pattern } from "../text";
import type { Statement } from "./statements";
import { getPrecedingWords, type Token } from "./tokens";

const MONTH_NAME = pattern`^${MONTH}$`;
const DAY_COUNTS_BY_UNIT = new Map([
  ["day", 1],
  ["week", WEEK_DAY_COUNT],
]);
/** "The 10th" is in the month of a date just before it, unless that puts it further than this from the date. */
const MAX_ANCHOR_DISTANCE_DAYS = 15;

function findAnchoredDay(token: Token, earlierTokens: Token[], anchorDay: Day | undefined): Day | undefined {
  const { day, daySource, weekday, lastDay } = token.date?.when ?? {};
  if (!day || lastDay) return undefined;
  if (weekday) {
    const followsAnchor =
      daySource === "weekday" && /^(?:following|that)$/.test(earlierTokens.at(-1)?.word ?? "");
    return followsAnchor && anchorDay ? findNextWeekday(addDays(anchorDay, 1), weekday) : undefined;
  }
  if (daySource !== "dayOfMonth") return undefined;
  const month = earlierTokens.findLast((earlier) => MONTH_NAME.test(earlier.word));
  // "Tuition for April is due on the 25th" may be due in March, so only a month that stands apart counts.
  if (month?.endsPhrase) return findNextDate(day, getDayOfMonth(day), parseMonth(month.word));
  const dayInAnchorMonth = anchorDay && findNextDate(getMonthStart(anchorDay, 0), getDayOfMonth(day));
  const isNearAnchor =
    dayInAnchorMonth && Math.abs(countDaysBetween(dayInAnchorMonth, anchorDay)) <= MAX_ANCHOR_DISTANCE_DAYS;
  return isNearAnchor && dayInAnchorMonth > day ? dayInAnchorMonth : undefined;
}

/** If `unit` is the noun of "the next day" or "a week before", returns the phrase's offset in days. */
function readDayOffset(tokens: Token[], unit: Token): number | undefined {
  const dayCount = DAY_COUNTS_BY_UNIT.get(unit.word);
  if (!dayCount) return undefined;
  const leadIn = getPrecedingWords(tokens, unit, 2);
  if (unit.word === "day" && /^the (?:next|following)$/.test(leadIn)) return 1;
  const [direction, next] = tokens.slice(tokens.indexOf(unit) + 1);
  // "The day before Easter" counts from its own object.
  const hasObject = next !== undefined && !direction?.endsPhrase && !/^(?:at|from)$/.test(next.word);
  if (hasObject || !/\b(?:the|a)$/.test(leadIn)) return undefined;
  if (direction?.word === "before") return -dayCount;
  return direction?.word === "after" || direction?.word === "later" ? dayCount : undefined;
}

function toDayToken(token: Token, day: Day): Token {
  const { text, date = { text, startIndex: 0, endIndex: text.length, isAmbiguous: false, when: {} } } = token;
  return { ...token, role: "date", date: { ...date, when: { ...date.when, day, daySource: "date" } } };
}

/** Resolves "the day before", "the following Thursday", and the "10th" of "The party is on April 17. Reply by the 10th". */
export function anchorPartialDays(statements: Statement[]): Statement[] {
  let anchor: { day: Day | undefined; paragraphIndex: number } | undefined;
  return statements.map((statement) => {
    const { paragraphIndex } = statement;
    const tokens = statement.tokens.map((token, index): Token => {
      const { date } = token;
      const anchorDay = anchor && paragraphIndex - anchor.paragraphIndex <= 1 ? anchor.day : undefined;
      const dayOffset = readDayOffset(statement.tokens, token);
      if (dayOffset && anchorDay) return toDayToken(token, addDays(anchorDay, dayOffset));
      if (!date) return token;
      const day = findAnchoredDay(token, statement.tokens.slice(0, index), anchorDay);
      if (isCalendarDay(date.when)) anchor = { day: day ?? date.when.day, paragraphIndex };
      return day ? toDayToken(token, day) : token;
    });
    return { ...statement, tokens };
  });
}

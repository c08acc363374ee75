// A day that is stated in part can count from a month or a date that the text has just named, and not from today.
import { addDays, countDaysBetween, getDayOfMonth, getMonthStart, type Day } from "@wrenhouse/domain";
import { findNextDate, findNextWeekday, MONTH, parseMonth } from "../dates/calendarDays";
import { pattern } from "../text";
import type { Statement } from "./statements";
import type { Token } from "./tokens";
import { isCapitalized } from "./wordRoles";

const MONTH_NAME = pattern`^${MONTH}$`;
/** "The 10th" is in the month of a date just before it, unless that puts it this long before the date. */
const MAX_LEAD_DAYS = 14;

function findAnchoredDay(token: Token, earlierTokens: Token[], anchorDay: Day | undefined): Day | undefined {
  const { day, daySource, weekday, lastDay } = token.date?.when ?? {};
  if (!day || lastDay) return undefined;
  if (weekday) {
    const followsAnchor =
      daySource === "weekday" && /^(?:following|that)$/.test(earlierTokens.at(-1)?.word ?? "");
    return followsAnchor && anchorDay ? findNextWeekday(addDays(anchorDay, 1), weekday) : undefined;
  }
  if (daySource !== "dayOfMonth") return undefined;
  const month = earlierTokens.findLast((earlier) => MONTH_NAME.test(earlier.word) && isCapitalized(earlier));
  // "Tuition for April is due on the 25th" may be due in March, so only a month that stands apart counts.
  if (month?.endsPhrase) return findNextDate(day, getDayOfMonth(day), parseMonth(month.word));
  const dayInAnchorMonth = anchorDay && findNextDate(getMonthStart(anchorDay, 0), getDayOfMonth(day));
  const isNearAnchor = dayInAnchorMonth && countDaysBetween(dayInAnchorMonth, anchorDay) <= MAX_LEAD_DAYS;
  return isNearAnchor && dayInAnchorMonth > day ? dayInAnchorMonth : undefined;
}

/** Resolves "the following Thursday", and the "10th" of "The party is on April 17. Reply by the 10th". */
export function anchorPartialDays(statements: Statement[]): Statement[] {
  let anchor: { day: Day | undefined; paragraphIndex: number } | undefined;
  return statements.map((statement) => {
    const { paragraphIndex } = statement;
    const tokens = statement.tokens.map((token, index): Token => {
      const { date } = token;
      if (!date) return token;
      const anchorDay = anchor && paragraphIndex - anchor.paragraphIndex <= 1 ? anchor.day : undefined;
      const day = findAnchoredDay(token, statement.tokens.slice(0, index), anchorDay);
      if (date.when.daySource === "date") anchor = { day: date.when.day, paragraphIndex };
      return day ? { ...token, date: { ...date, when: { ...date.when, day, daySource: "date" } } } : token;
    });
    return { ...statement, tokens };
  });
}

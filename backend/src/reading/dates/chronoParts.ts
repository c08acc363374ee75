import { getDateFormatter, memoize, type Day } from "@wrenhouse/domain";
import type * as chronoNode from "chrono-node";
import type { ParsedComponents, ParsedResult } from "chrono-node";
import { DateTime } from "luxon";
import { loadOnFirstUse, pattern } from "../text";
import { COUNTED_NOUN } from "../vocabulary";
import { findNextDate, MONTH, ORDINAL_SUFFIX } from "./calendarDays";
import type { DateContext, DatePart, PartFinder } from "./dateParts";
import { RANKED_NOUN } from "./dayParts";
import { joinDayRange } from "./dayRanges";
import { toWhen, type When } from "./when";

const getChronoNode = loadOnFirstUse<typeof chronoNode>("chrono-node");

const CALENDAR_DATE = pattern`${MONTH}|\d[/.-]\d`;
const RELATIVE_DATE = pattern`^(?:today|tomorrow|tmrw?|yesterday|(?:in|within) .+|.+ from now)$`;
/** chrono-node reads the "20" of "March 3 20 points" as a year. */
const TWO_DIGIT_YEAR = pattern`(?<=\d${ORDINAL_SUFFIX}?|\d.*${MONTH}\.?),? \d\d$`;
const STARTS_WITH_MONTH = pattern`^${MONTH}`;
const RANK_SUFFIX = pattern`^ ?${RANKED_NOUN}\b`;
const ALWAYS_OPEN_IDIOM = "24/7";
/** The " cup" of "1/2 cup". */
const FRACTION_UNIT = pattern`^ ?(?:${COUNTED_NOUN}|off)\b`;

const isDayFirstLocale = memoize(
  (locale: string) =>
    getDateFormatter(locale, { month: "numeric", day: "numeric" }).formatToParts(0)[0]?.type === "day",
);

const getOffsetMinutes = memoize(
  (instantMs: number, zone: string) => DateTime.fromMillis(instantMs, { zone }).offset,
);

/** Rejects "in 99999 years", and reference numbers that look like dates. */
function isPlausibleYear(year: number): boolean {
  return year >= 1900 && year < 2200;
}

function toDay(components: ParsedComponents): Day | undefined {
  const [year, month, day] = (["year", "month", "day"] as const).map(
    (unit) => components.get(unit) ?? undefined,
  );
  return DateTime.fromObject({ year, month, day }, { zone: "utc" }).toISODate() ?? undefined;
}

function readCalendarDate(components: ParsedComponents, hasYear: boolean, today: Day): When {
  const day = hasYear
    ? toDay(components)
    : findNextDate(today, components.get("day") ?? 0, components.get("month") ?? 0);
  return { day, daySource: "date", hasYear };
}

function readRelativeDate({ start }: ParsedResult, { timeZone }: DateContext): When {
  if (!start.isCertain("hour")) return { day: toDay(start), daySource: "relative" };
  return { ...toWhen(start.date().toISOString(), timeZone), daySource: "relative" };
}

/** chrono-node reads "March 25 - 3rd grade concert" as a range of days. */
function isFalseRange({ start, end, index, text: dateText }: ParsedResult, text: string): boolean {
  if (!end || !STARTS_WITH_MONTH.test(dateText)) return false;
  return (
    (end.get("day") ?? 0) <= (start.get("day") ?? 0) || RANK_SUFFIX.test(text.slice(index + dateText.length))
  );
}

function readResult(result: ParsedResult, text: string, context: DateContext): DatePart {
  const { start, index } = result;
  const end = isFalseRange(result, text) ? undefined : result.end;
  const dateText = (end === result.end ? result.text : result.text.replace(/ ?-.*/, ""))
    .replace(/[\s,]+$/, "")
    .replace(TWO_DIGIT_YEAR, "");
  const part = { startIndex: index, endIndex: index + dateText.length, isAmbiguous: false };
  if (RELATIVE_DATE.test(dateText)) return { ...part, when: readRelativeDate(result, context) };

  const isFraction = /^\d\/\d$/.test(dateText) && FRACTION_UNIT.test(text.slice(part.endIndex));
  if (
    !CALENDAR_DATE.test(dateText) ||
    !start.isCertain("day") ||
    isFraction ||
    dateText === ALWAYS_OPEN_IDIOM
  )
    return { ...part, when: {} };
  const hasYear = start.isCertain("year") && /\d{4}|\d[/.-]\w+[/.-]\d/.test(dateText);
  const first = readCalendarDate(start, hasYear, context.today);
  return {
    ...part,
    when: (end && joinDayRange(first, readCalendarDate(end, hasYear, context.today))) ?? first,
  };
}

/** The "26-Apr" of "Mar 26-Apr 2" starts inside one date and ends inside another. */
function straddlesOthers(part: DatePart, parts: DatePart[]): boolean {
  const isInsidePart = (index: number) =>
    parts.some((other) => other.startIndex < index && index < other.endIndex);
  return isInsidePart(part.startIndex) && isInsidePart(part.endIndex);
}

/** Finds calendar dates ("Mar. 13th", "3/13", "22-26 March") and offsets from now ("in 20 minutes"). */
export const findChronoDates: PartFinder = (text, context) => {
  const { Chrono, en } = getChronoNode();
  const { parsers } = isDayFirstLocale(context.locale) ? en.GB : en.casual;
  // The refiners are left out: they merge results in the server's zone, and discard what was and was not stated.
  const chrono = new Chrono({ parsers, refiners: [] });
  const offset = getOffsetMinutes(context.referenceMs, context.timeZone);
  const getLength = (part: DatePart) => part.endIndex - part.startIndex;
  const longestFirst = chrono
    .parse(text, { instant: new Date(context.referenceMs), timezone: offset })
    .filter(({ start }) => isPlausibleYear(start.get("year") ?? 0))
    .map((result) => readResult(result, text, context))
    .filter(({ when }) => when.day)
    .filter((part, _, parts) => !straddlesOthers(part, parts))
    .sort((left, right) => getLength(right) - getLength(left) || right.startIndex - left.startIndex);
  return longestFirst.reduce<DatePart[]>((kept, part) => {
    const overlaps = kept.some(
      (other) => other.startIndex < part.endIndex && part.startIndex < other.endIndex,
    );
    return overlaps ? kept : [...kept, part];
  }, []);
};

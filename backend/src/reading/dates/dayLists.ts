import { addDays, getDayOfMonth } from "@wrenhouse/domain";
import { pattern } from "../text";
import { getMonth } from "./calendarDays";
import type { DatePart, PartFinder } from "./dateParts";

/** The number must end the list or lead to its next entry, so "April 6, 20 children" lists no day. */
const LISTED_DAY = pattern`^(?<separator>,? (?:and|&) (?:the )?|, ?)(?<date>\d\d?)(?:st|nd|rd|th)?(?!\w| ?-|[.:/]\d| (?!(?:and|at|from|in|for)\b)[a-z])`;

function expandList(part: DatePart, text: string): DatePart[] {
  const { day, lastDay = day, daySource } = part.when;
  const match = LISTED_DAY.exec(text.slice(part.endIndex));
  if (!match?.groups || !lastDay || daySource !== "date") return [part];

  const dayCount = Number(match.groups.date) - getDayOfMonth(lastDay);
  const listedDay = addDays(lastDay, dayCount);
  if (dayCount <= 0 || getMonth(listedDay) !== getMonth(lastDay)) return [part];
  const endIndex = part.endIndex + match[0].length;
  if (dayCount === 1)
    return expandList({ ...part, endIndex, when: { ...part.when, lastDay: listedDay } }, text);
  const startIndex = part.endIndex + (match.groups.separator?.length ?? 0);
  const when = { day: listedDay, daySource, hasYear: part.when.hasYear };
  return [part, ...expandList({ ...part, startIndex, endIndex, when }, text)];
}

/** Extends a finder of dates to "April 6, 13 and 20", one part for each day, and "March 18 & 19", one range. */
export function includeListedDays(findDates: PartFinder): PartFinder {
  return (text, context) => findDates(text, context).flatMap((part) => expandList(part, text));
}

import { addDays, getDayOfMonth } from "@wrenhouse/domain";
import { joinAlternatives, pattern } from "../text";
import { getMonth, ORDINAL_SUFFIX } from "./calendarDays";
import type { DatePart, PartFinder } from "./dateParts";

const LIST_SEPARATOR = pattern`,? (?:and|&) (?:the )?|, ?`;
/** What follows a number that neither ends the list nor leads to its next entry. */
const NON_DAY_SUFFIX = joinAlternatives(
  pattern`\w`, // "April 6, 7pm"
  pattern` ?-`, // "April 6, 7-9"
  pattern`[.:/]\d`, // "April 6, 7:30"
  pattern` (?!(?:and|at|from|in|for)\b)[a-z]`, // "April 6, 20 children"
);
const LISTED_DAY = pattern`^(?<separator>${LIST_SEPARATOR})(?<date>\d\d?)${ORDINAL_SUFFIX}?(?!${NON_DAY_SUFFIX})`;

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

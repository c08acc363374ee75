import { countDaysBetween, listDays, WEEK_DAY_COUNT } from "@wrenhouse/domain";
import { DateTime } from "luxon";
import type { ReadingContext } from "../../text";
import { annotateDates, hasCalendarDate, type DatedSegment } from "./datedSegments";

const MIN_WEEKDAY_COUNT = 3;

/** Where a range such as "March 22-26" heads a list of weekdays, writes each one's date into its line. */
export function applyWeekRange(segments: DatedSegment[], context: ReadingContext): DatedSegment[] {
  const [rangeLine, ...otherRanges] = segments.filter(
    (segment) => hasCalendarDate(segment) && segment.when.lastDay,
  );
  const { day: firstDay, lastDay } = rangeLine?.when ?? {};
  if (!firstDay || !lastDay || otherRanges.length > 0) return segments;
  const dayCount = countDaysBetween(firstDay, lastDay) + 1;
  if (dayCount > WEEK_DAY_COUNT) return segments;

  const dates = listDays(firstDay, dayCount).map((day) => DateTime.fromISO(day, { locale: "en" }));
  const findDate = ({ when }: DatedSegment) =>
    dates.find(({ weekday }) => when.daySource === "weekday" && weekday === when.weekday);
  if (segments.filter(findDate).length < MIN_WEEKDAY_COUNT) return segments;
  return segments
    .filter((segment) => segment !== rangeLine)
    .map((segment) => {
      const dateText = findDate(segment)?.toFormat("MMMM d, yyyy");
      return dateText
        ? annotateDates({ ...segment, text: `${dateText} ${segment.remainder}`.trim() }, context)
        : segment;
    });
}

import { FULL_OR_SHORT_WEEKDAY, MONTH } from "../../dates/calendarDays";
import { DAY_NUMBER, insertMonth, readMonthHeading } from "../../dates/monthHeadings";
import { pattern } from "../../text";
import { findItemAbove, findMinimum, getCenterX, getVerticalGap, isAbove, sharesRow } from "../layout/bounds";
import type { Segment } from "../layout/segments";

const LEADING_WEEKDAY = pattern`^${FULL_OR_SHORT_WEEKDAY}\b`;
/** As in "Swim team - March". */
const MONTH_IN_TITLE = pattern`^\D*\b(${MONTH})\b\D*(?:\d{4}\D*)?$`;
const LONE_DAY = pattern`^${DAY_NUMBER}$`;

/** Of the nearest row of headings above `segment`, returns the heading over its column. */
function findHeadingAbove(segment: Segment, headings: Segment[]): Segment | undefined {
  const headingsAbove = headings.filter((heading) => isAbove(heading, segment));
  const nearest = findMinimum(headingsAbove, (heading) => getVerticalGap(heading, segment));
  const getOffset = (heading: Segment) =>
    Math.min(Math.abs(getCenterX(heading) - getCenterX(segment)), Math.abs(heading.x - segment.x));
  const overlapping = findItemAbove(segment, headingsAbove);
  return (
    overlapping ??
    findMinimum(
      headingsAbove.filter((heading) => nearest && sharesRow(heading, nearest)),
      getOffset,
    )
  );
}

/** A date badge may have its month under the number. */
function findBadgeMonth(segment: Segment, headings: Segment[], segments: Segment[]): Segment | undefined {
  if (!LONE_DAY.test(segment.text)) return undefined;
  const heading = headings.find(
    (other) => findItemAbove(other, [segment]) && getVerticalGap(segment, other) < other.height / 2,
  );
  return heading && findItemAbove(heading, segments) === segment ? heading : undefined;
}

/** Writes the month into each line that gives only a day under a month's name, and removes those headings. */
export function applyMonthHeadings(segments: Segment[]): Segment[] {
  const headings = segments.filter(({ text }) => readMonthHeading(text));
  const titleMonth = MONTH_IN_TITLE.exec(segments[0]?.text ?? "")?.[1];
  return segments
    .filter((segment) => !headings.includes(segment))
    .map((segment) => {
      const heading = findBadgeMonth(segment, headings, segments) ?? findHeadingAbove(segment, headings);
      const hasWeekday = LEADING_WEEKDAY.test(segment.text);
      const month = heading ? readMonthHeading(heading.text) : hasWeekday && titleMonth;
      return month ? { ...segment, text: insertMonth(segment.text, month) } : segment;
    });
}

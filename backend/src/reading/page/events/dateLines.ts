import { getMedian, sharesRow } from "../layout/bounds";
import { estimateFontSize } from "../layout/segments";
import { hasCalendarDate, isDeadline, listContentWords, type DatedSegment } from "./datedSegments";
import { findHeadline, LETTER_FORMULA } from "./headline";
import { scoreVenue } from "./venue";

/** A headline this much larger than the page's usual text makes the page a flyer. */
const MIN_HEADLINE_PROMINENCE = 1.5;

function hasOnlyDate(segment: DatedSegment): boolean {
  return listContentWords(segment.remainder).length === 0;
}

function isDateAndVenue(segment: DatedSegment): boolean {
  return listContentWords(segment.lead).length === 0 && scoreVenue(segment) > 0;
}

/** In a table or a date list, several dates have their description beside them. */
function isSchedule(datedSegments: DatedSegment[], segments: DatedSegment[]): boolean {
  const descriptions = segments.filter((segment) => !hasCalendarDate(segment) && !hasOnlyDate(segment));
  const dateCells = datedSegments.filter(
    (segment) => hasOnlyDate(segment) && descriptions.some((other) => sharesRow(segment, other)),
  );
  return dateCells.length >= 2 && dateCells.length >= datedSegments.length / 2;
}

function hasProminentHeadline(segments: DatedSegment[]): boolean {
  const headline = findHeadline(segments);
  const bodySizes = segments.filter((segment) => !headline?.segments.includes(segment)).map(estimateFontSize);
  return headline !== undefined && headline.fontSize >= MIN_HEADLINE_PROMINENCE * getMedian(bodySizes);
}

/** A flyer may print its date twice. The copy with a time is kept. */
function omitRepeatedDates(dateLines: DatedSegment[]): DatedSegment[] {
  const repeats = (line: DatedSegment, other: DatedSegment, isOtherEarlier: boolean) =>
    line.when.day === other.when.day &&
    (line.when.time?.hour === other.when.time?.hour ? isOtherEarlier : !line.when.time);
  return dateLines.filter(
    (line, index) => !dateLines.some((other, otherIndex) => repeats(line, other, otherIndex < index)),
  );
}

/** Returns the lines that give the dates of a flyer, invitation or card. A letter or a schedule has none. */
export function findFlyerDateLines(segments: DatedSegment[]): DatedSegment[] {
  const eventDates = segments.filter(
    (segment) => (segment.when.day ?? segment.when.repeat) && !isDeadline(segment),
  );
  const candidates = eventDates.some(hasCalendarDate) ? eventDates.filter(hasCalendarDate) : eventDates;
  if (segments.some(({ text }) => LETTER_FORMULA.test(text)) || isSchedule(candidates, segments)) return [];

  const loneDates = candidates.filter(
    (segment) => hasOnlyDate(segment) || (candidates.length === 1 && isDateAndVenue(segment)),
  );
  if (loneDates.length > 0) return omitRepeatedDates(loneDates);
  const dayCount = new Set(candidates.map(({ when }) => when.day)).size;
  return dayCount === 1 && hasProminentHeadline(segments) ? candidates.slice(0, 1) : [];
}

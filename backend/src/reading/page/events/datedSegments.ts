import { countDaysBetween } from "@wrenhouse/domain";
import { findDatePhrases, MAX_DAYS_AHEAD, mergeWhens, removeDatePhrases, type When } from "../../dates";
import {
  createWordSet,
  getReferenceDay,
  hasWord,
  pattern,
  splitWords,
  toAlternation,
  type ReadingContext,
} from "../../text";
import { MESSAGE_WORDS, PRELIMINARY_TIME_CUE, RECORD_DATE_CUE } from "../../vocabulary";
import type { Segment } from "../layout/segments";

const MINUTE_STEP = 5;

const FILLER_WORDS = createWordSet(`
  when, time, day, where, free, only, and, or, rain, shine, come, starts, starting, begins, held, be, will,
  it, am, pm, presents, everyone, here, mon, tue, wed, thu, fri, sat, sun`);
const DEADLINE_CUE = pattern`\b${toAlternation(`
  due, deadline, rsvp, r\\.s\\.v\\.p, by, before, until, regrets, closes?, ends, expires?, on sale`)}\b`;
const NON_START_TIME_CUE = pattern`${PRELIMINARY_TIME_CUE}|\bhours\b`;
const ALTERNATIVE_DATE_CUE = pattern`\b(?:rain|snow|weather|back-?up) ?(?:date|day)\b|\bin case of\b`;

export interface DatedSegment extends Segment {
  /** Empty if the segment states no date or time. */
  when: When;
  /** Each calendar date that it states, as in "April 6 and 13". */
  dates: When[];
  /** False if its only time comes before the start, as in "Doors open at 6". */
  hasStartTime: boolean;
  /** The text without its dates and times. */
  remainder: string;
  /** The text before its first date or time. */
  lead: string;
}

export function annotateDates(segment: Segment, context: ReadingContext): DatedSegment {
  const { text } = segment;
  const phrases = findDatePhrases(text, context);
  const mainPhrases = phrases.filter(
    ({ startIndex }, index) => !NON_START_TIME_CUE.test(text.slice(phrases[index - 1]?.endIndex, startIndex)),
  );
  return {
    ...segment,
    when: mergeWhens([...mainPhrases, ...phrases].map(({ when }) => when)),
    dates: phrases.map(({ when }) => when).filter(({ daySource }) => daySource === "date"),
    hasStartTime: mainPhrases.some(({ when }) => when.time),
    remainder: removeDatePhrases(text, phrases),
    lead: text.slice(0, phrases[0]?.startIndex),
  };
}

/** Lists the words of `text` that could tell one event from another. */
export function listContentWords(text: string): string[] {
  return splitWords(text)
    .map(({ folded }) => folded)
    .filter((word) => /\p{L}{2}/u.test(word) && !FILLER_WORDS.has(word) && !hasWord(MESSAGE_WORDS, word));
}

export function hasCalendarDate({ when }: DatedSegment): boolean {
  return when.daySource === "date";
}

export function isDeadline({ when, lead }: DatedSegment): boolean {
  return when.day !== undefined && DEADLINE_CUE.test(lead);
}

/** Rain dates, the date of a letter or a post, and a phone's clock say nothing about when the event is. */
export function isIncidentalDate({ text, when, remainder }: DatedSegment, context: ReadingContext): boolean {
  if (ALTERNATIVE_DATE_CUE.test(text) || (when.day && RECORD_DATE_CUE.test(text))) return true;
  if (listContentWords(remainder).length > 0) return false;
  const daysAhead = when.day ? countDaysBetween(getReferenceDay(context), when.lastDay ?? when.day) : 0;
  const isClockReading = daysAhead === 0 && when.time !== undefined && when.time.minute % MINUTE_STEP !== 0;
  return isClockReading || daysAhead < 0 || (!when.hasYear && daysAhead > MAX_DAYS_AHEAD);
}

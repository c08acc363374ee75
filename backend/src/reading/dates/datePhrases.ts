import {
  getReferenceDay,
  maskSpans,
  pattern,
  removeSpans,
  toAlternation,
  type ReadingContext,
  type TextSpan,
} from "../text";
import { findChronoDates } from "./chronoParts";
import type { DatePart } from "./dateParts";
import { DESCRIBED_DAY_FINDERS, NAMED_DAY_FINDERS } from "./dayParts";
import { includeListedDays } from "./dayLists";
import { joinParts } from "./joinParts";
import { REPEAT_FINDERS } from "./repeatParts";
import {
  BARE_HOUR_FINDERS,
  CLOCK_TIME_FINDERS,
  DAY_PERIOD_FINDERS,
  findDayDurations,
  findDurations,
  TIME_ZONE_FINDERS,
} from "./timeParts";

export interface DatePhrase extends DatePart {
  text: string;
}

/** In order of precedence: each finder sees only the text that the earlier ones left. */
const PART_FINDERS = [
  ...TIME_ZONE_FINDERS,
  ...CLOCK_TIME_FINDERS,
  findDurations,
  findDayDurations,
  ...DAY_PERIOD_FINDERS,
  ...REPEAT_FINDERS,
  ...DESCRIBED_DAY_FINDERS,
  includeListedDays(findChronoDates),
  ...NAMED_DAY_FINDERS,
  ...BARE_HOUR_FINDERS,
];

/** Not a space, so that no later finder matches across a part that has been taken. */
const MASK_CHARACTER = "¤";
const PREPOSITION = toAlternation(`the, on, at, by, from, for, before, after, between, around, about, due,
  until, till, starting, starts, beginning, no later than`);
const LEADING_PREPOSITIONS = pattern`(?:(?:\b${PREPOSITION}|@)\s*){1,3}$`;

/** Keeps every index, so that spans in the result are spans in `text`. */
function normalizeSeparators(text: string): string {
  return text.replace(/[‐-―−]/g, "-").replace(/\s/g, " ");
}

/** Finds each day, time, duration and repeat separately, in text order. */
export function findDateParts(text: string, context: ReadingContext): DatePart[] {
  const dateContext = { ...context, today: getReferenceDay(context) };
  const parts: DatePart[] = [];
  let remaining = normalizeSeparators(text);
  for (const findParts of PART_FINDERS) {
    const found = findParts(remaining, dateContext);
    parts.push(...found);
    remaining = maskSpans(remaining, found, MASK_CHARACTER);
  }
  return parts.sort((left, right) => left.startIndex - right.startIndex);
}

/** Like `findDatePhrases`, but also returns lone parts that may not be dates at all, such as "4" or "weekly". */
export function findDateCandidates(text: string, context: ReadingContext): DatePhrase[] {
  return joinParts(findDateParts(text, context), normalizeSeparators(text)).map((part) => ({
    ...part,
    text: text.slice(part.startIndex, part.endIndex),
  }));
}

/** Finds the phrases of one line that state a day, a time, a duration or a repeat, in text order. */
export function findDatePhrases(text: string, context: ReadingContext): DatePhrase[] {
  return findDateCandidates(text, context).filter(({ isAmbiguous }) => !isAmbiguous);
}

/** Widens the span of a date phrase over the prepositions that lead into it, such as "due by". */
export function includePrepositions(text: string, { startIndex, endIndex }: TextSpan): TextSpan {
  return { startIndex: LEADING_PREPOSITIONS.exec(text.slice(0, startIndex))?.index ?? startIndex, endIndex };
}

export function removeDatePhrases(text: string, phrases: readonly TextSpan[]): string {
  return removeSpans(
    text,
    phrases.map((phrase) => includePrepositions(text, phrase)),
  );
}

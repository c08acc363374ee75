// A list of dates often names each month once, and gives only days under it.
import { pattern } from "../text";
import { FULL_OR_SHORT_WEEKDAY, MONTH, ORDINAL_SUFFIX } from "./calendarDays";

const MONTH_HEADING = pattern`^\W*(${MONTH})\.?(?:,? \d{4})?\W*$`;
export const DAY_NUMBER = String.raw`(?:[12]\d|3[01]|0?[1-9])${ORDINAL_SUFFIX}?`;
/** A day or range of days at the start of a line, unless it is a time, a date or a school grade. */
const LEADING_DAY = pattern`^\W*(${FULL_OR_SHORT_WEEKDAY}[.,]* )?(?=${DAY_NUMBER}\b
  (?![:/.]\d|(?: ?(?:-|to) ?[\d:]+)? ?[ap]\.?m\b| (?:of )?${MONTH}\b| (?:grade|annual|birthday)))`;

/** Returns the name of the month if that is all that `line` says. */
export function readMonthHeading(line: string): string | undefined {
  return MONTH_HEADING.exec(line)?.[1];
}

/** Turns "16 - Picture day" into "March 16 - Picture day". Any other line is returned unchanged. */
export function insertMonth(line: string, month: string): string {
  return line.replace(LEADING_DAY, `$1${month} `);
}

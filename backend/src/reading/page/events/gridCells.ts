import { WEEK_DAY_COUNT } from "@wrenhouse/domain";
import { FULL_OR_SHORT_WEEKDAY, toIsoWeekday } from "../../dates/calendarDays";
import { pattern } from "../../text";
import { findMinimum, getCenterX, getCenterY, getMedian, groupRows, isAbove } from "../layout/bounds";
import type { Segment } from "../layout/segments";

const MIN_HEADER_COUNT = 5;
const MIN_DAY_NUMBER_COUNT = 8;
const WEEKDAY_HEADER = pattern`^${FULL_OR_SHORT_WEEKDAY}\.?$`;

export interface GridCell {
  /** Less than 1, or past the month's end, in a cell of the previous or next month. */
  dayOfMonth: number;
  weekday: number;
  fragments: Segment[];
}

interface DayNumber extends Segment {
  /** The day of the month in the first column of this number's row. */
  rowStartDay: number;
}

function getHeaderWeekday(header: Segment | undefined): number {
  return toIsoWeekday(header?.text.toLowerCase() ?? "");
}

function findColumn(fragment: Segment, headers: Segment[]): { weekday: number; columnIndex: number } {
  const weekday = getHeaderWeekday(
    findMinimum(headers, (header) => Math.abs(getCenterX(header) - getCenterX(fragment))),
  );
  return { weekday, columnIndex: (weekday - getHeaderWeekday(headers[0]) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT };
}

/**
 * Leaves out misread numbers and those of other months, which disagree with the rest on the month's first
 * weekday.
 */
function findDayNumbers(fragments: Segment[], headers: Segment[]): DayNumber[] {
  const numbers = fragments
    .filter(({ text }) => /^\d{1,2}$/.test(text))
    .map((number) => ({
      ...number,
      rowStartDay: Number(number.text) - findColumn(number, headers).columnIndex,
    }));
  const listAgreeing = (number: DayNumber) =>
    numbers.filter((other) => (other.rowStartDay - number.rowStartDay) % WEEK_DAY_COUNT === 0);
  return findMinimum(numbers.map(listAgreeing), (agreeing) => -agreeing.length) ?? [];
}

function estimateRowHeight(numbers: DayNumber[]): number {
  return getMedian(
    numbers.flatMap((upper) =>
      numbers
        .filter((lower) => lower.rowStartDay > upper.rowStartDay)
        .map((lower) => ((lower.y - upper.y) * WEEK_DAY_COUNT) / (lower.rowStartDay - upper.rowStartDay)),
    ),
  );
}

/**
 * Sorts the text of a month grid into its days, or returns undefined if the page is no such grid. OCR misses
 * many lone digits, so a cell's day is counted from the nearest number that it did find.
 */
export function findGridCells(fragments: Segment[]): GridCell[] | undefined {
  const headerRows = groupRows(fragments.filter(({ text }) => WEEKDAY_HEADER.test(text)));
  const headers = headerRows.length <= 2 ? headerRows.flat().sort((left, right) => left.x - right.x) : [];
  if (headers.length < MIN_HEADER_COUNT) return undefined;
  const body = fragments.filter(
    (fragment) => !headers.includes(fragment) && headers.some((header) => isAbove(header, fragment)),
  );
  const numbers = findDayNumbers(body, headers);
  const rowHeight = estimateRowHeight(numbers);
  if (numbers.length < MIN_DAY_NUMBER_COUNT || rowHeight <= 0) return undefined;

  const lastRowStartDay = Math.max(...numbers.map(({ rowStartDay }) => rowStartDay));
  const cells = new Map<number, GridCell>();
  for (const fragment of body.filter(({ text }) => /\D/.test(text))) {
    const nearest = findMinimum(numbers, ({ x, y }) =>
      Math.hypot(x - fragment.x, y + rowHeight / 2 - getCenterY(fragment)),
    );
    if (!nearest) continue;
    const rowStartDay =
      nearest.rowStartDay + WEEK_DAY_COUNT * Math.floor((getCenterY(fragment) - nearest.y) / rowHeight);
    if (rowStartDay > lastRowStartDay) continue;

    const { weekday, columnIndex } = findColumn(fragment, headers);
    const dayOfMonth = rowStartDay + columnIndex;
    const text = fragment.text.replace(new RegExp(`^${dayOfMonth} (?![ap]m)`, "i"), "");
    cells.set(dayOfMonth, {
      dayOfMonth,
      weekday,
      fragments: [...(cells.get(dayOfMonth)?.fragments ?? []), { ...fragment, text }],
    });
  }
  return [...cells.values()].sort((left, right) => left.dayOfMonth - right.dayOfMonth);
}

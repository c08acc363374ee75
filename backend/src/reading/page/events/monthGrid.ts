import { addDays, getMonthStart, type Day, type Proposal } from "@wrenhouse/domain";
import { buildEventPayload, listDateWarnings } from "../../dates";
import { findNextDate, MONTH, parseMonth } from "../../dates/calendarDays";
import { findMemberIds } from "../../names";
import { cleanTitle, getReferenceDay, pattern, type ReadingContext } from "../../text";
import { findMinimum, getVerticalGap, groupStacks } from "../layout/bounds";
import { describeSource, mergeSegments, type Segment } from "../layout/segments";
import { annotateDates } from "./datedSegments";
import { findGridCells, type GridCell } from "./gridCells";

const MONTH_TITLE = pattern`\b(${MONTH})\b\W*(\d{4})?`;
/** Within a cell, a gap of this many line heights separates two entries. */
const MIN_ENTRY_GAP = 0.4;

function findMonthStart(fragments: Segment[], context: ReadingContext): Day | undefined {
  const title = findMinimum(
    fragments.filter(({ text }) => MONTH_TITLE.test(text)),
    ({ height }) => -height,
  );
  const [, monthName, year] = MONTH_TITLE.exec(title?.text.toLowerCase() ?? "") ?? [];
  const searchStart = year ? `${year}-01-01` : getMonthStart(getReferenceDay(context), 0);
  return findNextDate(searchStart, 1, monthName ? parseMonth(monthName) : undefined);
}

function splitEntries({ fragments }: GridCell, context: ReadingContext): Segment[] {
  const lines = fragments.map((fragment) => annotateDates(fragment, context));
  return groupStacks(
    lines,
    (upper, lower) =>
      getVerticalGap(upper, lower) < MIN_ENTRY_GAP * lower.height && !(upper.when.time && lower.when.time),
  ).map(mergeSegments);
}

function readEntry(entry: Segment, day: Day, weekday: number, context: ReadingContext): Proposal[] {
  const { remainder, when: stated } = annotateDates(entry, context);
  const title = cleanTitle(stated.time ? remainder : entry.text);
  if (!/\p{L}{2}/u.test(title) || entry.isCrossedOut) return [];
  const when = { day, weekday, time: stated.time, endTime: stated.endTime };
  const payload = buildEventPayload(
    { title, when, memberIds: findMemberIds(title, context.members) },
    context,
  );
  return [
    { kind: "event", payload, ...describeSource([entry], "title", listDateWarnings(when, "start", context)) },
  ];
}

/**
 * Reads the entries of a one-month calendar that are not yet past. Returns undefined if the page is no such
 * grid.
 */
export function readMonthGrid(fragments: Segment[], context: ReadingContext): Proposal[] | undefined {
  const cells = findGridCells(fragments);
  const monthStart = cells && findMonthStart(fragments, context);
  if (!cells || !monthStart) return undefined;
  return cells.flatMap((cell) => {
    const day = addDays(monthStart, cell.dayOfMonth - 1);
    if (day < getReferenceDay(context)) return [];
    return splitEntries(cell, context).flatMap((entry) => readEntry(entry, day, cell.weekday, context));
  });
}

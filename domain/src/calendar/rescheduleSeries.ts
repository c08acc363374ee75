import { compareStrings } from "../records";
import {
  countMonthsBetween,
  findNextRecurrenceDay,
  formatRrule,
  getMonthStart,
  isRecurrenceDay,
  MAX_RECURRENCE_COUNT,
  repeatsByMonth,
  type RecurrenceRule,
} from "../recurrence";
import { addDays, countDaysBetween, getWeekday, type Day } from "../time";
import { findSegmentDay, getRemainingRrule } from "./findOccurrence";
import { isSeriesSegment, listSegmentDays, type Series, type SeriesSegment } from "./series";
import { assignSegmentId, isOnOrAfter, replaceRecord, replaceScheduleFrom } from "./seriesSplits";
import { moveSpanToDay } from "./timeSpan";

/** The old and the new day of the edited occurrence. */
export interface DayMove {
  from: Day;
  to: Day;
}

interface ScheduleChange {
  /** Repeats from `move.to` on. */
  rule: RecurrenceRule;
  move: DayMove;
  /** The day of the first occurrence to replace: `move.from` or an earlier one. */
  fromDay: Day;
}

/** Returns the earliest day that the occurrence of `day` can have under the new schedule. */
function shiftDay(day: Day, { rule, move }: ScheduleChange): Day {
  const dayCount = countDaysBetween(move.from, move.to);
  if (dayCount !== 0 && day !== move.from && repeatsByMonth(rule))
    return getMonthStart(day, countMonthsBetween(move.from, move.to));
  // When one of several weekdays is replaced, the others stay where they are.
  const replacesOneWeekday = rule.weekdays.length > 1 && !rule.weekdays.includes(getWeekday(move.from));
  return addDays(day, replacesOneWeekday ? Math.min(0, dayCount) : dayCount);
}

/** Returns the first day of the new schedule, extended back to `fromDay` with its later days intact. */
function findScheduleStart(change: ScheduleChange): Day {
  const { rule, move, fromDay } = change;
  const endlessRule = { ...rule, until: null, count: null };
  const anchorDay = findNextRecurrenceDay(endlessRule, move.to, addDays(move.to, -1)) ?? move.to;
  for (let day = shiftDay(fromDay, change); day < move.to; day = addDays(day, 1)) {
    if (isRecurrenceDay(endlessRule, day, day) && isRecurrenceDay(endlessRule, day, anchorDay)) return day;
  }
  return move.to;
}

function restartSegment(segment: SeriesSegment, day: Day, rrule: string, timeZone: string): SeriesSegment {
  return { ...segment, ...moveSpanToDay(segment, day, timeZone), rrule };
}

/** Gives every segment from `change.fromDay` on the new days. Each keeps its details and its time of day. */
export function rescheduleSeries(series: Series, change: ScheduleChange, timeZone: string): Series {
  const { rule, move, fromDay } = change;
  const segments = series
    .filter(isSeriesSegment)
    .sort((left, right) => compareStrings(left.originalDay ?? "", right.originalDay ?? ""));
  const laterSegments = segments.filter((segment) => isOnOrAfter(segment, addDays(fromDay, 1)));
  const currentSegment = segments.at(-laterSegments.length - 1);
  if (!currentSegment) return series;

  // The count of `rule` starts at the edited occurrence.
  const earlierDays = segments.flatMap((segment) =>
    listSegmentDays(series, segment, { from: fromDay, to: move.from }, timeZone),
  );
  const count = rule.count && Math.min(rule.count + earlierDays.length, MAX_RECURRENCE_COUNT);
  const firstDay = findScheduleStart(change);
  const firstSegment = restartSegment(currentSegment, firstDay, formatRrule({ ...rule, count }), timeZone);
  let records = replaceScheduleFrom(series, firstSegment, firstDay < fromDay ? firstDay : fromDay, timeZone);
  for (const segment of laterSegments) {
    const day = findSegmentDay(firstSegment, timeZone, shiftDay(segment.originalDay ?? fromDay, change));
    if (day === null) break;
    const restartedSegment = restartSegment(
      segment,
      day,
      getRemainingRrule(firstSegment, day, timeZone),
      timeZone,
    );
    records = replaceRecord(records, assignSegmentId(records, restartedSegment, day, timeZone));
  }
  return records;
}

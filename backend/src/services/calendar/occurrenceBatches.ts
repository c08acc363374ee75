import { addDays, createDayRange, getDayOf, groupBySeries, listOccurrences } from "@wrenhouse/domain";
import type { DayRange, Occurrence } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { listAllSeriesRecords, listOwnSingleEvents } from "../../models/events";

const EVENTS_PER_BATCH = 200;
/** A series has at most one occurrence a day. */
const DAYS_PER_BATCH = EVENTS_PER_BATCH;

/** Yields the family's own single events that touch `range`, in batches that are quick to process. */
export function* generateSingleEventBatches(
  { database, family }: FamilyScope,
  range: DayRange,
): Generator<Occurrence[]> {
  let position: { end: string; id: string } | undefined = { end: addDays(range.from, -1), id: "" };
  while (position) {
    const events = listOwnSingleEvents(database, family.id, position, EVENTS_PER_BATCH);
    yield listOccurrences(events, range, family.timeZone);
    position = events.at(-1);
  }
}

/** Yields the occurrences of every series in `range`. One that lasts several days can be in two batches. */
export function* generateSeriesBatches(
  { database, family }: FamilyScope,
  range: DayRange,
): Generator<Occurrence[]> {
  for (const series of groupBySeries(listAllSeriesRecords(database, family.id)).values()) {
    const [firstDay = range.from] = series.map(({ start }) => getDayOf(start, family.timeZone)).sort();
    let from = firstDay > range.from ? firstDay : range.from;
    while (from < range.to) {
      const { to } = createDayRange(from, DAYS_PER_BATCH);
      yield listOccurrences(series, { from, to: to < range.to ? to : range.to }, family.timeZone);
      from = to;
    }
  }
}

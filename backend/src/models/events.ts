import { addDays, type CalendarEvent, type DayRange } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const eventTable = new RecordTable<CalendarEvent>("events", {
  title: "scalar",
  start: "scalar",
  end: "scalar",
  allDay: "boolean",
  location: "scalar",
  memberIds: "json",
  reminderMinutes: "scalar",
  notes: "scalar",
  rrule: "scalar",
  source: "scalar",
  connectionId: "scalar",
  calendarId: "scalar",
  externalId: "scalar",
  sourceName: "scalar",
  createdBy: "scalar",
  seriesId: "scalar",
  originalDay: "scalar",
  isCancelled: "boolean",
});

export const SERIES_CLAUSES =
  "INDEXED BY events_by_series WHERE family_id = :familyId AND (rrule IS NOT NULL OR series_id IS NOT NULL)";

// Only an event that lasts over 31 days can start before :to and end much later. Those have their own index, so that
// the search among the others can stop before it has walked the family's whole future.
export const SINGLES_IN_RANGE_CLAUSES = `WHERE rrule IS NULL AND series_id IS NULL AND rowid IN (
  SELECT rowid FROM events
    WHERE family_id = :familyId AND start < :to AND end >= :from AND end < date(:to, '+31 days')
  UNION ALL SELECT rowid FROM events INDEXED BY long_events
    WHERE family_id = :familyId AND start < :to AND end >= :from AND julianday(end) - julianday(start) > 31)`;

/** The parameters of the clauses above. One more day on each side of `range` covers every zone's offset. */
export function buildRangeParameters(familyId: string, range: DayRange) {
  return { familyId, from: addDays(range.from, -1), to: addDays(range.to, 1) };
}

export function listSeriesRecords(database: Database, familyId: string, seriesId: string): CalendarEvent[] {
  return [
    ...eventTable.select(database, "WHERE family_id = ? AND id = ?", familyId, seriesId),
    ...eventTable.listReferencing(database, familyId, "seriesId", seriesId),
  ];
}

export function listAllSeriesRecords(database: Database, familyId: string): CalendarEvent[] {
  return eventTable.select(database, SERIES_CLAUSES, { familyId });
}

/** Lists, by end and id, up to `limit` of the family's own single events that come after the position `after`. */
export function listOwnSingleEvents(
  database: Database,
  familyId: string,
  after: Pick<CalendarEvent, "end" | "id">,
  limit: number,
): CalendarEvent[] {
  const clauses = `WHERE family_id = ? AND (end, id) > (?, ?) AND source != 'external'
    AND rrule IS NULL AND series_id IS NULL ORDER BY end, id LIMIT ?`;
  return eventTable.select(database, clauses, familyId, after.end, after.id, limit);
}

/** Lists the single events near `range`, and the series records that start, or replace an occurrence, before its end. */
export function listEventsNearRange(database: Database, familyId: string, range: DayRange): CalendarEvent[] {
  const parameters = buildRangeParameters(familyId, range);
  return [
    ...eventTable.select(database, `${SERIES_CLAUSES} AND (start < :to OR original_day < :to)`, parameters),
    ...eventTable.select(database, SINGLES_IN_RANGE_CLAUSES, parameters),
  ];
}

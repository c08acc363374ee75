import { diffRecords, type RecordChanges } from "../records";
import { eventCollection, type CalendarEvent } from "./event";
import type { Series } from "./series";

export function diffSeries(before: Series, after: Series): RecordChanges<CalendarEvent> {
  return diffRecords(eventCollection, before, after);
}

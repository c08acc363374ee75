import type { CalendarEvent } from "@wrenhouse/domain";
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
  externalId: "scalar",
  sourceName: "scalar",
  createdBy: "scalar",
});

export function listEventsStartingAt(database: Database, familyId: string, start: string): CalendarEvent[] {
  return eventTable.select(database, "WHERE family_id = ? AND start = ?", familyId, start);
}

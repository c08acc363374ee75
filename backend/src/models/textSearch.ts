// Decoding a row costs far more than reading its text, so these queries decode only the rows whose text passes a filter.
import {
  addDays,
  type CalendarEvent,
  type Day,
  type DayRange,
  type MemoryNote,
  type RecordBase,
  type Task,
} from "@wrenhouse/domain";
import type { Database } from "./database";
import { eventTable } from "./events";
import { noteTable } from "./notes";
import type { RecordTable } from "./recordTable";
import { taskTable } from "./tasks";

export type TextFilter = (text: string, id: string) => boolean;

function selectFiltered<R extends RecordBase>(
  database: Database,
  table: RecordTable<R>,
  idAndTextSql: string,
  parameters: object,
  filter: TextFilter,
): R[] {
  const rows = database.prepare<[id: string, text: string]>(idAndTextSql).raw().all(parameters);
  const ids = rows.filter(([id, text]) => filter(text, id)).map(([id]) => id);
  return table.select(
    database,
    "WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rowid",
    JSON.stringify(ids),
  );
}

/** Includes every changed occurrence of a series, since a series cannot be expanded without them. */
export function searchEvents(
  database: Database,
  familyId: string,
  range: DayRange,
  filter: TextFilter,
): CalendarEvent[] {
  const selection = "SELECT id, concat_ws(' ', title, location) FROM events";
  const sql = `${selection} INDEXED BY events_by_series WHERE family_id = :familyId AND rrule IS NOT NULL AND series_id IS NULL
    UNION ALL ${selection} WHERE family_id = :familyId AND end >= :from AND start < :to AND rrule IS NULL AND series_id IS NULL`;
  const parameters = { familyId, from: addDays(range.from, -1), to: addDays(range.to, 1) };
  return [
    ...selectFiltered(database, eventTable, sql, parameters, filter),
    ...eventTable.select(
      database,
      "INDEXED BY events_by_series WHERE family_id = ? AND series_id IS NOT NULL",
      familyId,
    ),
  ];
}

export function searchOutstandingTasks(
  database: Database,
  familyId: string,
  dueBefore: Day | null,
  filter: TextFilter,
): Task[] {
  const sql = `SELECT id, title FROM tasks
    WHERE family_id = :familyId AND status IN ('open', 'rejected') AND (:dueBefore IS NULL OR due_at < :dueBefore)`;
  return selectFiltered(database, taskTable, sql, { familyId, dueBefore }, filter);
}

export function searchNotes(database: Database, familyId: string, filter: TextFilter): MemoryNote[] {
  const sql = "SELECT id, concat_ws(' ', text, tags) FROM notes WHERE family_id = :familyId";
  return selectFiltered(database, noteTable, sql, { familyId }, filter);
}

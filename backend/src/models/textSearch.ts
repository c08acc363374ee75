// Decoding a row costs far more than reading its text, so these queries decode only the rows whose text passes a filter.
import type { CalendarEvent, Day, DayRange, MemoryNote, RecordBase, Task } from "@wrenhouse/domain";
import type { Database } from "./database";
import { buildRangeParameters, eventTable, SERIES_CLAUSES, SINGLES_IN_RANGE_CLAUSES } from "./events";
import { noteTable } from "./notes";
import type { RecordTable } from "./recordTable";
import { OUTSTANDING_TASK_CLAUSES, taskTable } from "./tasks";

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
  const sql = `${selection} ${SERIES_CLAUSES} AND series_id IS NULL AND start < :to
    UNION ALL ${selection} ${SINGLES_IN_RANGE_CLAUSES}`;
  const parameters = buildRangeParameters(familyId, range);
  return [
    ...selectFiltered(database, eventTable, sql, parameters, filter),
    ...eventTable.select(database, `${SERIES_CLAUSES} AND series_id IS NOT NULL`, parameters),
  ];
}

export function searchOutstandingTasks(
  database: Database,
  familyId: string,
  dueBefore: Day | null,
  filter: TextFilter,
): Task[] {
  const sql = `SELECT id, title FROM tasks ${OUTSTANDING_TASK_CLAUSES}
    AND (:dueBefore IS NULL OR due_at < :dueBefore)`;
  return selectFiltered(database, taskTable, sql, { familyId, dueBefore }, filter);
}

export function searchNotes(database: Database, familyId: string, filter: TextFilter): MemoryNote[] {
  const sql = "SELECT id, concat_ws(' ', text, tags) FROM notes WHERE family_id = :familyId";
  return selectFiltered(database, noteTable, sql, { familyId }, filter);
}

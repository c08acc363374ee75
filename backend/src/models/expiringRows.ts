import type { Database } from "./database";
import { listTablesWithColumn } from "./schema";

/** Deletes expired rows from every table that has an `expires_at_ms` column. */
export function deleteExpiredRows(database: Database, nowMs: number): void {
  database.transaction(() => {
    for (const tableName of listTablesWithColumn(database, "expires_at_ms")) {
      database.prepare(`DELETE FROM ${tableName} WHERE expires_at_ms <= ?`).run(nowMs);
    }
  });
}

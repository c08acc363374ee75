import type { Database } from "./database";

/** Deletes expired rows from every table that has an `expires_at_ms` column. */
export function deleteExpiredRows(database: Database, nowMs: number): void {
  const sql = `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name = 'expires_at_ms'`;
  database.transaction(() => {
    for (const tableName of database.prepare<string>(sql).pluck().all()) {
      database.prepare(`DELETE FROM ${tableName} WHERE expires_at_ms <= ?`).run(nowMs);
    }
  });
}

import type { Database } from "./database";

export function listTablesWithColumn(database: Database, columnName: string): string[] {
  const sql = `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name = ?`;
  return database.prepare<string>(sql).pluck().all(columnName);
}

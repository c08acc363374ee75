// `secure_delete` zeroes a deleted row, but not the copies that page splits left in unused space. Only VACUUM does.
import { openDatabase, type Database } from "./database";

/** A running backup delays the truncation of the write-ahead log until it has copied the database. */
const BUSY_TIMEOUT_MS = 60_000;

export function requestCompaction(database: Database, nowMs: number): void {
  database.prepare("INSERT INTO compaction_requests (requested_at_ms) VALUES (?)").run(nowMs);
}

export function hasCompactionRequestBefore(database: Database, cutoffMs: number): boolean {
  const sql = "SELECT 1 FROM compaction_requests WHERE requested_at_ms <= ?";
  return database.prepare(sql).get(cutoffMs) !== undefined;
}

/** Rewrites the database at `filePath` on a connection of its own. Other connections can read meanwhile. */
export function compactDatabase(filePath: string): void {
  const { connection } = openDatabase(filePath);
  try {
    connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
    connection.exec("VACUUM");
    // Until it is truncated, the write-ahead log keeps earlier versions of the pages.
    const isBusy = connection.pragma("wal_checkpoint(TRUNCATE)", { simple: true }) === 1;
    if (isBusy) throw new Error(`A reader blocked wal_checkpoint(TRUNCATE) for ${BUSY_TIMEOUT_MS} ms`);
    connection.exec("DELETE FROM compaction_requests");
  } finally {
    connection.close();
  }
}

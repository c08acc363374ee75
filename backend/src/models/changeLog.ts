import type { Database } from "./database";

export function getDatabaseEpoch(database: Database): string {
  return database.prepare<string>("SELECT epoch FROM database_epoch").pluck().get() ?? "";
}

export function getLatestChangeNumber(database: Database, familyId: string): number {
  return (
    database
      .prepare<number>("SELECT change_number FROM change_counters WHERE family_id = ?")
      .pluck()
      .get(familyId) ?? 0
  );
}

/** Allocates `count` consecutive change numbers, and returns the first. */
export function allocateChangeNumber(database: Database, familyId: string, count = 1): number {
  const sql = `INSERT INTO change_counters (family_id, change_number) VALUES (?, ?)
    ON CONFLICT DO UPDATE SET change_number = change_number + excluded.change_number`;
  database.prepare(sql).run(familyId, count);
  return getLatestChangeNumber(database, familyId) - count + 1;
}

export function insertTombstones(
  database: Database,
  familyId: string,
  collection: string,
  recordIds: string[],
): void {
  const firstChangeNumber = allocateChangeNumber(database, familyId, recordIds.length);
  const sql = `INSERT INTO tombstones (family_id, collection, record_id, change_number)
    SELECT ?, ?, value, ? + key FROM json_each(?)`;
  database.prepare(sql).run(familyId, collection, firstChangeNumber, JSON.stringify(recordIds));
}

export function deleteTombstones(
  database: Database,
  familyId: string,
  collection: string,
  recordIds: string[],
): void {
  const sql = `DELETE FROM tombstones
    WHERE family_id = ? AND collection = ? AND record_id IN (SELECT value FROM json_each(?))`;
  database.prepare(sql).run(familyId, collection, JSON.stringify(recordIds));
}

export function hasTombstone(
  database: Database,
  familyId: string,
  collection: string,
  recordId: string,
): boolean {
  const sql = "SELECT 1 FROM tombstones WHERE family_id = ? AND collection = ? AND record_id = ?";
  return database.prepare(sql).get(familyId, collection, recordId) !== undefined;
}

export function listDeletedIds(
  database: Database,
  familyId: string,
  collection: string,
  changeRange: { after: number; upTo: number },
): string[] {
  const sql = `SELECT record_id FROM tombstones
    WHERE family_id = ? AND collection = ? AND change_number > ? AND change_number <= ?`;
  return database.prepare<string>(sql).pluck().all(familyId, collection, changeRange.after, changeRange.upTo);
}

import type { Database } from "./database";

/** A personal record that stayed with a family after its author was removed from it. */
interface FormerMemberRecord {
  userId: string;
  familyId: string;
  collectionName: string;
  recordId: string;
}

export function insertFormerMemberRecord(database: Database, record: FormerMemberRecord): void {
  const sql = `INSERT INTO former_member_records (user_id, family_id, collection, record_id)
    VALUES (@userId, @familyId, @collectionName, @recordId)`;
  database.prepare(sql).run(record);
}

export function listFormerMemberRecords(database: Database, userId: string): FormerMemberRecord[] {
  const sql = `SELECT user_id AS userId, family_id AS familyId, collection AS collectionName, record_id AS recordId
    FROM former_member_records WHERE user_id = ?`;
  return database.prepare<FormerMemberRecord>(sql).all(userId);
}

export function deleteUser(database: Database, userId: string): void {
  database.prepare("DELETE FROM users WHERE id = ?").run(userId);
}

/** Foreign keys cascade from this row to everything that the family has. */
export function deleteFamilyRows(database: Database, familyId: string): void {
  database.prepare("DELETE FROM families WHERE id = ?").run(familyId);
}

/** Until it is truncated, the write-ahead log keeps the earlier versions of erased pages. */
export function truncateWriteAheadLog(database: Database): void {
  database.connection.pragma("wal_checkpoint(TRUNCATE)");
}

export function requestCompaction(database: Database, nowMs: number): void {
  database.prepare("INSERT INTO compaction_requests (requested_at_ms) VALUES (?)").run(nowMs);
}

/** `secure_delete` zeroes a deleted row, but not the copies that page splits left in unused space. VACUUM does. */
export function compactIfRequestedBefore(database: Database, cutoffMs: number): void {
  if (!database.prepare("SELECT 1 FROM compaction_requests WHERE requested_at_ms <= ?").get(cutoffMs)) return;
  database.connection.exec("VACUUM; DELETE FROM compaction_requests");
  truncateWriteAheadLog(database);
}

import { hash } from "node:crypto";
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

function hashId(id: string): string {
  return hash("sha256", id, "base64url");
}

/** An erasure is the hashed id of a deleted user or family. It keeps a restore from bringing that row back. */
export function insertErasures(database: Database, idHashes: string[]): void {
  database
    .prepare("INSERT OR IGNORE INTO erasures SELECT value FROM json_each(?)")
    .run(JSON.stringify(idHashes));
}

/** Lists the rows that exist although they have an erasure, as they can after a restore. */
export function listRestoredErasedIds(database: Database, tableName: "families" | "users"): string[] {
  const findErasure = database.prepare("SELECT 1 FROM erasures WHERE id_hash = ?");
  const ids = database.prepare<string>(`SELECT id FROM ${tableName}`).pluck().all();
  return ids.filter((id) => findErasure.get(hashId(id)) !== undefined);
}

export function deleteUser(database: Database, userId: string): void {
  insertErasures(database, [hashId(userId)]);
  database.prepare("DELETE FROM users WHERE id = ?").run(userId);
}

/** Foreign keys cascade from this row to everything that the family has. */
export function deleteFamilyRows(database: Database, familyId: string): void {
  insertErasures(database, [hashId(familyId)]);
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

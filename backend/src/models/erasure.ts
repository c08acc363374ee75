import { hash } from "node:crypto";
import type { Database } from "./database";
import { listTablesWithColumn } from "./schema";

/** Tables that grow with a family's history. Only a member, a wall screen or a feed address can read their rows. */
const LARGE_TABLE_NAMES = [
  "events",
  "tasks",
  "point_entries",
  "reminders",
  "notes",
  "recipes",
  "meal_slots",
  "shopping_items",
  "photos",
  "images",
  "tombstones",
  "idempotency_keys",
];
const DELETION_BATCH_SIZE = 100;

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

/** Lists the rows that exist although they have an erasure, as after a restore or an interrupted deletion. */
export function listErasedIds(database: Database, tableName: "families" | "users"): string[] {
  const findErasure = database.prepare("SELECT 1 FROM erasures WHERE id_hash = ?");
  const ids = database.prepare<string>(`SELECT id FROM ${tableName}`).pluck().all();
  return ids.filter((id) => findErasure.get(hashId(id)) !== undefined);
}

export function deleteUser(database: Database, userId: string): void {
  insertErasures(database, [hashId(userId)]);
  database.prepare("DELETE FROM users WHERE id = ?").run(userId);
}

/**
 * Deletes all that gives access to a family: its members, tokens, addresses and every other row outside
 * LARGE_TABLE_NAMES. Its erasure marks the remaining rows for deletion.
 */
export function deactivateFamily(database: Database, familyId: string): void {
  insertErasures(database, [hashId(familyId)]);
  database.prepare("UPDATE families SET inbox_address = NULL WHERE id = ?").run(familyId);
  for (const tableName of listTablesWithColumn(database, "family_id")) {
    if (tableName === "families" || LARGE_TABLE_NAMES.includes(tableName)) continue;
    database.prepare(`DELETE FROM ${tableName} WHERE family_id = ?`).run(familyId);
  }
}

/** Foreign keys cascade from this row to everything that the family has. */
export function deleteFamilyRow(database: Database, familyId: string): void {
  database.prepare("DELETE FROM families WHERE id = ?").run(familyId);
}

/** Deletes some rows of a deactivated family or, once they are gone, its own row. Returns whether any remain. */
export function deleteFamilyRowBatch(database: Database, familyId: string): boolean {
  for (const tableName of LARGE_TABLE_NAMES) {
    const sql = `DELETE FROM ${tableName} WHERE family_id = ? LIMIT ${DELETION_BATCH_SIZE}`;
    if (database.prepare(sql).run(familyId).changes > 0) return true;
  }
  deleteFamilyRow(database, familyId);
  return false;
}

import type { Database } from "./database";

export function findIdempotencyKey(database: Database, familyId: string, keyHash: string) {
  const sql = "SELECT record_id AS recordId FROM idempotency_keys WHERE family_id = ? AND key_hash = ?";
  return database.prepare<{ recordId: string | null }>(sql).get(familyId, keyHash);
}

export function insertIdempotencyKey(
  database: Database,
  familyId: string,
  keyHash: string,
  recordId: string | null,
): void {
  database
    .prepare("INSERT INTO idempotency_keys (family_id, key_hash, record_id) VALUES (?, ?, ?)")
    .run(familyId, keyHash, recordId);
}

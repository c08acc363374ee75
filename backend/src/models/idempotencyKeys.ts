import type { Database } from "./database";

/** Returns the ids that were stored with the key, or undefined if the key is unused. */
export function findIdempotencyKey(
  database: Database,
  familyId: string,
  keyHash: string,
): string[] | undefined {
  const sql = "SELECT record_ids FROM idempotency_keys WHERE family_id = ? AND key_hash = ?";
  const recordIds = database.prepare<string | null>(sql).pluck().get(familyId, keyHash);
  return recordIds === null ? [] : recordIds?.split(" ");
}

export function insertIdempotencyKey(
  database: Database,
  familyId: string,
  keyHash: string,
  recordIds: string[],
): void {
  database
    .prepare("INSERT INTO idempotency_keys (family_id, key_hash, record_ids) VALUES (?, ?, ?)")
    .run(familyId, keyHash, recordIds.length > 0 ? recordIds.join(" ") : null);
}

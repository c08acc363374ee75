import type { Database } from "./database";

/** The encrypted credential of a removed connection, kept until its provider has revoked it. */
export interface GrantRevocation {
  id: number;
  connectionId: string;
  accountId: string | null;
  ciphertext: Buffer;
}

/** Copies the connection's current credential. */
export function insertGrantRevocation(database: Database, connectionId: string, expiresAtMs: number): void {
  const sql = `INSERT INTO grant_revocations (connection_id, account_id, ciphertext, next_attempt_at_ms, expires_at_ms)
    SELECT id, account_id, ciphertext, 0, ? FROM connections JOIN connection_credentials ON connection_id = id
    WHERE id = ?`;
  database.prepare(sql).run(expiresAtMs, connectionId);
}

export function listDueGrantRevocations(database: Database, nowMs: number): GrantRevocation[] {
  const sql = `SELECT id, connection_id AS connectionId, account_id AS accountId, ciphertext
    FROM grant_revocations WHERE next_attempt_at_ms <= ?`;
  return database.prepare<GrantRevocation>(sql).all(nowMs);
}

export function postponeGrantRevocation(database: Database, id: number, nextAttemptAtMs: number): void {
  database
    .prepare("UPDATE grant_revocations SET next_attempt_at_ms = ? WHERE id = ?")
    .run(nextAttemptAtMs, id);
}

export function deleteGrantRevocation(database: Database, id: number): void {
  database.prepare("DELETE FROM grant_revocations WHERE id = ?").run(id);
}

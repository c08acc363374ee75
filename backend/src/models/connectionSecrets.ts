import type { OAuthProvider } from "@wrenhouse/domain";
import type { Database } from "./database";

/** An OAuth sign-in that has started and not yet been redeemed. */
interface PendingAuthorization {
  memberId: string;
  provider: OAuthProvider;
  returnUrl: string;
}

export function saveCiphertext(database: Database, connectionId: string, ciphertext: Buffer): void {
  database
    .prepare("INSERT OR REPLACE INTO connection_credentials (connection_id, ciphertext) VALUES (?, ?)")
    .run(connectionId, ciphertext);
}

export function findCiphertext(database: Database, connectionId: string): Buffer | undefined {
  return database
    .prepare<Buffer>("SELECT ciphertext FROM connection_credentials WHERE connection_id = ?")
    .pluck()
    .get(connectionId);
}

export function insertAuthorization(
  database: Database,
  authorization: PendingAuthorization & { stateHash: string; expiresAtMs: number },
): void {
  const sql = `INSERT INTO connection_authorizations (state_hash, member_id, provider, return_url, expires_at_ms)
    VALUES (@stateHash, @memberId, @provider, @returnUrl, @expiresAtMs)`;
  database.prepare(sql).run(authorization);
}

export function findAuthorization(
  database: Database,
  stateHash: string,
  nowMs: number,
): PendingAuthorization | undefined {
  const sql = `SELECT member_id AS memberId, provider, return_url AS returnUrl FROM connection_authorizations
    WHERE state_hash = ? AND expires_at_ms > ?`;
  return database.prepare<PendingAuthorization>(sql).get(stateHash, nowMs);
}

export function deleteAuthorization(database: Database, stateHash: string): void {
  database.prepare("DELETE FROM connection_authorizations WHERE state_hash = ?").run(stateHash);
}

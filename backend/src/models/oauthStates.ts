import type { Database } from "./database";

/** An authorization request that has started and not yet been redeemed. */
interface OAuthState {
  stateHash: string;
  purpose: string;
  returnUrl: string;
}

export function insertOAuthState(database: Database, state: OAuthState & { expiresAtMs: number }): void {
  const sql = `INSERT INTO oauth_states (state_hash, purpose, return_url, expires_at_ms)
    VALUES (@stateHash, @purpose, @returnUrl, @expiresAtMs)`;
  database.prepare(sql).run(state);
}

export function findOAuthState(database: Database, stateHash: string, nowMs: number): OAuthState | undefined {
  const sql = `SELECT state_hash AS stateHash, purpose, return_url AS returnUrl FROM oauth_states
    WHERE state_hash = ? AND expires_at_ms > ?`;
  return database.prepare<OAuthState>(sql).get(stateHash, nowMs);
}

export function deleteOAuthState(database: Database, stateHash: string): void {
  database.prepare("DELETE FROM oauth_states WHERE state_hash = ?").run(stateHash);
}

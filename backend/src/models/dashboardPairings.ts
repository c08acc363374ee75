import type { Database } from "./database";

/** Returns false if another pairing already has this code. */
export function insertPairing(
  database: Database,
  pairing: { codeHash: string; tokenHash: string; expiresAtMs: number },
): boolean {
  const sql = `INSERT INTO dashboard_pairings (code_hash, token_hash, expires_at_ms)
    VALUES (@codeHash, @tokenHash, @expiresAtMs) ON CONFLICT DO NOTHING`;
  return database.prepare(sql).run(pairing).changes === 1;
}

export function hasPendingPairing(database: Database, tokenHash: string, nowMs: number): boolean {
  const sql = "SELECT 1 FROM dashboard_pairings WHERE token_hash = ? AND expires_at_ms > ?";
  return database.prepare(sql).get(tokenHash, nowMs) !== undefined;
}

/** Deletes the unexpired pairing that has `codeHash`, and returns the hash of its token. */
export function consumePairing(database: Database, codeHash: string, nowMs: number): string | undefined {
  const sql = "DELETE FROM dashboard_pairings WHERE code_hash = ? AND expires_at_ms > ? RETURNING token_hash";
  return database.prepare<string>(sql).pluck().get(codeHash, nowMs);
}

import type { Database } from "./database";

interface SignInCode {
  emailHash: string;
  codeHash: string;
  failureCount: number;
  expiresAtMs: number;
}

/** Replaces any earlier code for the same address. */
export function saveSignInCode(database: Database, code: SignInCode): void {
  const sql = `INSERT OR REPLACE INTO sign_in_codes (email_hash, code_hash, failure_count, expires_at_ms)
    VALUES (@emailHash, @codeHash, @failureCount, @expiresAtMs)`;
  database.prepare(sql).run(code);
}

export function findSignInCode(database: Database, emailHash: string, nowMs: number): SignInCode | undefined {
  const sql = `SELECT email_hash AS emailHash, code_hash AS codeHash, failure_count AS failureCount,
      expires_at_ms AS expiresAtMs
    FROM sign_in_codes WHERE email_hash = ? AND expires_at_ms > ?`;
  return database.prepare<SignInCode>(sql).get(emailHash, nowMs);
}

export function deleteSignInCode(database: Database, emailHash: string): void {
  database.prepare("DELETE FROM sign_in_codes WHERE email_hash = ?").run(emailHash);
}

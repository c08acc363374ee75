import type { Database } from "./database";

interface AttemptCounter {
  attemptCount: number;
  expiresAtMs: number;
}

export function findAttemptCounter(
  database: Database,
  keyHash: string,
  nowMs: number,
): AttemptCounter | undefined {
  const sql = `SELECT attempt_count AS attemptCount, expires_at_ms AS expiresAtMs
    FROM attempt_counters WHERE key_hash = ? AND expires_at_ms > ?`;
  return database.prepare<AttemptCounter>(sql).get(keyHash, nowMs);
}

export function saveAttemptCounter(database: Database, keyHash: string, counter: AttemptCounter): void {
  database
    .prepare(
      "INSERT OR REPLACE INTO attempt_counters (key_hash, attempt_count, expires_at_ms) VALUES (?, ?, ?)",
    )
    .run(keyHash, counter.attemptCount, counter.expiresAtMs);
}

import type { Database } from "./database";

export function getSecretFingerprint(database: Database): string | null {
  return database.prepare<string | null>("SELECT fingerprint FROM secret_fingerprint").pluck().get() ?? null;
}

export function setSecretFingerprint(database: Database, fingerprint: string): void {
  database.prepare("UPDATE secret_fingerprint SET fingerprint = ?").run(fingerprint);
}

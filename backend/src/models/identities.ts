import type { Database } from "./database";

/** A provider's user. The email address is no part of the key, because it can change or pass to someone else. */
export interface IdentityKey {
  issuer: string;
  subject: string;
}

export interface StoredIdentity extends IdentityKey {
  /** The encrypted AppleGrant, if there is one. */
  grantCiphertext: Buffer | null;
}

export type LinkedIdentity = StoredIdentity & { accountEmail: string };
export type PendingIdentity = StoredIdentity & { providerName: string };

export function findUserIdByIdentity(
  database: Database,
  { issuer, subject }: IdentityKey,
): string | undefined {
  const sql = "SELECT user_id FROM identities WHERE issuer = ? AND subject = ?";
  return database.prepare<string>(sql).pluck().get(issuer, subject);
}

/** A null `grantCiphertext` keeps the stored one. */
export function saveIdentity(database: Database, userId: string, identity: StoredIdentity): void {
  const sql = `INSERT INTO identities (issuer, subject, user_id, grant_ciphertext)
    VALUES (@issuer, @subject, @userId, @grantCiphertext)
    ON CONFLICT DO UPDATE SET grant_ciphertext = coalesce(excluded.grant_ciphertext, grant_ciphertext)`;
  database.prepare(sql).run({ ...identity, userId });
}

export function listIdentitiesOfUser(database: Database, userId: string): LinkedIdentity[] {
  const sql = `SELECT issuer, subject, grant_ciphertext AS grantCiphertext, users.email AS accountEmail
    FROM identities JOIN users ON users.id = user_id WHERE user_id = ?`;
  return database.prepare<LinkedIdentity>(sql).all(userId);
}

export function deleteIdentity(database: Database, { issuer, subject }: IdentityKey): void {
  database.prepare("DELETE FROM identities WHERE issuer = ? AND subject = ?").run(issuer, subject);
}

/** Replaces an earlier pending row of the same issuer and subject. */
export function savePendingIdentity(
  database: Database,
  identity: PendingIdentity & { tokenHash: string; expiresAtMs: number },
): void {
  const sql = `INSERT OR REPLACE INTO pending_identities
    (token_hash, provider_name, issuer, subject, grant_ciphertext, expires_at_ms)
    VALUES (@tokenHash, @providerName, @issuer, @subject, @grantCiphertext, @expiresAtMs)`;
  database.prepare(sql).run(identity);
}

export function findPendingIdentity(
  database: Database,
  tokenHash: string,
  nowMs: number,
): PendingIdentity | undefined {
  const sql = `SELECT provider_name AS providerName, issuer, subject, grant_ciphertext AS grantCiphertext
    FROM pending_identities WHERE token_hash = ? AND expires_at_ms > ?`;
  return database.prepare<PendingIdentity>(sql).get(tokenHash, nowMs);
}

export function deletePendingIdentity(database: Database, { issuer, subject }: IdentityKey): void {
  database.prepare("DELETE FROM pending_identities WHERE issuer = ? AND subject = ?").run(issuer, subject);
}

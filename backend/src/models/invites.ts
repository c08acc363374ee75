import type { Role } from "@wrenhouse/domain";
import type { Database } from "./database";

export interface StoredInvite {
  codeHash: string;
  familyId: string;
  role: Role;
  memberId: string | null;
  createdBy: string;
  expiresAtMs: number;
}

/** Returns false if another invite already has this code. */
export function insertInvite(database: Database, invite: StoredInvite): boolean {
  const sql = `INSERT INTO invites (code_hash, family_id, role, member_id, created_by, expires_at_ms)
    VALUES (@codeHash, @familyId, @role, @memberId, @createdBy, @expiresAtMs) ON CONFLICT DO NOTHING`;
  return database.prepare(sql).run(invite).changes === 1;
}

export function findInvite(database: Database, codeHash: string, nowMs: number): StoredInvite | undefined {
  const sql = `SELECT code_hash AS codeHash, family_id AS familyId, role, member_id AS memberId,
      created_by AS createdBy, expires_at_ms AS expiresAtMs
    FROM invites WHERE code_hash = ? AND expires_at_ms > ?`;
  return database.prepare<StoredInvite>(sql).get(codeHash, nowMs);
}

export function deleteInvite(database: Database, codeHash: string): void {
  database.prepare("DELETE FROM invites WHERE code_hash = ?").run(codeHash);
}

/** Deletes the invites that the member made, and those for the member's profile. */
export function deleteInvitesOfMember(database: Database, memberId: string): void {
  database.prepare("DELETE FROM invites WHERE ? IN (created_by, member_id)").run(memberId);
}

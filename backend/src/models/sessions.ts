import type { Member } from "@wrenhouse/domain";
import type { Database } from "./database";

export interface Session {
  id: string;
  userId: string;
  email: string;
  /** The child that this session acts as in child mode. */
  actingMemberId: string | null;
  expiresAtMs: number;
}

export function insertSession(
  database: Database,
  session: {
    id: string;
    tokenHash: string;
    userId: string;
    actingMemberId: string | null;
    expiresAtMs: number;
  },
): void {
  const sql = `INSERT INTO sessions (id, token_hash, user_id, acting_member_id, expires_at_ms)
    VALUES (@id, @tokenHash, @userId, @actingMemberId, @expiresAtMs)`;
  database.prepare(sql).run(session);
}

export function findSession(database: Database, tokenHash: string, nowMs: number): Session | undefined {
  const sql = `SELECT sessions.id, user_id AS userId, email, acting_member_id AS actingMemberId,
      expires_at_ms AS expiresAtMs
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ? AND expires_at_ms > ?`;
  return database.prepare<Session>(sql).get(tokenHash, nowMs);
}

export function setSessionExpiry(database: Database, id: string, expiresAtMs: number): void {
  database.prepare("UPDATE sessions SET expires_at_ms = ? WHERE id = ?").run(expiresAtMs, id);
}

export function listSessionIdsOfUser(database: Database, userId: string): string[] {
  return database.prepare<string>("SELECT id FROM sessions WHERE user_id = ?").pluck().all(userId);
}

/** Lists the member's own sessions and those that act as the member. */
export function listSessionIdsOfMember(database: Database, member: Member): string[] {
  return database
    .prepare<string>("SELECT id FROM sessions WHERE user_id = ? OR acting_member_id = ?")
    .pluck()
    .all(member.userId, member.id);
}

/** Lists the child-mode sessions in which the member is either the adult or the child. */
export function listChildModeSessionIds(database: Database, member: Member): string[] {
  const sql = `SELECT id FROM sessions
    WHERE acting_member_id IS NOT NULL AND (user_id = ? OR acting_member_id = ?)`;
  return database.prepare<string>(sql).pluck().all(member.userId, member.id);
}

export function deleteSession(database: Database, id: string): void {
  database.prepare("DELETE FROM sessions WHERE id = ?").run(id);
}

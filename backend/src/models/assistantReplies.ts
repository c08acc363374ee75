import type { VoiceResponse } from "@wrenhouse/domain";
import type { Database } from "./database";

export type AssistantReply = Pick<VoiceResponse, "reply" | "links" | "choices">;

interface ReplyKey {
  memberId: string;
  keyHash: string;
}

export function insertAssistantReply(
  database: Database,
  { memberId, keyHash }: ReplyKey,
  reply: AssistantReply,
  expiresAtMs: number,
): void {
  database
    .prepare(
      "INSERT INTO assistant_replies (member_id, key_hash, content, expires_at_ms) VALUES (?, ?, ?, ?)",
    )
    .run(memberId, keyHash, JSON.stringify(reply), expiresAtMs);
}

export function findAssistantReply(
  database: Database,
  { memberId, keyHash }: ReplyKey,
  nowMs: number,
): AssistantReply | undefined {
  const sql =
    "SELECT content FROM assistant_replies WHERE member_id = ? AND key_hash = ? AND expires_at_ms > ?";
  const content = database.prepare<string>(sql).pluck().get(memberId, keyHash, nowMs);
  return content === undefined ? undefined : (JSON.parse(content) as AssistantReply);
}

export function deleteAssistantReplies(database: Database, memberId: string): void {
  database.prepare("DELETE FROM assistant_replies WHERE member_id = ?").run(memberId);
}

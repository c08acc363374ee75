import type { AnswerLink, Day, Member } from "@wrenhouse/domain";
import type { EditIntent, Question } from "../reading/speech/intents";
import type { Database } from "./database";

/** Identifies a record that a conversation has mentioned. */
export interface EntryLink extends Pick<AnswerLink, "kind" | "label"> {
  id: string;
  /** Identifies one occurrence of a repeating event. */
  originalDay?: Day | null;
}

/** What the previous turn leaves for the next one to refer to. */
export interface ConversationState {
  /** The drafts that "make that 4" and "never mind" apply to. */
  draftIds?: string[];
  /** The saved record that "move it" applies to. */
  subject?: EntryLink;
  question?: Question;
  /** An edit that waits for the speaker to say which of `candidates` is meant. */
  pendingEdit?: { intent: EditIntent; candidates: EntryLink[] };
}

export function findConversation(
  database: Database,
  member: Member,
  id: string,
  nowMs: number,
): ConversationState {
  const sql = "SELECT state FROM conversations WHERE member_id = ? AND id = ? AND expires_at_ms > ?";
  return JSON.parse(
    database.prepare<string>(sql).pluck().get(member.id, id, nowMs) ?? "{}",
  ) as ConversationState;
}

export function saveConversation(
  database: Database,
  member: Member,
  id: string,
  state: ConversationState,
  expiresAtMs: number,
): void {
  database
    .prepare(
      "INSERT OR REPLACE INTO conversations (id, family_id, member_id, state, expires_at_ms) VALUES (?, ?, ?, ?, ?)",
    )
    .run(id, member.familyId, member.id, JSON.stringify(state), expiresAtMs);
}

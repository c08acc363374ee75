import { HOUR_MS, type VoiceResponse } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { findAssistantReply, insertAssistantReply, type AssistantReply } from "../../models/assistantReplies";
import { draftRules } from "../drafts/draftRules";
import { presentCurrentRecords } from "../records/idempotency";

/** A reply quotes the family's records, so it expires long before its idempotency key. */
const REPLY_LIFETIME_MS = HOUR_MS;
const EXPIRED_REPLY: AssistantReply = { reply: "I've already answered that.", links: [], choices: [] };

export function saveReplyForRepeat(caller: Caller, reply: AssistantReply): void {
  const { database, member, clock, idempotencyKeyHash: keyHash } = caller;
  if (!keyHash) return;
  insertAssistantReply(database, { memberId: member.id, keyHash }, reply, clock.now() + REPLY_LIFETIME_MS);
}

export function replayTurn(caller: Caller, [conversationId = "", ...draftIds]: string[]): VoiceResponse {
  const { database, member, clock, idempotencyKeyHash: keyHash = "" } = caller;
  const reply = findAssistantReply(database, { memberId: member.id, keyHash }, clock.now()) ?? EXPIRED_REPLY;
  return { ...reply, conversationId, drafts: presentCurrentRecords(caller, draftRules, draftIds) };
}

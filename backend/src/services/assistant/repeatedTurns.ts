import { HOUR_MS, type AnswerLink, type VoiceResponse } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { findAssistantReply, insertAssistantReply, type AssistantReply } from "../../models/assistantReplies";
import { draftRules } from "../drafts/draftRules";
import { presentCurrentRecords, saveIdempotencyKey } from "../records/idempotency";

/** A reply quotes the family's records, so it expires long before its idempotency key. */
const REPLY_LIFETIME_MS = HOUR_MS;
const FALLBACK_REPLY: AssistantReply = { reply: "I've already answered that.", links: [], choices: [] };

/** Call it inside the transaction that stores the turn's drafts. */
export function saveTurnForReplay(caller: Caller, { conversationId, drafts, ...reply }: VoiceResponse): void {
  const { database, member, clock, idempotencyKeyHash: keyHash } = caller;
  if (!keyHash) return;
  saveIdempotencyKey(caller, [conversationId, ...drafts.map(({ id }) => id)]);
  insertAssistantReply(database, { memberId: member.id, keyHash }, reply, clock.now() + REPLY_LIFETIME_MS);
}

function canReadLinkedRecord(caller: Caller, { collectionName, recordId }: AnswerLink): boolean {
  const rules = caller.collections.find(({ collection }) => collection.name === collectionName);
  return rules !== undefined && presentCurrentRecords(caller, rules, [recordId]).length > 0;
}

export function replayTurn(caller: Caller, [conversationId = "", ...draftIds]: string[]): VoiceResponse {
  const { database, member, clock, idempotencyKeyHash: keyHash = "" } = caller;
  const reply = findAssistantReply(database, { memberId: member.id, keyHash }, clock.now());
  const isReadable = reply !== undefined && reply.links.every((link) => canReadLinkedRecord(caller, link));
  return {
    ...(isReadable ? reply : FALLBACK_REPLY),
    conversationId,
    drafts: presentCurrentRecords(caller, draftRules, draftIds),
  };
}

import { inboxSenderCollection, isAdult, memberCollection } from "@wrenhouse/domain";
import type { InboxSender, Member, RejectionReason } from "@wrenhouse/domain";
import type { SenderAuthentication } from "../../adapters/inbox/senderAuthentication";
import type { Caller, FamilyScope } from "../../context";
import { ValidationError } from "../../errors";
import { findMemberBySenderAddress, inboxSenderTable } from "../../models/inboxSenders";
import { consumeEmailCode, sendEmailCode, type EmailChallenge } from "../auth/emailCodes";
import type { CollectionRules } from "../records/collectionRules";
import { commitWithKey, saveIdempotencyKey } from "../records/idempotency";
import { createRecord } from "../records/recordCommands";

export const senderRules: CollectionRules<typeof inboxSenderCollection> = {
  collection: inboxSenderCollection,
  table: inboxSenderTable,
  references: [{ field: "memberId", target: memberCollection, onDelete: "cascade" }],
};

function findOwner({ database, family }: FamilyScope, address: string): Member | undefined {
  return findMemberBySenderAddress(database, family.id, address);
}

function assertUnclaimed(caller: Caller, email: string): void {
  if (findOwner(caller, email)) throw new ValidationError({ email: "Your family already has this address" });
}

function buildChallenge(caller: Caller, email: string, clientAddress: string): EmailChallenge {
  return { purpose: `inbox-sender ${caller.member.id}`, email, clientAddress };
}

export async function requestSenderCode(caller: Caller, email: string, clientAddress: string): Promise<void> {
  assertUnclaimed(caller, email);
  const instruction = "Enter this code in Wrenhouse to forward email from this address:";
  await sendEmailCode(caller, buildChallenge(caller, email, clientAddress), instruction);
  saveIdempotencyKey(caller);
}

export function addSender(
  caller: Caller,
  { email, code }: { email: string; code: string },
  clientAddress: string,
): InboxSender {
  assertUnclaimed(caller, email);
  // Not the 401 of sign-in, which would sign the caller out.
  if (!consumeEmailCode(caller, buildChallenge(caller, email, clientAddress), code)) {
    throw new ValidationError({ code: "Code not valid" });
  }
  return commitWithKey(caller, () => createRecord(caller, senderRules, { email }));
}

/** Gmail and Microsoft 365 forward automatically with the envelope sender "owner+routing-data@domain". */
function removeSubaddress(address: string): string {
  return address.replace(/\+[^@]*@/, "@");
}

type SenderDecision = { memberId: string; reason: null } | { memberId: null; reason: RejectionReason };

/** Accepts a message if its From header, or else its envelope sender, is a verified address of an adult. */
export function decideSender(
  scope: FamilyScope,
  { headerFrom, envelopeSender }: SenderAuthentication,
): SenderDecision {
  const forwardingSender = { ...envelopeSender, address: removeSubaddress(envelopeSender.address) };
  const memberClaims = [headerFrom, envelopeSender, forwardingSender].flatMap(({ address, isVerified }) => {
    const member = findOwner(scope, address);
    return member ? [{ member, isVerified }] : [];
  });
  const adultClaims = memberClaims.filter(({ member }) => isAdult(member));
  const verifiedClaim = adultClaims.find(({ isVerified }) => isVerified);

  if (verifiedClaim) return { memberId: verifiedClaim.member.id, reason: null };
  if (adultClaims.length > 0) return { memberId: null, reason: "unverified_sender" };
  return { memberId: null, reason: memberClaims.length > 0 ? "child_sender" : "unknown_sender" };
}

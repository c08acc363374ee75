import { isAdult, type HandOver } from "@wrenhouse/domain";
import type { AccountScope, Caller } from "../../context";
import { ConflictError } from "../../errors";
import { findMemberByUserId } from "../../models/members";
import { revokeSession, startSession } from "../auth/sessions";
import { memberRules } from "../family/memberRules";
import { getRecord } from "../records/recordQueries";
import { verifyPin } from "./pins";

/** A token never changes its member, so a request that is still queued cannot run under another member's rights. */
function replaceSession(account: AccountScope, actingMemberId: string | null): { token: string } {
  return account.database.transaction(() => {
    revokeSession(account, account.session.id);
    return { token: startSession(account, account.session.userId, actingMemberId) };
  });
}

export function enterChildMode(
  caller: Caller & AccountScope,
  handOver: HandOver,
  clientAddress: string,
): { token: string } {
  const { memberId, pin, childPin = "" } = handOver;
  const child = getRecord(caller, memberRules, memberId);
  if (isAdult(child)) throw new ConflictError("not_a_child", "The phone can only be handed over to a child.");
  if (!caller.member.hasPin) throw new ConflictError("pin_not_set", "Set your own PIN first.");

  verifyPin(caller, { memberId: caller.member.id, pin, field: "pin", clientAddress });
  if (child.hasPin) verifyPin(caller, { memberId, pin: childPin, field: "childPin", clientAddress });
  return replaceSession(caller, child.id);
}

export function leaveChildMode(account: AccountScope, pin: string, clientAddress: string): { token: string } {
  const { userId, actingMemberId } = account.session;
  const adult = findMemberByUserId(account.database, userId);
  if (!adult || actingMemberId === null)
    throw new ConflictError("not_in_child_mode", "This phone isn't in child mode.");
  if (!adult.hasPin)
    throw new ConflictError("pin_not_set", "That PIN was removed. Sign out, then sign in again.");

  verifyPin(account, { memberId: adult.id, pin, field: "pin", clientAddress });
  return replaceSession(account, null);
}

import { randomUUID } from "node:crypto";
import { DAY_MS, INVITE_LIFETIME_DAYS, toInstant } from "@wrenhouse/domain";
import type { Account, Invite, InviteRequest, JoinRequest } from "@wrenhouse/domain";
import type { AccountScope, Caller } from "../../context";
import { ConflictError, HttpError } from "../../errors";
import {
  deleteInvite,
  deleteInvitesOfMember,
  findInvite,
  insertInvite,
  type StoredInvite,
} from "../../models/invites";
import { memberTable } from "../../models/members";
import { assertAttemptsRemain, buildHourlyLimit, recordAttempt } from "../auth/attemptLimits";
import { deriveReadableCode, hashWithSecret } from "../auth/secrets";
import { saveIdempotencyKey } from "../records/idempotency";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { assertCanManageRole, memberRules } from "./memberRules";
import { assertHasNoFamily, getAccount, insertAccountMember } from "./membership";

const MAX_GUESSES_PER_ACCOUNT_PER_HOUR = 10;
const MAX_GUESSES_PER_CLIENT_PER_HOUR = 20;

/** Only a code's hash is stored. Deriving the code from `seed` lets a repeated request get the same one. */
function deriveInviteCode({ settings }: Caller, seed: string) {
  const code = deriveReadableCode(settings, `invite ${seed}`);
  return { code, codeHash: hashWithSecret(settings, "invite", code) };
}

export function createInvite(caller: Caller, request: InviteRequest): Invite {
  const { database, family, member, clock } = caller;
  const profile = request.memberId === null ? undefined : getRecord(caller, memberRules, request.memberId);
  const role = profile?.role ?? request.role;
  assertCanManageRole(caller, role);
  if (profile?.userId)
    throw new ConflictError("profile_has_account", `${profile.displayName} already has an account.`);

  const expiresAtMs = clock.now() + INVITE_LIFETIME_DAYS * DAY_MS;
  const invite = { familyId: family.id, role, memberId: request.memberId, createdBy: member.id, expiresAtMs };
  return database.transaction(() => {
    let seed: string;
    do {
      seed = randomUUID();
    } while (!insertInvite(database, { ...invite, codeHash: deriveInviteCode(caller, seed).codeHash }));
    saveIdempotencyKey(caller, [seed]);
    return { code: deriveInviteCode(caller, seed).code, expiresAt: toInstant(expiresAtMs) };
  });
}

/** Returns undefined once the invite has been used or has expired. */
export function replayInvite(caller: Caller, [seed = ""]: string[]): Invite | undefined {
  const { code, codeHash } = deriveInviteCode(caller, seed);
  const invite = findInvite(caller.database, codeHash, caller.clock.now());
  if (invite?.createdBy !== caller.member.id) return undefined;
  return { code, expiresAt: toInstant(invite.expiresAtMs) };
}

function getInvite(account: AccountScope, code: string, clientAddress: string): StoredInvite {
  const limits = [
    buildHourlyLimit(`invite guess by ${account.session.userId}`, MAX_GUESSES_PER_ACCOUNT_PER_HOUR),
    buildHourlyLimit(`invite guess from ${clientAddress}`, MAX_GUESSES_PER_CLIENT_PER_HOUR),
  ];
  assertAttemptsRemain(account, limits);
  const invite = findInvite(
    account.database,
    hashWithSecret(account.settings, "invite", code),
    account.clock.now(),
  );
  if (invite) return invite;
  recordAttempt(account, limits);
  // Not a 401: that would sign the user out for a typing mistake.
  throw new HttpError(
    404,
    "invalid_invite",
    "That invite code isn't valid. It may have been used or have expired.",
  );
}

/** An invite for a profile keeps the profile's name, so that the family still recognizes it. */
export function joinFamily(account: AccountScope, request: JoinRequest, clientAddress: string): Account {
  const { database, session } = account;
  assertHasNoFamily(account);
  const invite = getInvite(account, request.code, clientAddress);

  return database.transaction(() => {
    const scope = { ...createFamilyScope(account, invite.familyId), session };
    const profile =
      invite.memberId === null ? undefined : memberTable.find(database, invite.familyId, invite.memberId);
    if (profile) {
      updateRecord(scope, memberRules, profile, { userId: session.userId });
      deleteInvitesOfMember(database, profile.id);
    } else {
      insertAccountMember(scope, invite.role, request.displayName);
      deleteInvite(database, invite.codeHash);
    }
    saveIdempotencyKey(scope);
    return getAccount(account);
  });
}

import { randomUUID } from "node:crypto";
import { buildNewRecord, familyCollection, memberCollection, pickNextColor } from "@wrenhouse/domain";
import type { Account, Member, NewFamily, Role } from "@wrenhouse/domain";
import type { AccountScope, Caller, FamilyScope } from "../../context";
import { ConflictError, ForbiddenError } from "../../errors";
import { findSessionMember } from "../auth/principal";
import { generateInboxAddress } from "../inbox/inboxAddress";
import { presentRecord } from "../records/collectionRules";
import { saveIdempotencyKey } from "../records/idempotency";
import { createRecord } from "../records/recordCommands";
import { insertRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { familyRules } from "./familyRules";
import { assertFamilyHasRoom, listMembers, memberRules } from "./memberRules";

const MAX_DERIVED_NAME_LENGTH = 20;

export function getAccount(account: AccountScope): Account {
  const { session } = account;
  const isChildMode = session.actingMemberId !== null;
  const member = findSessionMember(account, session);
  const family =
    member && presentRecord(member, familyRules, createFamilyScope(account, member.familyId).family);
  return {
    user: { id: session.userId, email: isChildMode ? "" : session.email },
    family: family ?? null,
    member: member ?? null,
    isChildMode,
  };
}

export function assertHasNoFamily(account: AccountScope): void {
  if (findSessionMember(account, account.session)) {
    throw new ConflictError("already_in_family", "This account already belongs to a family.");
  }
}

/** Without `displayName`, the member is named after the local part of the account's email address. */
export function insertAccountMember(
  scope: FamilyScope & AccountScope,
  role: Role,
  displayName: string | undefined,
): void {
  const { session, family, clock } = scope;
  assertFamilyHasRoom(scope);
  const id = randomUUID();
  const fields = memberCollection.fieldsSchema.parse({
    displayName: displayName ?? session.email.replace(/@.*/, "").slice(0, MAX_DERIVED_NAME_LENGTH),
    role,
    color: pickNextColor(listMembers(scope)),
  });
  const member = buildNewRecord(memberCollection, fields, {
    id,
    familyId: family.id,
    memberId: id,
    source: "app",
    nowMs: clock.now(),
  });
  insertRecord(scope, memberRules, { ...member, userId: session.userId });
}

function assertCanCreateFamily({ settings: { FAMILY_CREATORS }, session }: AccountScope): void {
  if (FAMILY_CREATORS.length > 0 && !FAMILY_CREATORS.includes(session.email)) {
    throw new ForbiddenError(
      "This server isn't open to new families. Join yours with an invite code, or ask whoever runs the server.",
    );
  }
}

export function createFamily(account: AccountScope, { displayName, ...fields }: NewFamily): Account {
  const { database, settings, clock } = account;
  return database.transaction(() => {
    assertHasNoFamily(account);
    assertCanCreateFamily(account);
    const id = randomUUID();
    const family = {
      ...buildNewRecord(familyCollection, fields, {
        id,
        familyId: id,
        memberId: id,
        source: "app",
        nowMs: clock.now(),
      }),
      plan: settings.DEFAULT_PLAN,
      inboxAddress: generateInboxAddress(settings),
    };
    const scope = { ...account, family };
    insertRecord(scope, familyRules, family);
    insertAccountMember(scope, "parent", displayName);
    saveIdempotencyKey(scope);
    return getAccount(account);
  });
}

/** Creates a member with no account, in the least used colour unless `body` names one. */
export function createProfile(caller: Caller, body: object): Member {
  return createRecord(caller, memberRules, { color: pickNextColor(listMembers(caller)), ...body });
}

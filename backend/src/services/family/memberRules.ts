import { canManageRole, isAdult, isLastParent, MAX_FAMILY_SIZE, memberCollection } from "@wrenhouse/domain";
import type { Member, Role } from "@wrenhouse/domain";
import type { Caller, FamilyScope } from "../../context";
import { ConflictError, ForbiddenError } from "../../errors";
import { deleteAssistantReplies } from "../../models/assistantReplies";
import { deleteInvitesOfMember } from "../../models/invites";
import { memberTable } from "../../models/members";
import { listChildModeSessionIds, listSessionIdsOfMember } from "../../models/sessions";
import { trackPersonalRecords } from "../account/personalRecords";
import { revokeSession } from "../auth/sessions";
import { rotateFeedAddress } from "../calendar/feedAddress";
import type { CollectionRules } from "../records/collectionRules";
import { updateRecord } from "../records/recordStore";

export function listMembers(scope: FamilyScope): Member[] {
  return memberTable.list(scope.database, scope.family.id);
}

export function assertCanManageRole(caller: Caller, role: Role): void {
  if (!canManageRole(caller.member, role))
    throw new ForbiddenError("Only a parent can add, change or remove a parent.");
}

export function assertFamilyHasRoom(scope: FamilyScope): void {
  if (listMembers(scope).length >= MAX_FAMILY_SIZE) {
    throw new ConflictError("family_full", `A family can have up to ${MAX_FAMILY_SIZE} members.`);
  }
}

export const memberRules: CollectionRules<typeof memberCollection> = {
  collection: memberCollection,
  table: memberTable,
  redact: (reader, member) =>
    isAdult(reader) || reader.id === member.id ? member : { ...member, pointsBalance: 0 },

  assertWriteAllowed(caller, { before, after }) {
    if (before?.role === after?.role) return;
    if (after) assertCanManageRole(caller, after.role);
    if (!before) return assertFamilyHasRoom(caller);
    assertCanManageRole(caller, before.role);
    if (isLastParent(before, listMembers(caller))) {
      throw new ConflictError("last_parent", "A family needs a parent. Make someone else a parent first.");
    }
  },

  afterSave(scope, after, before) {
    if (!before || before.role === after.role) return;
    // Replies, invites and child-mode sessions depend on the role that the member had when they were made.
    deleteAssistantReplies(scope.database, after.id);
    deleteInvitesOfMember(scope.database, after.id);
    for (const sessionId of listChildModeSessionIds(scope.database, after)) revokeSession(scope, sessionId);
    if (isAdult(before) && !isAdult(after)) rotateFeedAddress(scope);
    updateRecord(scope, memberRules, after, { roleVersion: after.roleVersion + 1 });
  },

  beforeDelete(scope, member) {
    trackPersonalRecords(scope, member);
    if (isAdult(member)) rotateFeedAddress(scope);
    for (const sessionId of listSessionIdsOfMember(scope.database, member)) revokeSession(scope, sessionId);
  },
};

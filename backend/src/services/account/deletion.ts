import { isFamilyName, isLastParent } from "@wrenhouse/domain";
import type { AccountScope, AppContext, Caller } from "../../context";
import { ConflictError, NotFoundError, ValidationError } from "../../errors";
import {
  deleteFamilyRows,
  deleteUser,
  listFormerMemberRecords,
  requestCompaction,
  truncateWriteAheadLog,
} from "../../models/erasure";
import { listIdentitiesOfUser, type LinkedIdentity } from "../../models/identities";
import { findSessionMember } from "../auth/principal";
import { revokeUserSessions } from "../auth/sessions";
import { dashboardRules } from "../dashboards/dashboardRules";
import { listMembers, memberRules } from "../family/memberRules";
import { revokeAppleGrants } from "../identity/appleGrants";
import { listVisibleRecords } from "../records/recordQueries";
import { removeRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { erasePersonalRecords, erasePersonalReminders } from "./personalRecords";

/** `eraseRecords` returns the ids of the users to delete in the same transaction. */
async function runErasure(context: AppContext, eraseRecords: () => string[]): Promise<void> {
  const { database, clock } = context;
  const deletedIdentities: LinkedIdentity[] = [];
  database.transaction(() => {
    for (const userId of eraseRecords()) {
      deletedIdentities.push(...listIdentitiesOfUser(database, userId));
      deleteUser(database, userId);
    }
    requestCompaction(database, clock.now());
  });
  truncateWriteAheadLog(database);
  await revokeAppleGrants(context, deletedIdentities);
}

/** Shared events, tasks and recipes stay, without the member. */
export function eraseAccount(account: AccountScope): Promise<void> {
  const { session } = account;
  return runErasure(account, () => {
    const member = findSessionMember(account, session);
    if (member) {
      const scope = createFamilyScope(account, member.familyId);
      if (isLastParent(member, listMembers(scope))) {
        throw new ConflictError("last_parent", "First make someone else a parent, or delete the family.");
      }
      erasePersonalReminders(scope, member);
      removeRecord(scope, memberRules, member);
    }
    erasePersonalRecords(account, session.userId);
    return [session.userId];
  });
}

export function eraseFamily(caller: Caller, familyId: string, typedName: string): Promise<void> {
  const { database, family } = caller;
  if (familyId !== family.id) throw new NotFoundError("family");
  if (!isFamilyName(family, typedName))
    throw new ValidationError({ confirm: `Type ${family.name} to confirm` });

  return runErasure(caller, () => {
    const userIds = listMembers(caller).flatMap((member) => member.userId ?? []);
    for (const userId of userIds) revokeUserSessions(caller, userId);
    for (const dashboard of listVisibleRecords(caller, dashboardRules))
      removeRecord(caller, dashboardRules, dashboard);
    deleteFamilyRows(database, family.id);
    // An account that has records in an earlier family stays, so that its owner can still erase them.
    return userIds.filter((userId) => listFormerMemberRecords(database, userId).length === 0);
  });
}

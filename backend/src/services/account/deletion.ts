import { isFamilyName, isLastParent } from "@wrenhouse/domain";
import type { AccountScope, AppContext, Caller, FamilyScope } from "../../context";
import { ConflictError, NotFoundError, ValidationError } from "../../errors";
import { requestCompaction } from "../../models/compaction";
import { connectionTable } from "../../models/connections";
import type { Database } from "../../models/database";
import {
  deactivateFamily,
  deleteFamilyRowBatch,
  deleteUser,
  listFormerMemberRecords,
} from "../../models/erasure";
import { listIdentitiesOfUser, type LinkedIdentity } from "../../models/identities";
import { findMemberByUserId } from "../../models/members";
import { revokeUserSessions } from "../auth/sessions";
import { requestGrantRevocation } from "../connections/grantRevocations";
import { dashboardRules } from "../dashboards/dashboardRules";
import { listMembers, memberRules } from "../family/memberRules";
import { revokeAppleGrants } from "../identity/appleGrants";
import { writeInSteps } from "../records/batchedWrites";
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
  await revokeAppleGrants(context, deletedIdentities);
}

/** Shared events, tasks and recipes stay, without the member. */
export function eraseUserRecords(context: AppContext, userId: string): void {
  const member = findMemberByUserId(context.database, userId);
  if (member) {
    const scope = createFamilyScope(context, member.familyId);
    erasePersonalReminders(scope, member);
    removeRecord(scope, memberRules, member);
  }
  erasePersonalRecords(context, userId);
}

/** Ends all access to the family, and leaves most of its rows to delete. Returns the ids of its members' users. */
export function revokeFamilyAccess(scope: FamilyScope): string[] {
  const { database, family } = scope;
  const userIds = listMembers(scope).flatMap((member) => member.userId ?? []);
  for (const userId of userIds) revokeUserSessions(scope, userId);
  for (const dashboard of dashboardRules.table.list(database, family.id))
    removeRecord(scope, dashboardRules, dashboard);
  for (const connection of connectionTable.list(database, family.id))
    requestGrantRevocation(scope, connection);
  deactivateFamily(database, family.id);
  return userIds;
}

/** Deletes the rows that `revokeFamilyAccess` left, which would block other requests if one transaction did it. */
export function purgeFamily(database: Database, familyId: string): Promise<void> {
  return writeInSteps(database, () => deleteFamilyRowBatch(database, familyId));
}

export function eraseAccount(account: AccountScope): Promise<void> {
  const { userId } = account.session;
  const member = findMemberByUserId(account.database, userId);
  if (member && isLastParent(member, listMembers(createFamilyScope(account, member.familyId))))
    throw new ConflictError("last_parent", "First make someone else a parent, or delete the family.");

  return runErasure(account, () => {
    eraseUserRecords(account, userId);
    return [userId];
  });
}

export async function eraseFamily(caller: Caller, familyId: string, typedName: string): Promise<void> {
  const { database, family, logger } = caller;
  if (familyId !== family.id) throw new NotFoundError("family");
  if (!isFamilyName(family, typedName))
    throw new ValidationError({ confirm: `Type ${family.name} to confirm` });

  // An account that has records in an earlier family stays, so that its owner can still erase them.
  await runErasure(caller, () =>
    revokeFamilyAccess(caller).filter((userId) => listFormerMemberRecords(database, userId).length === 0),
  );
  // The erasure has committed, so a failure here must not tell the caller that the family still exists.
  await purgeFamily(database, familyId).catch((error: unknown) =>
    logger.error({ err: error }, "Purging a deleted family failed; the compaction job retries"),
  );
}

import { compareByCreation, isLastParent } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { requestCompaction } from "../../models/compaction";
import { deleteFamilyRow, deleteUser, listErasedIds } from "../../models/erasure";
import { findMemberByUserId } from "../../models/members";
import { listMembers, memberRules } from "../family/memberRules";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { eraseUserRecords, revokeFamilyAccess } from "./deletion";

/** A last parent had to name a successor before deleting their account, but the backup may predate that. */
function promoteSuccessor(context: AppContext, userId: string): void {
  const member = findMemberByUserId(context.database, userId);
  if (!member) return;
  const scope = createFamilyScope(context, member.familyId);
  const members = listMembers(scope).sort(compareByCreation);
  if (!isLastParent(member, members)) return;

  const successor = members.find((other) => other.role === "adult" && other.userId !== null);
  if (successor) updateRecord(scope, memberRules, successor, { role: "parent" });
  else context.logger.warn({ familyId: member.familyId }, "A restored family has no adult with an account");
}

/**
 * Erases the accounts and families that a restored backup holds although they were deleted after it was taken, and
 * any family whose deletion a crash interrupted.
 */
export function repeatRestoredErasures(context: AppContext): void {
  const { database, clock, logger } = context;
  const familyIds = listErasedIds(database, "families");
  const userIds = listErasedIds(database, "users");
  if (familyIds.length === 0 && userIds.length === 0) return;

  database.transaction(() => {
    for (const familyId of familyIds) {
      revokeFamilyAccess(createFamilyScope(context, familyId));
      deleteFamilyRow(database, familyId);
    }
    for (const userId of userIds) {
      promoteSuccessor(context, userId);
      eraseUserRecords(context, userId);
      deleteUser(database, userId);
    }
    requestCompaction(database, clock.now());
  });
  logger.info(
    { familyCount: familyIds.length, accountCount: userIds.length },
    "Repeated erasures after a restore or a crash",
  );
}

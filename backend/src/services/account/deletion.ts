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
import { findSessionMember } from "../auth/principal";
import { revokeUserSessions } from "../auth/sessions";
import { dashboardRules } from "../dashboards/dashboardRules";
import { listMembers, memberRules } from "../family/memberRules";
import { listVisibleRecords } from "../records/recordQueries";
import { removeRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";
import { erasePersonalRecords } from "./personalRecords";

function runErasure({ database, clock }: AppContext, erase: () => void): void {
  database.transaction(() => {
    erase();
    requestCompaction(database, clock.now());
  });
  truncateWriteAheadLog(database);
}

/** Shared events, tasks and recipes stay, without the member. */
export function eraseAccount(account: AccountScope): void {
  const { database, session } = account;
  runErasure(account, () => {
    const member = findSessionMember(account, session);
    if (member) {
      const scope = createFamilyScope(account, member.familyId);
      if (isLastParent(member, listMembers(scope))) {
        throw new ConflictError("last_parent", "First make someone else a parent, or delete the family.");
      }
      removeRecord(scope, memberRules, member);
    }
    erasePersonalRecords(account, session.userId);
    deleteUser(database, session.userId);
  });
}

export function eraseFamily(caller: Caller, familyId: string, typedName: string): void {
  const { database, family } = caller;
  if (familyId !== family.id) throw new NotFoundError("family");
  if (!isFamilyName(family, typedName))
    throw new ValidationError({ confirm: `Type ${family.name} to confirm` });

  runErasure(caller, () => {
    const userIds = listMembers(caller).flatMap((member) => member.userId ?? []);
    for (const userId of userIds) revokeUserSessions(caller, userId);
    for (const dashboard of listVisibleRecords(caller, dashboardRules))
      removeRecord(caller, dashboardRules, dashboard);
    deleteFamilyRows(database, family.id);
    // An account that has records in an earlier family stays, so that its owner can still erase them.
    for (const userId of userIds) {
      if (listFormerMemberRecords(database, userId).length === 0) deleteUser(database, userId);
    }
  });
}

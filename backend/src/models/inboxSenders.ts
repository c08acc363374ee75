import type { InboxSender, Member } from "@wrenhouse/domain";
import type { Database } from "./database";
import { memberTable } from "./members";
import { RecordTable } from "./recordTable";

export const inboxSenderTable = new RecordTable<InboxSender>("inbox_senders", {
  email: "scalar",
  memberId: "scalar",
});

/** Finds the member who signs in with `email`, or else the one who added it as a sender. */
export function findMemberBySenderAddress(
  database: Database,
  familyId: string,
  email: string,
): Member | undefined {
  const accountClauses = "WHERE family_id = ? AND user_id = (SELECT id FROM users WHERE email = ?)";
  const senderClauses = "WHERE id = (SELECT member_id FROM inbox_senders WHERE family_id = ? AND email = ?)";
  return (
    memberTable.select(database, accountClauses, familyId, email)[0] ??
    memberTable.select(database, senderClauses, familyId, email)[0]
  );
}

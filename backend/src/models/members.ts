import type { Member } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const memberTable = new RecordTable<Member>("members", {
  userId: "scalar",
  displayName: "scalar",
  role: "scalar",
  roleVersion: "scalar",
  color: "scalar",
  birthday: "scalar",
  pointsBalance: "scalar",
  hasPin: "boolean",
});

export function findMemberByUserId(database: Database, userId: string): Member | undefined {
  return memberTable.select(database, "WHERE user_id = ?", userId)[0];
}

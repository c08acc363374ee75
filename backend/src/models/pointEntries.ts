import type { PointEntry } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const pointEntryTable = new RecordTable<PointEntry>("point_entries", {
  memberId: "scalar",
  delta: "scalar",
  note: "scalar",
  reason: "scalar",
  refId: "scalar",
});

export function getLedgerBalance(database: Database, memberId: string): number {
  const sql = "SELECT sum(delta) FROM point_entries WHERE member_id = ?";
  return database.prepare<number | null>(sql).pluck().get(memberId) ?? 0;
}

export function findLatestPointEntry(
  database: Database,
  familyId: string,
  refId: string,
): PointEntry | undefined {
  const clauses = "WHERE family_id = ? AND ref_id = ? ORDER BY rowid DESC LIMIT 1";
  return pointEntryTable.select(database, clauses, familyId, refId)[0];
}

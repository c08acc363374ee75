import type { Dashboard } from "@wrenhouse/domain";
import type { Database } from "./database";
import { RecordTable } from "./recordTable";

export const dashboardTable = new RecordTable<Dashboard>("dashboards", {
  name: "scalar",
  lastSeenAt: "scalar",
});

export function insertDashboardToken(database: Database, dashboardId: string, tokenHash: string): void {
  database
    .prepare("INSERT INTO dashboard_tokens (dashboard_id, token_hash) VALUES (?, ?)")
    .run(dashboardId, tokenHash);
}

export function findDashboardByToken(database: Database, tokenHash: string): Dashboard | undefined {
  const clauses = "WHERE id = (SELECT dashboard_id FROM dashboard_tokens WHERE token_hash = ?)";
  return dashboardTable.select(database, clauses, tokenHash)[0];
}

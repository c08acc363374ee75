import type { MonthlyLimit } from "@wrenhouse/domain";
import type { Database } from "./database";

export interface UsageKey {
  familyId: string;
  /** "YYYY-MM" in the family's zone. */
  month: string;
  limit: MonthlyLimit;
}

export function getUseCount(database: Database, key: UsageKey): number {
  const sql = `SELECT use_count FROM monthly_usage
    WHERE family_id = @familyId AND month = @month AND plan_limit = @limit`;
  return database.prepare<number>(sql).pluck().get(key) ?? 0;
}

export function addToUseCount(database: Database, key: UsageKey, delta: number): void {
  const sql = `INSERT INTO monthly_usage (family_id, month, plan_limit, use_count)
    VALUES (@familyId, @month, @limit, @delta) ON CONFLICT DO UPDATE SET use_count = use_count + @delta`;
  database.prepare(sql).run({ ...key, delta });
}

import {
  buildNewRecord,
  deriveUsageId,
  describeReachedLimit,
  getDayAt,
  getMonthOf,
  PLAN_LIMITS,
  usageCollection,
} from "@wrenhouse/domain";
import type { Day, MonthlyLimit, PlanLimit } from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { HttpError } from "../../errors";
import { usageTable } from "../../models/monthlyUsage";
import type { CollectionRules } from "../records/collectionRules";
import { insertRecord, updateRecord } from "../records/recordStore";

export const usageRules: CollectionRules<typeof usageCollection> = {
  collection: usageCollection,
  table: usageTable,
};

/** The metered actions now running. Kept in memory, so that a crash charges nobody. */
const reservations = new Set<{ familyId: string; limit: MonthlyLimit }>();

/** Throws 402 if the family's plan does not allow a total of `requestedTotal`. */
export function assertWithinPlan({ family }: FamilyScope, limit: PlanLimit, requestedTotal: number): void {
  if (requestedTotal > PLAN_LIMITS[family.plan][limit]) {
    throw new HttpError(402, "plan_limit", describeReachedLimit(limit, family.plan), { limit });
  }
}

function findUsage({ database, family }: FamilyScope, today: Day) {
  return usageTable.find(database, family.id, deriveUsageId(family.id, today));
}

function recordUse(scope: FamilyScope, limit: MonthlyLimit, today: Day): void {
  const { family, clock } = scope;
  const usage = findUsage(scope, today);
  if (usage) {
    updateRecord(scope, usageRules, usage, { [limit]: usage[limit] + 1 });
    return;
  }
  const newUsage = buildNewRecord(
    usageCollection,
    {},
    {
      id: deriveUsageId(family.id, today),
      familyId: family.id,
      memberId: "",
      source: "app",
      nowMs: clock.now(),
    },
  );
  insertRecord(scope, usageRules, { ...newUsage, month: getMonthOf(today), [limit]: 1 });
}

/**
 * Counts one use of a monthly limit, unless `action` throws or `isChargeable` rejects its result. Running actions
 * count against the limit too, so that simultaneous calls cannot pass it.
 */
export async function runMeteredAction<T>(
  scope: FamilyScope,
  limit: MonthlyLimit,
  action: () => T | Promise<T>,
  isChargeable: (result: T) => boolean = () => true,
): Promise<T> {
  const { family, clock } = scope;
  const today = getDayAt(clock.now(), family.timeZone);
  const runningCount = [...reservations].filter(
    (other) => other.familyId === family.id && other.limit === limit,
  ).length;
  assertWithinPlan(scope, limit, (findUsage(scope, today)?.[limit] ?? 0) + runningCount + 1);

  const reservation = { familyId: family.id, limit };
  reservations.add(reservation);
  try {
    const result = await action();
    if (isChargeable(result)) recordUse(scope, limit, today);
    return result;
  } finally {
    reservations.delete(reservation);
  }
}

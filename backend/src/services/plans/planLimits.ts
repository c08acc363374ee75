import {
  describeReachedLimit,
  getDayAt,
  PLAN_LIMITS,
  type MonthlyLimit,
  type PlanLimit,
} from "@wrenhouse/domain";
import type { FamilyScope } from "../../context";
import { HttpError } from "../../errors";
import { addToUseCount, getUseCount, type UsageKey } from "../../models/monthlyUsage";

/** Throws 402 if the family's plan does not allow a total of `requestedTotal`. */
export function assertWithinPlan({ family }: FamilyScope, limit: PlanLimit, requestedTotal: number): void {
  if (requestedTotal > PLAN_LIMITS[family.plan][limit]) {
    throw new HttpError(402, "plan_limit", describeReachedLimit(limit, family.plan), { limit });
  }
}

function getUsageKey({ family, clock }: FamilyScope, limit: MonthlyLimit): UsageKey {
  return {
    familyId: family.id,
    month: getDayAt(clock.now(), family.timeZone).slice(0, "YYYY-MM".length),
    limit,
  };
}

/**
 * Counts one use of a monthly limit. The use is reserved before `action` runs, so that simultaneous calls cannot
 * pass the limit, and is refunded if `action` throws or `isChargeable` rejects its result.
 */
export async function runMeteredAction<T>(
  scope: FamilyScope,
  limit: MonthlyLimit,
  action: () => T | Promise<T>,
  isChargeable: (result: T) => boolean = () => true,
): Promise<T> {
  const key = getUsageKey(scope, limit);
  assertWithinPlan(scope, limit, getUseCount(scope.database, key) + 1);
  addToUseCount(scope.database, key, 1);
  let isCharged = false;
  try {
    const result = await action();
    isCharged = isChargeable(result);
    return result;
  } finally {
    if (!isCharged) addToUseCount(scope.database, key, -1);
  }
}

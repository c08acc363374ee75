import { useQuery } from "@tanstack/react-query";
import {
  deriveUsageId,
  familyCollection,
  PLAN_LIMITS,
  usageCollection,
  type MonthlyLimit,
} from "@wrenhouse/domain";
import { useDevice } from "./useDevice";
import { useHousehold } from "./useHousehold";
import { useToday } from "./useNow";
import { useRecord } from "./useRecords";
import { useIsOnline, useSyncEngine } from "./useSyncEngine";

export function useMonthlyAllowance(limit: MonthlyLimit) {
  const { family } = useHousehold();
  const usedCount = useRecord(usageCollection, deriveUsageId(family.id, useToday()))?.[limit] ?? 0;
  const maximum = PLAN_LIMITS[family.plan][limit];
  return { usedCount, maximum, remainingCount: Math.max(0, maximum - usedCount) };
}

/** For a parent. `buyPremium` and `restorePurchase` resolve to whether the store gave a proof. */
export function usePurchases() {
  const { billing } = useDevice();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  // Asked first, so that nobody pays for a purchase that this server cannot verify.
  const { data: availability } = useQuery({
    queryKey: ["purchase availability"],
    queryFn: () => engine.connection.get<{ isAvailable: boolean }>("/purchases/availability"),
    enabled: billing !== undefined && isOnline,
  });

  async function redeemProof(proof: string | null | undefined): Promise<boolean> {
    if (!proof) return false;
    await engine.connection.post("/purchases", { proof });
    await engine.pull([familyCollection]);
    return true;
  }

  const restorePurchase = async () => redeemProof(await billing?.restore());

  async function buyPremium() {
    // The store already has the subscription if its proof failed to reach the server earlier.
    const isAlreadyPaid = (await billing?.getPlan()) === "premium";
    return isAlreadyPaid ? restorePurchase() : redeemProof(await billing?.purchase("premium"));
  }

  return { isAvailable: billing ? availability?.isAvailable : false, buyPremium, restorePurchase };
}

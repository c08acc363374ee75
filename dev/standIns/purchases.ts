import { DAY_MS, type Clock } from "@wrenhouse/domain";
import type { StandIn } from "./standIn";

/** Accepts any proof as a subscription that keeps renewing. */
export function createPurchaseStandIn(clock: Clock): StandIn {
  const verifyProof = (proof: string) =>
    Promise.resolve({ transactionId: proof, paidUntilMs: clock.now() + 30 * DAY_MS });
  return { createAdapters: () => ({ purchaseVerifier: { verifyProof } }) };
}

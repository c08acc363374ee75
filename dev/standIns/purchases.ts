import { DAY_MS } from "@wrenhouse/domain";
import type { StandIn } from "./standIn";

/** Accepts any proof as a subscription that keeps renewing. */
export const purchaseStandIn: StandIn = {
  createAdapters: () => ({
    purchaseVerifier: {
      verifyProof: (proof) =>
        Promise.resolve({ transactionId: proof, paidUntilMs: Date.now() + 30 * DAY_MS }),
    },
  }),
};

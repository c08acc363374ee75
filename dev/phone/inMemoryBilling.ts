import type { Billing } from "@wrenhouse/mobile/src/device/billing";

/** A store in which every purchase succeeds and costs nothing. */
export function createInMemoryBilling(createId: () => string): Billing {
  let proof: string | null = null;
  return {
    getPlan: () => Promise.resolve(proof === null ? "free" : "premium"),
    purchase() {
      proof = createId();
      return Promise.resolve(proof);
    },
    restore: () => Promise.resolve(proof),
  };
}

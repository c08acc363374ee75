import type { Plan } from "@wrenhouse/domain";

/** The platform's store. A proof is opaque here: the server verifies it, and alone decides the family's plan. */
export interface Billing {
  /** Returns the plan that this device's store account pays for. */
  getPlan: () => Promise<Plan>;
  /** Resolves to the proof of purchase, or to null if the user cancelled. */
  purchase: (plan: Plan) => Promise<string | null>;
  /** Resolves to the proof of an earlier purchase, or to null if there is none. */
  restore: () => Promise<string | null>;
}

import type { Plan } from "@wrenhouse/domain";
import type { AppContext, Caller } from "../../context";
import { ConflictError } from "../../errors";
import {
  deactivatePurchase,
  findBasePlan,
  findPurchase,
  hasActivePurchase,
  listPurchasesDueForRenewal,
  saveActivePurchase,
  saveBasePlan,
} from "../../models/purchases";
import type { Purchase } from "../../models/purchases";
import { familyRules } from "../family/familyRules";
import { saveIdempotencyKey } from "../records/idempotency";
import { updateRecord } from "../records/recordStore";
import { createFamilyScope } from "../scopes";

/** Runs `change` on the family's purchases or base plan, then derives its plan from them. Nothing is deleted. */
function changeEntitlements(context: AppContext, familyId: string, change: () => void): Plan {
  const { database } = context;
  return database.transaction(() => {
    const scope = createFamilyScope(context, familyId);
    if (!hasActivePurchase(database, familyId)) saveBasePlan(database, familyId, scope.family.plan);
    change();
    const plan = hasActivePurchase(database, familyId)
      ? "premium"
      : (findBasePlan(database, familyId) ?? "free");
    return updateRecord(scope, familyRules, scope.family, { plan }).plan;
  });
}

/** For the operator. Returns the resulting plan, which stays premium while a purchase is active. */
export function setBasePlan(context: AppContext, familyId: string, plan: Plan): Plan {
  return changeEntitlements(context, familyId, () => saveBasePlan(context.database, familyId, plan));
}

/** Serves both buying and restoring. */
export async function redeemPurchase(caller: Caller, proof: string): Promise<{ plan: Plan }> {
  const { adapters, database, family, clock } = caller;
  if (!adapters.purchaseVerifier)
    throw new ConflictError("purchases_unavailable", "Purchases aren't available on this server.");

  const verified = await adapters.purchaseVerifier.verifyProof(proof);
  if (!verified || verified.paidUntilMs <= clock.now()) {
    throw new ConflictError("invalid_purchase", "The store has no active subscription for that purchase.");
  }
  const earlierPurchase = findPurchase(database, verified.transactionId);
  if (earlierPurchase && earlierPurchase.familyId !== family.id) {
    throw new ConflictError("purchase_in_use", "That subscription already belongs to another family.");
  }
  const plan = changeEntitlements(caller, family.id, () => {
    saveActivePurchase(database, { ...verified, familyId: family.id, proof });
    saveIdempotencyKey(caller);
  });
  return { plan };
}

async function renewPurchase(context: AppContext, purchase: Purchase): Promise<void> {
  const { adapters, database, clock } = context;
  const paidUntilMs = (await adapters.purchaseVerifier?.verifyProof(purchase.proof))?.paidUntilMs ?? 0;
  changeEntitlements(context, purchase.familyId, () => {
    if (paidUntilMs > clock.now()) saveActivePurchase(database, { ...purchase, paidUntilMs });
    else deactivatePurchase(database, purchase.transactionId);
  });
}

/** Asks the store about each purchase whose period has ended. While the store cannot be asked, the plan stays. */
export async function renewPurchases(context: AppContext): Promise<void> {
  for (const purchase of listPurchasesDueForRenewal(context.database, context.clock.now())) {
    await renewPurchase(context, purchase).catch(() =>
      context.logger.warn({ familyId: purchase.familyId }, "Purchase renewal check failed"),
    );
  }
}

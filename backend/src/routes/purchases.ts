import { z } from "zod";
import { redeemPurchase } from "../services/plans/subscriptions";
import { defineRoute } from "./route";

const MAX_PROOF_LENGTH = 20_000;

export const purchaseEndpoints = [
  defineRoute({
    method: "get",
    path: "/purchases/availability",
    access: "parent",
    handle: ({ adapters }) => ({ isAvailable: adapters.purchaseVerifier !== undefined }),
  }),
  defineRoute({
    method: "post",
    path: "/purchases",
    access: "parent",
    bodySchema: z.object({ proof: z.string().min(1).max(MAX_PROOF_LENGTH) }),
    handle: (caller, { body }) => redeemPurchase(caller, body.proof),
    replay: ({ family }) => ({ plan: family.plan }),
  }),
];

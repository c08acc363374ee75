import { z } from "zod";
import { createRequiredLineSchema, defineCollection, idSchema, type RecordOf } from "../records";

export const MAX_REWARD_COST = 100_000;
export const DEFAULT_REWARD_EMOJI = "🎁";
const MAX_REWARD_STOCK = 10_000;
const MAX_EMOJI_LENGTH = 16;
const COST_MESSAGE = `Use a whole number from 1 to ${MAX_REWARD_COST}`;
const STOCK_MESSAGE = `Use a whole number from 0 to ${MAX_REWARD_STOCK}, or leave it empty`;

export const rewardCollection = defineCollection({
  name: "rewards",
  entity: "reward",
  fieldsSchema: z.object({
    name: createRequiredLineSchema("Enter a name"),
    emoji: z.emoji("Choose a picture").max(MAX_EMOJI_LENGTH).default(DEFAULT_REWARD_EMOJI),
    cost: z.int(COST_MESSAGE).min(1, COST_MESSAGE).max(MAX_REWARD_COST, COST_MESSAGE),
    /** Null is unlimited. */
    stock: z
      .int(STOCK_MESSAGE)
      .min(0, STOCK_MESSAGE)
      .max(MAX_REWARD_STOCK, STOCK_MESSAGE)
      .nullable()
      .default(null),
    active: z.boolean().default(true),
  }),
  getInitialState: () => ({}),
});
export type Reward = RecordOf<typeof rewardCollection>;

interface RedemptionState {
  status: "requested" | "approved" | "declined";
  /** Differs from `memberId` when an adult redeemed for a child. */
  createdBy: string | null;
  decidedBy: string | null;
  decidedAt: string | null;
}

export const redemptionCollection = defineCollection({
  name: "redemptions",
  entity: "redemption",
  isWritableByChildren: true,
  fieldsSchema: z.object({ rewardId: idSchema, memberId: idSchema }),
  getInitialState: ({ memberId }): RedemptionState => ({
    status: "requested",
    createdBy: memberId,
    decidedBy: null,
    decidedAt: null,
  }),
});
export type Redemption = RecordOf<typeof redemptionCollection>;

import type { Redemption, Reward } from "@wrenhouse/domain";
import { RecordTable } from "./recordTable";

export const rewardTable = new RecordTable<Reward>("rewards", {
  name: "scalar",
  emoji: "scalar",
  cost: "scalar",
  stock: "scalar",
  active: "boolean",
});

export const redemptionTable = new RecordTable<Redemption>("redemptions", {
  rewardId: "scalar",
  memberId: "scalar",
  status: "scalar",
  createdBy: "scalar",
  decidedBy: "scalar",
  decidedAt: "scalar",
});

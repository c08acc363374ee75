import {
  isAdult,
  memberCollection,
  redemptionCollection,
  rewardCollection,
  toInstant,
} from "@wrenhouse/domain";
import type { Redemption } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import { ConflictError, ForbiddenError } from "../../errors";
import { getLedgerBalance } from "../../models/pointEntries";
import { redemptionTable, rewardTable } from "../../models/rewards";
import type { CollectionRules } from "../records/collectionRules";
import { createRecord } from "../records/recordCommands";
import { getRecord } from "../records/recordQueries";
import { updateRecord } from "../records/recordStore";
import { postPointEntry } from "./ledger";

export const rewardRules: CollectionRules<typeof rewardCollection> = {
  collection: rewardCollection,
  table: rewardTable,
};

export const redemptionRules: CollectionRules<typeof redemptionCollection> = {
  collection: redemptionCollection,
  table: redemptionTable,
  references: [
    { field: "rewardId", target: rewardCollection, onDelete: "cascade" },
    { field: "memberId", target: memberCollection, onDelete: "cascade" },
    { field: "createdBy", target: memberCollection },
    { field: "decidedBy", target: memberCollection },
  ],
  canRead: (member, redemption) => isAdult(member) || redemption.memberId === member.id,

  assertWriteAllowed(caller, { after }) {
    if (!after) return;
    if (!isAdult(caller.member) && after.memberId !== caller.member.id) throw new ForbiddenError();
    if (!getRecord(caller, rewardRules, after.rewardId).active) {
      throw new ConflictError("reward_inactive", "That reward isn't available right now.");
    }
  },
};

/** A request holds no points and no stock: both are checked at approval. An adult may name another member. */
export function requestRedemption(caller: Caller, body: object): Redemption {
  return createRecord(caller, redemptionRules, { memberId: caller.member.id, ...body });
}

function debitPointsAndStock(caller: Caller, { id, memberId, rewardId }: Redemption): void {
  const reward = getRecord(caller, rewardRules, rewardId);
  const balance = getLedgerBalance(caller.database, memberId);
  if (balance < reward.cost) {
    throw new ConflictError(
      "not_enough_points",
      `There are not enough points yet: ${balance} of ${reward.cost}.`,
    );
  }
  if (reward.stock === 0) throw new ConflictError("out_of_stock", "That reward is out of stock.");

  postPointEntry(caller, {
    memberId,
    delta: -reward.cost,
    note: reward.name,
    reason: "redemption",
    refId: id,
  });
  if (reward.stock !== null) updateRecord(caller, rewardRules, reward, { stock: reward.stock - 1 });
}

/** The same decision again changes nothing, so that two adults who both approve cause one debit. */
export function decideRedemption(caller: Caller, id: string, status: "approved" | "declined"): Redemption {
  return caller.database.transaction(() => {
    const redemption = getRecord(caller, redemptionRules, id);
    if (redemption.status === status) return redemption;
    if (redemption.status !== "requested") {
      throw new ConflictError("redemption_decided", `This request was already ${redemption.status}.`);
    }
    if (status === "approved") debitPointsAndStock(caller, redemption);
    return updateRecord(caller, redemptionRules, redemption, {
      status,
      decidedBy: caller.member.id,
      decidedAt: toInstant(caller.clock.now()),
    });
  });
}

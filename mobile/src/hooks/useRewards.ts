import { compareByCreation, isAdult, rewardCollection, type Reward } from "@wrenhouse/domain";
import { useHousehold } from "./useHousehold";
import { useRecords } from "./useRecords";

/** Returns the catalogue, cheapest first. Inactive rewards are listed only for adults. */
export function useRewards(): Reward[] {
  const { currentMember } = useHousehold();
  return useRecords(rewardCollection)
    .filter((reward) => reward.active || isAdult(currentMember))
    .sort((left, right) => left.cost - right.cost || compareByCreation(left, right));
}

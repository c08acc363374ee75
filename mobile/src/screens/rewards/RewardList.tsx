import { compareByCreation, redemptionCollection, sumPoints } from "@wrenhouse/domain";
import type { Member, Reward } from "@wrenhouse/domain";
import { ListCard } from "../../components/ListCard";
import { usePointEntries } from "../../hooks/usePointEntries";
import { useRecords } from "../../hooks/useRecords";
import { RewardRow } from "./RewardRow";

/** Shows `member`'s progress toward each reward, and redeems for that member. */
export function RewardList({ rewards, member }: { rewards: Reward[]; member: Member }) {
  const balance = sumPoints(usePointEntries(member.id));
  const redemptions = useRecords(redemptionCollection)
    .filter((redemption) => redemption.memberId === member.id)
    .sort(compareByCreation);
  const latestByRewardId = new Map(redemptions.map((redemption) => [redemption.rewardId, redemption]));
  return (
    <ListCard>
      {rewards.map((reward) => (
        <RewardRow
          key={reward.id}
          reward={reward}
          member={member}
          balance={balance}
          latestRedemption={latestByRewardId.get(reward.id)}
        />
      ))}
    </ListCard>
  );
}

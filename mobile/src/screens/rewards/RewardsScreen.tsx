import { isAdult, rewardCollection } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { Chip } from "../../controls/Chip";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FloatingButton } from "../../controls/FloatingButton";
import { Row } from "../../components/layout";
import { Screen } from "../../components/Screen";
import { usePendingApprovals } from "../../hooks/useApprovals";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsLoaded } from "../../hooks/useRecords";
import { useRewards } from "../../hooks/useRewards";
import type { ScreenProps } from "../../routeParams";
import { RedemptionApprovalCard } from "../tasks/ApprovalCards";
import { PointsBanner } from "./PointsBanner";
import { RewardList } from "./RewardList";

function EmptyCatalog({ canManage }: { canManage: boolean }) {
  const message = canManage
    ? "Tap + to add something worth saving up for, like choosing the movie."
    : "Ask a grown-up to add something to save up for.";
  return useIsLoaded(rewardCollection) ? (
    <EmptyView icon="gift" title="No rewards yet" message={message} />
  ) : (
    <LoadingView />
  );
}

export function RewardsScreen({ navigation }: ScreenProps<"Rewards">) {
  const { members, currentMember } = useHousehold();
  const rewards = useRewards();
  const { redemptions } = usePendingApprovals();
  const [selectedId, setSelectedId] = useState<string>();
  const canManage = isAdult(currentMember);
  const earners = canManage ? members.filter((member) => !isAdult(member) || member.pointsBalance !== 0) : [];
  const member = earners.find(({ id }) => id === selectedId) ?? earners[0] ?? currentMember;
  const openHistory = () => navigation.navigate("PointHistory", { memberId: member.id });

  return (
    <Screen
      title="Rewards"
      headerActions={
        <Button label="History" icon="time-outline" variant="secondary" isCompact onPress={openHistory} />
      }
      floatingButtons={
        canManage && (
          <FloatingButton
            icon="add"
            label="Add reward"
            onPress={() => navigation.navigate("RewardEditor", {})}
          />
        )
      }
    >
      {earners.length > 0 && (
        <Row isWrapping role="radiogroup" aria-label="Whose points">
          {earners.map((earner) => (
            <Chip
              key={earner.id}
              role="radio"
              label={earner.displayName}
              detail={String(earner.pointsBalance)}
              leading={<Avatar member={earner} />}
              isSelected={earner === member}
              onPress={() => setSelectedId(earner.id)}
            />
          ))}
        </Row>
      )}
      <PointsBanner member={member} onPress={openHistory} />
      {redemptions.map((redemption) => (
        <RedemptionApprovalCard key={redemption.id} redemption={redemption} />
      ))}
      {rewards.length > 0 ? (
        <RewardList rewards={rewards} member={member} />
      ) : (
        <EmptyCatalog canManage={canManage} />
      )}
    </Screen>
  );
}

import { describeError } from "@wrenhouse/client";
import { formatElapsed, memberCollection, rewardCollection } from "@wrenhouse/domain";
import type { Redemption, Task } from "@wrenhouse/domain";
import { Avatar, Card, Text } from "@wrenhouse/ui";
import { useState, type ReactNode } from "react";
import { Column, Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { useApprovalActions } from "../../hooks/useApprovals";
import { useNow } from "../../hooks/useNow";
import { useRecord } from "../../hooks/useRecords";
import { PointsPill } from "./PointsPill";
import { TaskDecisionButtons } from "./TaskDecisionButtons";

interface ApprovalCardProps {
  memberId: string | null;
  /** Follows the member's name, as in "finished Tidy bedroom". */
  summary: string;
  requestedAt: string;
  points: number;
  children: ReactNode;
}

function ApprovalCard({ memberId, summary, requestedAt, points, children }: ApprovalCardProps) {
  const member = useRecord(memberCollection, memberId);
  const nowMs = useNow();
  return (
    <Card>
      <Row gap="md">
        {member && <Avatar member={member} size={32} />}
        <Column isFlexible>
          <Text variant="label">
            {member?.displayName ?? "Someone"} {summary}
          </Text>
          <Text variant="caption" color="secondary">
            {formatElapsed(requestedAt, nowMs)}
          </Text>
        </Column>
        <PointsPill points={points} />
      </Row>
      {children}
    </Card>
  );
}

export function TaskApprovalCard({ task }: { task: Task }) {
  return (
    <ApprovalCard
      memberId={task.assigneeId}
      summary={`finished ${task.title}`}
      requestedAt={task.completedAt ?? task.editedAt}
      points={task.points}
    >
      <TaskDecisionButtons task={task} />
    </ApprovalCard>
  );
}

export function RedemptionApprovalCard({ redemption }: { redemption: Redemption }) {
  const reward = useRecord(rewardCollection, redemption.rewardId);
  const { decideRedemption } = useApprovalActions();
  const [refusalMessage, setRefusalMessage] = useState<string>();
  if (!reward) return null;

  const approveRedemption = () =>
    decideRedemption(redemption.id, "approve").catch((error) => setRefusalMessage(describeError(error)));
  return (
    <ApprovalCard
      memberId={redemption.memberId}
      summary={`would like ${reward.name}`}
      requestedAt={redemption.createdAt}
      points={reward.cost}
    >
      {refusalMessage !== undefined && <Notice tone="danger" message={refusalMessage} />}
      <Row>
        <OnlineButton
          label="Decline"
          accessibilityLabel={`Decline ${reward.name}`}
          variant="secondary"
          isFlexible
          onPress={() => decideRedemption(redemption.id, "decline")}
        />
        <OnlineButton
          label="Approve"
          accessibilityLabel={`Approve ${reward.name}`}
          isFlexible
          onPress={approveRedemption}
        />
      </Row>
    </ApprovalCard>
  );
}

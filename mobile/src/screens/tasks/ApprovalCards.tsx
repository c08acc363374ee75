import { describeError } from "@wrenhouse/client";
import {
  formatCount,
  formatDayOrInstant,
  formatElapsed,
  getDayOf,
  joinDetails,
  memberCollection,
  rewardCollection,
  sumPoints,
} from "@wrenhouse/domain";
import type { Redemption, Task } from "@wrenhouse/domain";
import { Avatar, Card, Text } from "@wrenhouse/ui";
import { useState, type ReactNode } from "react";
import { Column, Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { useApprovalActions } from "../../hooks/useApprovals";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow, useToday } from "../../hooks/useNow";
import { usePointEntries } from "../../hooks/usePointEntries";
import { useRecord } from "../../hooks/useRecords";
import { PointsPill } from "./PointsPill";
import { TaskDecisionButtons } from "./TaskDecisionButtons";

interface ApprovalCardProps {
  memberId: string | null;
  /** Follows the member's name, as in "finished Tidy bedroom". */
  summary: string;
  requestedAt: string;
  /** Follows the time of the request. */
  remark?: string;
  points: number;
  children: ReactNode;
}

function ApprovalCard({ memberId, summary, requestedAt, remark, points, children }: ApprovalCardProps) {
  const member = useRecord(memberCollection, memberId);
  const { family } = useHousehold();
  const today = useToday();
  const nowMs = useNow();
  // The day is what tells apart several instances of one daily chore.
  const timeText =
    getDayOf(requestedAt, family.timeZone) === today
      ? formatElapsed(requestedAt, nowMs)
      : formatDayOrInstant(requestedAt, today, family);
  return (
    <Card>
      <Row gap="md">
        {member && <Avatar member={member} size={32} />}
        <Column isFlexible>
          <Text variant="label">
            {member?.displayName ?? "Someone"} {summary}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(timeText, remark)}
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
  const balance = sumPoints(usePointEntries(redemption.memberId));
  const [refusal, setRefusal] = useState<{ message: string; balance: number }>();
  if (!reward) return null;

  const approveRedemption = () =>
    decideRedemption(redemption.id, "approve").catch((error) =>
      setRefusal({ message: describeError(error), balance }),
    );
  return (
    <ApprovalCard
      memberId={redemption.memberId}
      summary={`would like ${reward.name}`}
      requestedAt={redemption.createdAt}
      remark={`Has ${formatCount(balance, "point")}`}
      points={reward.cost}
    >
      {refusal?.balance === balance && <Notice tone="danger" message={refusal.message} />}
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

import { useState } from "react";
import { Button } from "../../controls/Button";
import { Column } from "../../components/layout";
import { OnlineButton } from "../../components/OnlineButton";
import { useApprovalActions, usePendingApprovals } from "../../hooks/useApprovals";
import { RedemptionApprovalCard, TaskApprovalCard } from "./ApprovalCards";

/** Finished tasks and reward requests that wait for an adult. Past `collapsedCount`, a button shows the rest. */
export function ApprovalQueue({ collapsedCount = Infinity }: { collapsedCount?: number }) {
  const { tasks, redemptions, count } = usePendingApprovals();
  const { decideTask } = useApprovalActions();
  const [isExpanded, setIsExpanded] = useState(false);
  if (count === 0) return null;

  const cards = [
    ...tasks.map((task) => <TaskApprovalCard key={task.id} task={task} />),
    ...redemptions.map((redemption) => (
      <RedemptionApprovalCard key={redemption.id} redemption={redemption} />
    )),
  ];
  const visibleCards = isExpanded ? cards : cards.slice(0, collapsedCount);
  return (
    <Column gap="sm">
      {tasks.length > 1 && visibleCards.length >= tasks.length && (
        <OnlineButton
          label={`Approve all ${tasks.length} chores`}
          icon="checkmark-done"
          variant="secondary"
          onPress={() => Promise.all(tasks.map(({ id }) => decideTask(id, "approve")))}
        />
      )}
      {visibleCards}
      {count > collapsedCount && (
        <Button
          label={isExpanded ? "Show fewer" : `${count - collapsedCount} more to approve`}
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

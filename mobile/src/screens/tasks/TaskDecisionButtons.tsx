import { useNavigation } from "@react-navigation/native";
import type { Task } from "@wrenhouse/domain";
import { Row } from "../../components/layout";
import { OnlineButton } from "../../components/OnlineButton";
import { useApprovalActions } from "../../hooks/useApprovals";

export function TaskDecisionButtons({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { decideTask } = useApprovalActions();
  return (
    <Row>
      <OnlineButton
        label="Reject"
        accessibilityLabel={`Reject ${task.title}`}
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate("TaskRejection", { taskId: task.id })}
      />
      <OnlineButton
        label="Approve"
        accessibilityLabel={`Approve ${task.title}`}
        isFlexible
        onPress={() => decideTask(task.id, "approve")}
      />
    </Row>
  );
}

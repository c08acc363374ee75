import { memberCollection, taskCollection, taskRejectionSchema } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { useApprovalActions } from "../../hooks/useApprovals";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";

export function TaskRejectionScreen({ route }: ScreenProps<"TaskRejection">) {
  const { taskId } = route.params;
  const task = useRecord(taskCollection, taskId);
  const assignee = useRecord(memberCollection, task?.assigneeId);
  const { decideTask } = useApprovalActions();
  const form = useSchemaForm(taskRejectionSchema, { reason: null }, (body) =>
    decideTask(taskId, "reject", body),
  );
  if (!task) return <MissingRecordScreen noun="task" />;

  return (
    <FormScreen
      frame={{ title: "Send it back", submitLabel: "Send back", needsConnection: true }}
      form={form}
    >
      <Text color="secondary">
        “{task.title}” goes back to {assignee?.displayName ?? "the list"}, to be done again.
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label="What still needs doing?"
        hint="Optional. It shows on the task."
        autoFocus
        onSubmitEditing={() => void form.submit()}
      />
    </FormScreen>
  );
}

import { taskCollection } from "@wrenhouse/domain";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../navigation/screenRegistry";
import { TaskForm } from "./TaskForm";

export function TaskEditorScreen({ route }: ScreenProps<"TaskEditor">) {
  const { taskId, dueAt = null } = route.params;
  return (
    <RecordEditor
      collection={taskCollection}
      recordId={taskId}
      noun="task"
      Form={TaskForm}
      newRecordValues={{ dueAt }}
    />
  );
}

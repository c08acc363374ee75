import { taskCollection, type TaskFields } from "@wrenhouse/domain";
import type { RecordFormProps } from "../../components/form/FormScreen";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../routeParams";
import { TaskForm } from "./TaskForm";

function NewTaskForm(props: RecordFormProps<TaskFields>) {
  return <TaskForm {...props} allowsCopies />;
}

export function TaskEditorScreen({ route }: ScreenProps<"TaskEditor">) {
  const { taskId, dueAt = null } = route.params;
  return (
    <RecordEditor
      collection={taskCollection}
      recordId={taskId}
      noun="task"
      Form={taskId === undefined ? NewTaskForm : TaskForm}
      newRecordValues={{ dueAt }}
    />
  );
}

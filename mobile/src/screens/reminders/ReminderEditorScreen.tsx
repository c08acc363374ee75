import { reminderCollection } from "@wrenhouse/domain";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../routeParams";
import { ReminderForm } from "./ReminderForm";

export function ReminderEditorScreen({ route }: ScreenProps<"ReminderEditor">) {
  return (
    <RecordEditor
      collection={reminderCollection}
      recordId={route.params.reminderId}
      noun="reminder"
      Form={ReminderForm}
    />
  );
}

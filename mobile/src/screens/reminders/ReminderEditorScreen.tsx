import { reminderCollection } from "@wrenhouse/domain";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../navigation/screenRegistry";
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

import { reminderCollection, type FieldsOf } from "@wrenhouse/domain";
import { useWatch } from "react-hook-form";
import { MultipleChoiceField, SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { OptionalDateField } from "../../components/form/OptionalDateField";
import { REPEAT_OPTIONS, WeekdaysField } from "../../components/form/RepeatFields";
import { TextField } from "../../components/form/TextField";
import { useMemberOptions } from "../../components/form/useMemberOptions";
import { useSchemaForm } from "../../components/form/useSchemaForm";

export type ReminderFields = FieldsOf<typeof reminderCollection>;

const BLANK_REMINDER: ReminderFields = {
  title: "",
  remindAt: null,
  memberIds: [],
  repeat: "none",
  weekdays: [],
  snoozedUntil: null,
  doneAt: null,
};

export function ReminderForm({ frame, initialValues, onSubmit }: RecordFormProps<ReminderFields>) {
  const form = useSchemaForm(
    reminderCollection.fieldsSchema,
    { ...BLANK_REMINDER, ...initialValues },
    // A new time makes an earlier snooze or tick obsolete.
    (fields) =>
      onSubmit(
        fields.remindAt === initialValues.remindAt ? fields : { ...fields, snoozedUntil: null, doneAt: null },
      ),
  );
  const { control } = form;
  const [remindAt, repeat] = useWatch({ control, name: ["remindAt", "repeat"] });
  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={control} name="title" label="Title" autoFocus={!initialValues.title} />
      <OptionalDateField control={control} name="remindAt" label="When" allowsTime />
      <MultipleChoiceField control={control} name="memberIds" label="For" options={useMemberOptions()} />
      {remindAt !== null && (
        <SingleChoiceField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
      )}
      {remindAt !== null && repeat === "weekly" && (
        <WeekdaysField control={control} name="weekdays" label="On" />
      )}
    </FormScreen>
  );
}

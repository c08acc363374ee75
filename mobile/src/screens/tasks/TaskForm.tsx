import { taskCollection, type TaskFields } from "@wrenhouse/domain";
import { useWatch } from "react-hook-form";
import { MultipleChoiceField, SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { OptionalDateField } from "../../components/form/OptionalDateField";
import { REPEAT_OPTIONS, WeekdaysField } from "../../components/form/RepeatFields";
import { SwitchField } from "../../components/form/SwitchField";
import { IntegerField, TextField } from "../../components/form/TextField";
import { useMemberOptions } from "../../components/form/useMemberOptions";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useHousehold } from "../../hooks/useHousehold";
import { describeTurnOrder, UNASSIGNED_LABEL } from "./describeTask";

const BLANK_TASK: TaskFields = {
  title: "",
  assigneeId: null,
  dueAt: null,
  points: 0,
  repeat: "none",
  weekdays: [],
  rotation: [],
  requiresApproval: false,
};

function clearHiddenFields(fields: TaskFields): TaskFields {
  return {
    ...fields,
    weekdays: fields.repeat === "weekly" ? fields.weekdays : [],
    rotation: fields.repeat === "none" ? [] : fields.rotation,
  };
}

export function TaskForm({ frame, initialValues, onSubmit }: RecordFormProps<TaskFields>) {
  const { members } = useHousehold();
  const memberOptions = useMemberOptions();
  const form = useSchemaForm(taskCollection.fieldsSchema, { ...BLANK_TASK, ...initialValues }, (fields) =>
    onSubmit(clearHiddenFields(fields)),
  );
  const { control } = form;
  const [dueAt, repeat, rotation] = useWatch({ control, name: ["dueAt", "repeat", "rotation"] });
  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={control} name="title" label="Title" autoFocus={!initialValues.title} />
      <SingleChoiceField
        control={control}
        name="assigneeId"
        label="For"
        options={[...memberOptions, { value: null, label: UNASSIGNED_LABEL }]}
      />
      <OptionalDateField
        control={control}
        name="dueAt"
        label="Due"
        hint={dueAt === null && repeat !== "none" ? "With no date, it starts today." : undefined}
        allowsTime
      />
      <SingleChoiceField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
      {repeat === "weekly" && <WeekdaysField control={control} name="weekdays" label="On" />}
      {repeat !== "none" && members.length > 1 && (
        <MultipleChoiceField
          control={control}
          name="rotation"
          label="Take turns"
          hint={rotation.length > 1 ? describeTurnOrder(rotation, members) : "Choose two or more, in order."}
          options={memberOptions}
        />
      )}
      <IntegerField control={control} name="points" label="Points" blankValue={0} />
      <SwitchField
        control={control}
        name="requiresApproval"
        label="Needs approval"
        hint="A child gets the points once a grown-up has checked."
      />
    </FormScreen>
  );
}

import {
  alignDueAtToWeekdays,
  applySeriesDefaults,
  formatDayOrInstant,
  isAdult,
  memberIdsSchema,
  taskCollection,
  type TaskFields,
  type TaskSchedule,
} from "@wrenhouse/domain";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { MultipleChoiceField, SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { OptionalDateField } from "../../components/form/OptionalDateField";
import { REPEAT_OPTIONS, WeekdaysField } from "../../components/form/RepeatFields";
import { SwitchField } from "../../components/form/SwitchField";
import { IntegerField, TextField } from "../../components/form/TextField";
import { useMemberOptions } from "../../components/form/useMemberOptions";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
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

/** `siblingIds` are the other children who each get a task with the same fields. */
const taskFormSchema = z.intersection(taskCollection.fieldsSchema, z.object({ siblingIds: memberIdsSchema }));

function clearHiddenFields(fields: TaskFields): TaskFields {
  return {
    ...fields,
    weekdays: fields.repeat === "weekly" ? fields.weekdays : [],
    rotation: fields.repeat === "none" ? [] : fields.rotation,
  };
}

interface Props extends RecordFormProps<TaskFields> {
  /** Offers a child's task to the other children too. `onSubmit` is then called once for each assignee. */
  allowsCopies?: boolean;
}

export function TaskForm({ frame, initialValues, onSubmit, allowsCopies }: Props) {
  const { family, members } = useHousehold();
  const today = useToday();
  const memberOptions = useMemberOptions();
  const defaultValues = { ...BLANK_TASK, ...initialValues };

  /** While the weekdays are unchanged, the date stands, so that one instance can move to any day. */
  function resolveDueAt(schedule: TaskSchedule): string | null {
    const hasNewWeekdays = schedule.weekdays.join() !== defaultValues.weekdays.join();
    return hasNewWeekdays ? alignDueAtToWeekdays(schedule, family.timeZone) : schedule.dueAt;
  }

  function listSiblingOptions({ assigneeId, rotation }: Pick<TaskFields, "assigneeId" | "rotation">) {
    const childIds = members.filter((member) => !isAdult(member)).map(({ id }) => id);
    const isForOneChild = rotation.length === 0 && childIds.some((id) => id === assigneeId);
    if (!allowsCopies || !isForOneChild) return [];
    return memberOptions.filter(({ value }) => childIds.includes(value) && value !== assigneeId);
  }

  async function saveTasks({ siblingIds, ...values }: z.output<typeof taskFormSchema>) {
    const enteredFields = { ...clearHiddenFields(values), dueAt: resolveDueAt(values) };
    const fields = applySeriesDefaults(enteredFields, today, initialValues.id === undefined);
    await onSubmit(fields);
    for (const { value: assigneeId } of listSiblingOptions(values)) {
      if (siblingIds.includes(assigneeId)) await onSubmit({ ...fields, assigneeId });
    }
  }

  const form = useSchemaForm(taskFormSchema, { ...defaultValues, siblingIds: [] }, saveTasks);
  const { control } = form;
  const [assigneeId, dueAt, repeat, weekdays, rotation] = useWatch({
    control,
    name: ["assigneeId", "dueAt", "repeat", "weekdays", "rotation"],
  });
  const siblingOptions = listSiblingOptions({ assigneeId, rotation });

  function getDueHint(): string | undefined {
    if (repeat === "none") return undefined;
    const firstDueAt = resolveDueAt({ dueAt, repeat, weekdays });
    if (firstDueAt === null) return "With no date, it starts today.";
    if (firstDueAt !== dueAt) return `First due: ${formatDayOrInstant(firstDueAt, today, family)}`;
    const movesSchedule =
      initialValues.id !== undefined && dueAt !== defaultValues.dueAt && weekdays.length === 0;
    return movesSchedule ? "Later repeats move too." : undefined;
  }

  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={control} name="title" label="Title" autoFocus={!initialValues.title} />
      <SingleChoiceField
        control={control}
        name="assigneeId"
        label="For"
        options={[...memberOptions, { value: null, label: UNASSIGNED_LABEL }]}
      />
      {siblingOptions.length > 0 && (
        <MultipleChoiceField
          control={control}
          name="siblingIds"
          label="Also for"
          hint="Each child gets their own."
          options={siblingOptions}
        />
      )}
      <OptionalDateField control={control} name="dueAt" label="Due" hint={getDueHint()} allowsTime />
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

import {
  createZonedEventSchema,
  eventCollection,
  getDefaultEnd,
  isDay,
  type EventFields,
  type SeriesScope,
} from "@wrenhouse/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { MultipleChoiceField, SingleChoiceField } from "../../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../../components/form/FormScreen";
import { TextField } from "../../../components/form/TextField";
import { useMemberOptions } from "../../../components/form/useMemberOptions";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import { HomeTimeNotice } from "../../../components/HomeTimeNotice";
import { useHousehold } from "../../../hooks/useHousehold";
import { ClashNotices } from "../occurrences/ClashNotices";
import { listReminderOptions } from "./reminderOptions";
import { EventTimeFields } from "./EventTimeFields";
import { RecurrenceField } from "./RecurrenceField";
import { useDefaultStart } from "./useDefaultStart";

/** An event's fields and, when occurrences of a series are edited, the series and how many of them. */
export type EventFormValues = EventFields & { seriesId?: string | null; scope?: SeriesScope };

// One occurrence has no rule of its own, so the series' rule must not limit where it moves.
const singleOccurrenceSchema = z.preprocess(
  (values: EventFields) => ({ ...values, rrule: null }),
  eventCollection.fieldsSchema,
);

/** A draft can lack any field, or have an end that does not fit its start. */
function completeValues(values: Partial<EventFields>, defaultStart: string): EventFields {
  const { start = defaultStart, end = "" } = values;
  return {
    title: values.title ?? "",
    start,
    end: end > start && isDay(end) === isDay(start) ? end : getDefaultEnd(start),
    allDay: isDay(start),
    location: values.location ?? null,
    memberIds: values.memberIds ?? [],
    reminderMinutes: values.reminderMinutes ?? null,
    notes: values.notes ?? "",
    rrule: values.rrule ?? null,
  };
}

export function EventForm({ frame, initialValues, onSubmit }: RecordFormProps<EventFormValues>) {
  const { timeZone } = useHousehold().family;
  const getDefaultStart = useDefaultStart();
  const [defaultValues] = useState(() => completeValues(initialValues, getDefaultStart()));
  const isSingleOccurrence = initialValues.scope === "this";
  const form = useSchemaForm(
    isSingleOccurrence ? singleOccurrenceSchema : createZonedEventSchema(timeZone),
    defaultValues,
    onSubmit,
  );
  const { control } = form;
  const [start, end, allDay, memberIds, reminderMinutes] = useWatch({
    control,
    name: ["start", "end", "allDay", "memberIds", "reminderMinutes"],
  });

  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={control} name="title" label="Title" autoFocus={!initialValues.title} />
      <EventTimeFields control={control} />
      <HomeTimeNotice />
      <MultipleChoiceField control={control} name="memberIds" label="Who" options={useMemberOptions()} />
      <ClashNotices
        subject={{ start, end, allDay, memberIds }}
        ignoredId={initialValues.seriesId ?? initialValues.id}
      />
      <TextField control={control} name="location" label="Location" />
      {!isSingleOccurrence && <RecurrenceField control={control} />}
      <SingleChoiceField
        control={control}
        name="reminderMinutes"
        label="Reminder"
        options={listReminderOptions(reminderMinutes, allDay)}
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

import { z } from "zod";
import {
  dayOrInstantSchema,
  defineCollection,
  instantSchema,
  memberIdsSchema,
  titleSchema,
  type RecordOf,
  type RecordSource,
} from "../records";
import { repeatSchema, weekdaysSchema } from "../time";

interface ReminderState {
  source: RecordSource;
  createdBy: string | null;
}

export const reminderCollection = defineCollection({
  name: "reminders",
  entity: "reminder",
  draftKind: "reminder",
  fieldsSchema: z.object({
    title: titleSchema,
    remindAt: dayOrInstantSchema.nullable().default(null),
    memberIds: memberIdsSchema,
    repeat: repeatSchema.default("none"),
    weekdays: weekdaysSchema,
    snoozedUntil: instantSchema.nullable().default(null),
    doneAt: instantSchema.nullable().default(null),
  }),
  getInitialState: ({ source, memberId }): ReminderState => ({ source, createdBy: memberId }),
});
export type Reminder = RecordOf<typeof reminderCollection>;

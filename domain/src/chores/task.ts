import { z } from "zod";
import {
  dayOrInstantSchema,
  defineCollection,
  idSchema,
  memberIdsSchema,
  titleSchema,
  type RecordOf,
  type RecordSource,
} from "../records";
import { repeatSchema, weekdaysSchema } from "../time";

export const MAX_TASK_POINTS = 1000;
const POINTS_MESSAGE = `Use a whole number from 0 to ${MAX_TASK_POINTS}`;

interface TaskState {
  status: "open" | "awaiting_approval" | "done" | "rejected" | "missed";
  completedAt: string | null;
  source: RecordSource;
  createdBy: string | null;
}

export const taskCollection = defineCollection({
  name: "tasks",
  entity: "task",
  draftKind: "task",
  fieldsSchema: z.object({
    title: titleSchema,
    assigneeId: idSchema.nullable().default(null),
    dueAt: dayOrInstantSchema.nullable().default(null),
    points: z.int(POINTS_MESSAGE).min(0, POINTS_MESSAGE).max(MAX_TASK_POINTS, POINTS_MESSAGE).default(0),
    repeat: repeatSchema.default("none"),
    weekdays: weekdaysSchema,
    rotation: memberIdsSchema,
    requiresApproval: z.boolean().default(false),
  }),
  getInitialState: ({ source, memberId }): TaskState => ({
    status: "open",
    completedAt: null,
    source,
    createdBy: memberId,
  }),
});
export type Task = RecordOf<typeof taskCollection>;

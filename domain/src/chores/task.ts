import { z } from "zod";
import {
  createOptionalLineSchema,
  dayOrInstantSchema,
  daySchema,
  defineCollection,
  idSchema,
  memberIdsSchema,
  titleSchema,
} from "../records";
import type { FieldsOf, RecordOf, RecordSource } from "../records";
import { repeatSchema, weekdaysSchema, type Day } from "../time";

const MAX_TASK_POINTS = 1000;
const POINTS_MESSAGE = `Use a whole number from 0 to ${MAX_TASK_POINTS}`;

interface TaskState {
  status: "open" | "awaiting_approval" | "done" | "rejected" | "missed" | "skipped";
  completedAt: string | null;
  rejectionReason: string | null;
  /** The first `dueAt` of the series, which keeps the 31st across a short month. Null on the first instance. */
  seriesStart: string | null;
  /** The day after the previous instance was due. Null on the first instance. */
  availableFrom: Day | null;
  /** Stays set after that instance is deleted, so that a deleted series does not restart. */
  nextInstanceId: string | null;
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
    /** The members who take turns, in order. */
    rotation: memberIdsSchema,
    requiresApproval: z.boolean().default(false),
  }),
  getInitialState: ({ source, memberId }): TaskState => ({
    status: "open",
    completedAt: null,
    rejectionReason: null,
    seriesStart: null,
    availableFrom: null,
    nextInstanceId: null,
    source,
    createdBy: memberId,
  }),
});
export type Task = RecordOf<typeof taskCollection>;
export type TaskFields = FieldsOf<typeof taskCollection>;

/** `dueDay` is the day that the sender showed for the instance. After a change of schedule, its id can mean another. */
export const taskTransitionSchema = z.object({ dueDay: daySchema.optional() });

export const taskRejectionSchema = z.object({ reason: createOptionalLineSchema() });

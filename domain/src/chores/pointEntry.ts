import { z } from "zod";
import { createOptionalLineSchema, defineCollection, idSchema, type RecordOf } from "../records";
import { MAX_REWARD_COST } from "./reward";

const DELTA_MESSAGE = `Add or take away a whole number of points from 1 to ${MAX_REWARD_COST}`;

const deltaSchema = z
  .int(DELTA_MESSAGE)
  .refine((delta) => delta !== 0 && Math.abs(delta) <= MAX_REWARD_COST, DELTA_MESSAGE);
const noteSchema = createOptionalLineSchema();

interface PointEntryState {
  reason: "task" | "redemption" | "adjustment";
  /** The id of the task or redemption, which may since have been deleted. Null for an adjustment. */
  refId: string | null;
}

/** The ledger. It is append-only: members create adjustments, and the server creates all other entries. */
export const pointEntryCollection = defineCollection({
  name: "point-entries",
  entity: "point-entry",
  fieldsSchema: z.object({
    memberId: idSchema,
    delta: deltaSchema,
    /** An adjustment's explanation, or the name that the task or reward had at the time. */
    note: noteSchema,
  }),
  getInitialState: (): PointEntryState => ({ reason: "adjustment", refId: null }),
});
export type PointEntry = RecordOf<typeof pointEntryCollection>;

/** An adjustment as it is typed: a phone's number pad has no minus key, so the sign is a separate choice. */
export const pointAdjustmentFormSchema = z.object({
  sign: z.literal([1, -1]),
  amount: deltaSchema.min(1, DELTA_MESSAGE),
  note: noteSchema,
});

export function sumPoints(entries: readonly PointEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.delta, 0);
}

/** Spending does not reduce the result, but an undone task or a deduction does. */
export function sumPointsEarnedSince(entries: readonly PointEntry[], instant: string): number {
  const earnings = entries.filter((entry) => entry.reason !== "redemption" && entry.createdAt >= instant);
  return Math.max(0, sumPoints(earnings));
}

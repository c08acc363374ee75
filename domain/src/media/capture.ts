import { z } from "zod";
import { defineCollection, idSchema, type RecordOf } from "../records";

export const captureIntentSchema = z.enum(
  ["auto", "event", "tasks", "recipe", "memory"],
  "Expected auto, event, tasks, recipe or memory",
);
export type CaptureIntent = z.infer<typeof captureIntentSchema>;

interface CaptureState {
  intent: CaptureIntent;
  imagePath: string;
  width: number;
  height: number;
  /** Whether the photo had more text than could be read in time. */
  isTruncated: boolean;
  createdBy: string;
}

/** A photo that was read into drafts. Its id is their `batchId`, and it expires with them. */
export const captureCollection = defineCollection({
  name: "captures",
  entity: "capture",
  fieldsSchema: z.custom<object>(),
  getInitialState: ({ memberId }): CaptureState => ({
    intent: "auto",
    imagePath: "",
    width: 0,
    height: 0,
    isTruncated: false,
    createdBy: memberId,
  }),
});
export type Capture = RecordOf<typeof captureCollection>;

/** The text fields of POST /ai/photo. Sending the same `id` again returns the drafts of the first request. */
export const captureRequestSchema = z.object({
  id: idSchema.optional(),
  intent: z.string().trim().toLowerCase().pipe(captureIntentSchema).default("auto"),
});
export type CaptureRequest = z.infer<typeof captureRequestSchema>;

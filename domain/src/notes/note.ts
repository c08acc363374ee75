import { z } from "zod";
import { defineCollection, longTextSchema, type RecordOf, type RecordSource } from "../records";

const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 30;

const tagSchema = z.string().overwrite((tag) => tag.trim().replace(/^#+/, "").toLowerCase());

interface NoteState {
  /** The author; null once that member has been removed. */
  memberId: string | null;
  imagePath: string | null;
  source: RecordSource;
}

export const noteCollection = defineCollection({
  name: "notes",
  entity: "note",
  draftKind: "memory",
  isWritableByChildren: true,
  fieldsSchema: z.object({
    text: longTextSchema.min(1, "Write something to remember"),
    tags: z
      .array(tagSchema)
      .overwrite((tags) => [...new Set(tags.filter(Boolean))])
      .max(MAX_TAG_COUNT, `Use ${MAX_TAG_COUNT} tags or fewer`)
      .refine(
        (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
        `Keep each tag to ${MAX_TAG_LENGTH} characters`,
      )
      .default([]),
  }),
  getInitialState: ({ source, memberId }): NoteState => ({ memberId, imagePath: null, source }),
});
export type MemoryNote = RecordOf<typeof noteCollection>;

import { z } from "zod";
import { defineCollection, type RecordOf } from "../records";

export const DRAFT_LIFETIME_DAYS = 14;

const draftKindSchema = z.enum([
  "event",
  "task",
  "reminder",
  "memory",
  "recipe",
  "shopping",
  "meal",
  "artwork",
]);
export type DraftKind = z.infer<typeof draftKindSchema>;

/** "app" covers drafts that the user asked for on a screen: imported recipes, meal ideas and artwork. */
export type DraftOrigin = "voice" | "photo" | "email" | "app";
export type DraftPayload = Record<string, unknown>;

/** A rectangle in fractions (0 to 1) of the source image's width and height. */
export interface SourceBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface DraftWarning {
  field: string;
  message: string;
}

/** What a reader proposes, with dates and names resolved, before validation. */
export interface Proposal {
  kind: DraftKind;
  /** The create body; for "change", only the changed fields; for "cancel", what identifies an occurrence. */
  payload: DraftPayload;
  /** The words that the proposal was read from. */
  rawText: string;
  action?: "create" | "change" | "cancel";
  targetId?: string | null;
  sourceBoxes?: SourceBox[];
  warnings?: DraftWarning[];
  /** A stored image that the draft holds while it is pending. */
  imagePath?: string | null;
}

interface DraftState extends Required<Proposal> {
  origin: DraftOrigin;
  status: "pending" | "confirmed" | "discarded";
  /** False when `payload` failed its schema; the app then shows `rawText` and a manual editor. */
  valid: boolean;
  /** The conversation, capture or email that produced the draft. */
  batchId: string | null;
  /** An existing record that already says the same. */
  duplicateOfId: string | null;
  /** The record that confirming created, changed or cancelled. */
  recordId: string | null;
  createdBy: string;
}

export const draftCollection = defineCollection({
  name: "drafts",
  entity: "draft",
  fieldsSchema: z.custom<object>(),
  getInitialState: ({ memberId }): DraftState => ({
    kind: "event",
    payload: {},
    rawText: "",
    action: "create",
    targetId: null,
    sourceBoxes: [],
    warnings: [],
    imagePath: null,
    origin: "app",
    status: "pending",
    valid: false,
    batchId: null,
    duplicateOfId: null,
    recordId: null,
    createdBy: memberId,
  }),
});
export type Draft = RecordOf<typeof draftCollection>;

/** An imported recipe has the same kind and origin, but belongs to no batch. */
export function isMealIdea({ kind, origin, batchId }: Draft): boolean {
  return kind === "recipe" && origin === "app" && batchId !== null;
}

/** `payload` holds the user's edits. `kind` saves the draft as another kind, and then `payload` is whole. */
export const draftConfirmationSchema = z.object({
  payload: z.record(z.string(), z.unknown()).optional(),
  kind: draftKindSchema.optional(),
});
export type DraftConfirmation = z.infer<typeof draftConfirmationSchema>;

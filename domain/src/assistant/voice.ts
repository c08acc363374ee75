import { z } from "zod";
import type { Draft, DraftKind } from "../drafts";
import { createRequiredLineSchema, idSchema } from "../records";
import type { RecordLink } from "../notifications";

export const MAX_TRANSCRIPT_LENGTH = 2000;

export const voiceRequestSchema = z.object({
  transcript: createRequiredLineSchema("Say or type something first", MAX_TRANSCRIPT_LENGTH),
  conversationId: idSchema.nullish(),
});
export type VoiceRequest = z.infer<typeof voiceRequestSchema>;

/** A record that an answer was taken from. */
export interface AnswerLink extends RecordLink {
  kind: Exclude<DraftKind, "artwork">;
  label: string;
}

export interface VoiceResponse {
  conversationId: string;
  reply: string;
  /** The drafts that this request proposed, amended or discarded. */
  drafts: Draft[];
  links: AnswerLink[];
  /** When `reply` asks which record is meant: transcripts that each select one. */
  choices: string[];
}

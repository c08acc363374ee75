import { z } from "zod";
import { createRequiredLineSchema, idSchema } from "../records";

export const MAX_TRANSCRIPT_LENGTH = 2000;

export const voiceRequestSchema = z.object({
  transcript: createRequiredLineSchema("Say or type something first", MAX_TRANSCRIPT_LENGTH),
  conversationId: idSchema.nullish(),
});

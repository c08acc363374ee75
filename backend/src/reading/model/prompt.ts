import { z } from "zod";

/** The most text that one prompt carries: about 4,000 tokens. */
export const MAX_PROMPT_TEXT_LENGTH = 12_000;

/** llama.cpp cannot build a grammar for a string of 2,000 characters, and can for this many. */
export const MAX_REPLY_STRING_LENGTH = 1000;

export interface ModelPrompt<Reply> {
  /** Names the reply's schema on the wire, and the call in the log. */
  name: string;
  /** Constant text. Whatever comes from a user belongs in `data`. */
  instructions: string[];
  data: Record<string, unknown>;
  jpegImage?: Uint8Array;
  /** Must have no pattern, string format or optional field, which not every server's grammar supports. */
  replySchema: z.ZodType<Reply>;
  maxTokenCount: number;
  /** Defaults to 0. */
  temperature?: number;
}

/** The model reads `description` as the instruction for the field. */
export function createTextSchema(maxLength: number, description: string) {
  return z.string().trim().max(maxLength).describe(description);
}

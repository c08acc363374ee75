import type { z } from "zod";

/** Returns undefined unless `body` is JSON that matches `schema`. The parser's error is dropped: it can quote `body`. */
export function parseJson<Output>(body: Buffer | string, schema: z.ZodType<Output>): Output | undefined {
  try {
    return schema.parse(JSON.parse(body.toString()));
  } catch {
    return undefined;
  }
}

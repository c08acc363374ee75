import type { z } from "zod";

/** The first message for each invalid field, keyed by dotted path. The key of the whole value is "body". */
export type FieldErrors = Record<string, string>;

export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join(".") || "body"] ??= issue.message;
  }
  return fieldErrors;
}

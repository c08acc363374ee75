import { collectFieldErrors, type FieldErrors, type PlanLimit } from "@wrenhouse/domain";
import type { z } from "zod";

/** An expected refusal. Its message is sent to the client, and the app may show it to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: FieldErrors; limit?: PlanLimit } = {},
  ) {
    super(message);
  }
}

export class ValidationError extends HttpError {
  constructor(fields: FieldErrors) {
    const message = Object.entries(fields)
      .map(([field, problem]) => `${field}: ${problem}`)
      .join("; ");
    super(400, "invalid_input", message, { fields });
  }
}

export class ForbiddenError extends HttpError {
  constructor(message = "Ask a grown-up to do this.") {
    super(403, "forbidden", message);
  }
}

export class NotFoundError extends HttpError {
  constructor(entity: string, code = "not_found") {
    super(404, code, `That ${entity} could not be found.`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class RateLimitError extends HttpError {
  constructor(message: string) {
    super(429, "rate_limited", message);
  }
}

export function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ValidationError(collectFieldErrors(result.error));
  return result.data;
}

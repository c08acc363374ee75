import type { ErrorResponse, FieldErrors, PlanLimit } from "@wrenhouse/domain";

export const NEEDS_CONNECTION = "Needs connection";

/** The request may or may not have reached the server. */
export class ConnectionError extends Error {}

/** The server answered with an error status. */
export class ResponseError extends Error {
  readonly code: string | undefined;
  readonly fields: FieldErrors | undefined;
  readonly limit: PlanLimit | undefined;

  constructor(
    readonly status: number,
    body: Partial<ErrorResponse> | undefined,
  ) {
    super(body?.error?.message ?? `The server answered with status ${status}.`);
    this.code = body?.error?.code;
    this.fields = body?.error?.fields;
    this.limit = body?.limit;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ResponseError && error.status === status;
}

/** Returns a sentence for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return `${NEEDS_CONNECTION}. Check your network and try again.`;
  if (error instanceof ResponseError) return Object.values(error.fields ?? {})[0] ?? error.message;
  return "That didn't work on this device. Please try again.";
}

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

/** A file transfer failed. `status` is set if the server answered with an error status. */
export class DownloadError extends Error {
  readonly status: number | undefined;

  constructor(url: string, { status, cause }: { status?: number; cause?: unknown }) {
    super(`The download of ${url} failed`, { cause });
    this.status = status;
  }
}

function describeDownloadError({ status }: DownloadError): string {
  if (status === undefined) return "The download stopped. Check this device's free space and try again.";
  if (status === 404) return "That file is no longer available.";
  return "The server couldn't send the file. Please try again later.";
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ResponseError && error.status === status;
}

/** Returns a sentence for the user. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return `${NEEDS_CONNECTION}. Check your network and try again.`;
  if (error instanceof ResponseError) return Object.values(error.fields ?? {})[0] ?? error.message;
  if (error instanceof DownloadError) return describeDownloadError(error);
  return "That didn't work on this device. Please try again.";
}

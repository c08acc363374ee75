import type { CalendarContent, SyncWindow } from "../../reading/calendars/externalEvent";
import type { GuardedResponse } from "../guardedFetch";

export const CALENDAR_FETCH_LIMITS = { maxBytes: 20 * 1024 * 1024, timeoutMs: 30_000 };

export interface RemoteCalendar {
  /** The provider's own id or URL. It never leaves the server. */
  remoteId: string;
  name: string;
  isPrimary: boolean;
}

/** Read access to the calendars behind one credential. */
export interface CalendarAccount {
  listCalendars: () => Promise<RemoteCalendar[]>;
  /** Resolves only with the complete content of `window`. */
  fetchContent: (remoteId: string, window: SyncWindow) => Promise<CalendarContent>;
}

/** A provider's failure that a later attempt may not meet. Its message can be shown to the user. */
export class ProviderError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** The provider refused the credential, so only a new sign-in helps. */
export class CredentialRefusedError extends ProviderError {}

export function createUnexpectedResponseError(): ProviderError {
  return new ProviderError("The calendar's server sent an answer that couldn't be read.");
}

function describeStatus(status: number): string {
  if (status === 429) return "The calendar's server asked us to slow down.";
  if (status === 401 || status === 403) return "The calendar's server refused the request.";
  if (status === 404 || status === 410) return "There is no calendar at that address.";
  return `The calendar's server had a problem (error ${status}).`;
}

export function createStatusError({ status, headers }: GuardedResponse): ProviderError {
  return new ProviderError(describeStatus(status), Math.ceil(Number(headers.get("retry-after")) * 1000) || 0);
}

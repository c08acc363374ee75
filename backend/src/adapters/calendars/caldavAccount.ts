import { getDayStart, type CaldavSignIn } from "@wrenhouse/domain";
import type { SyncWindow } from "../../reading/calendars/externalEvent";
import { FetchError } from "../fetchError";
import type { GuardedFetch } from "../guardedFetch";
import {
  createStatusError,
  CredentialRefusedError,
  ProviderError,
  type CalendarAccount,
} from "./calendarAccount";

/** tsdav parses XML on the request thread, so it gets only the small responses of discovery. */
const MAX_DISCOVERY_BYTES = 512 * 1024;

function createDavFetch(guardedFetch: GuardedFetch): typeof fetch {
  return async (url, { method, headers, body, redirect } = {}) => {
    const response = await guardedFetch(url as string, {
      method,
      redirect,
      maxBytes: MAX_DISCOVERY_BYTES,
      headers: Object.fromEntries(new Headers(headers)),
      body: body as string | undefined,
    });
    if (response.status === 429 || response.status >= 500) throw createStatusError(response);
    return new Response(response.body.toString() || null, {
      status: response.status,
      headers: [...response.headers],
    });
  };
}

/** tsdav throws plain Errors, and reports a 401 only in the message of its principal lookup. */
function throwProviderError(error: Error): never {
  if (error instanceof FetchError || error instanceof ProviderError) throw error;
  if (error.message.startsWith("Invalid credentials")) {
    throw new CredentialRefusedError("The user name or app password wasn't accepted.");
  }
  throw new ProviderError("That address didn't answer as a calendar server (CalDAV) should.");
}

/** Asks for every event that overlaps the window, with its series (RFC 4791, section 7.8). */
function buildCalendarQuery({ from, to, timeZone }: SyncWindow): string {
  const formatBound = (day: string) => getDayStart(day, timeZone).replace(/[-:]|\.\d+/g, "");
  return `<?xml version="1.0" encoding="utf-8"?>
<c:calendar-query xmlns:d="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">
  <d:prop><d:getetag/><c:calendar-data/></d:prop>
  <c:filter><c:comp-filter name="VCALENDAR"><c:comp-filter name="VEVENT">
    <c:time-range start="${formatBound(from)}" end="${formatBound(to)}"/>
  </c:comp-filter></c:comp-filter></c:filter>
</c:calendar-query>`;
}

export async function openCaldavAccount(
  { url, username, password }: CaldavSignIn,
  guardedFetch: GuardedFetch,
): Promise<CalendarAccount> {
  // Loaded on first use, to keep it out of start-up time and idle memory.
  const { createAccount, fetchCalendars, getBasicAuthHeaders } = await import("tsdav");
  const requestOptions = {
    headers: getBasicAuthHeaders({ username, password }),
    fetch: createDavFetch(guardedFetch),
  };

  async function discoverCalendars() {
    const account = await createAccount({
      ...requestOptions,
      account: { accountType: "caldav", serverUrl: url },
    });
    return fetchCalendars({ ...requestOptions, account });
  }

  return {
    async listCalendars() {
      const calendars = await discoverCalendars().catch(throwProviderError);
      return calendars
        .filter(({ components = [] }) => components.length === 0 || components.includes("VEVENT"))
        .map(({ url: remoteId, displayName }) => ({
          remoteId,
          name: typeof displayName === "string" ? displayName : "",
          isPrimary: false,
        }));
    },

    // Sent without tsdav, so that a worker parses the response.
    async fetchContent(calendarUrl, window) {
      const response = await guardedFetch(calendarUrl, {
        method: "REPORT",
        headers: { ...requestOptions.headers, depth: "1", "content-type": "application/xml; charset=utf-8" },
        body: buildCalendarQuery(window),
      });
      if (!response.ok) throw createStatusError(response);
      return { multistatusBytes: response.body };
    },
  };
}

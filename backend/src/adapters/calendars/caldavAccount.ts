import { getDayStart, type CaldavSignIn } from "@wrenhouse/domain";
import { assertEventCount } from "../../reading/calendars/calendarContentError";
import type { SyncWindow } from "../../reading/calendars/externalEvent";
import { FetchError } from "../fetchError";
import type { GuardedFetch } from "../guardedFetch";
import {
  CALENDAR_FETCH_LIMITS,
  createStatusError,
  CredentialRefusedError,
  ProviderError,
  type CalendarAccount,
} from "./calendarAccount";

/** tsdav parses XML on the request thread, so each response is kept small. */
const OBJECTS_PER_REQUEST = 100;

function createDavFetch(guardedFetch: GuardedFetch): typeof fetch {
  return async (url, { method, headers, body, redirect } = {}) => {
    const response = await guardedFetch(url as string, {
      method,
      redirect,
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

function buildWindowFilter({ from, to, timeZone }: SyncWindow) {
  const formatBound = (day: string) => getDayStart(day, timeZone).replace(/[-:]|\.\d+/g, "");
  const timeRange = { _attributes: { start: formatBound(from), end: formatBound(to) } };
  const eventFilter = { _attributes: { name: "VEVENT" }, "time-range": timeRange };
  return { "comp-filter": { _attributes: { name: "VCALENDAR" }, "comp-filter": eventFilter } };
}

export async function openCaldavAccount(
  { url, username, password }: CaldavSignIn,
  guardedFetch: GuardedFetch,
): Promise<CalendarAccount> {
  // Loaded on first use, to keep it out of start-up time and idle memory.
  const { calendarQuery, createAccount, fetchCalendarObjects, fetchCalendars, getBasicAuthHeaders } =
    await import("tsdav");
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

  async function listObjectUrls(calendarUrl: string, window: SyncWindow): Promise<string[]> {
    const responses = await calendarQuery({
      ...requestOptions,
      url: calendarUrl,
      props: { "d:getetag": {} },
      filters: buildWindowFilter(window),
      depth: "1",
    }).catch(throwProviderError);
    return responses.flatMap(({ href }) => href ?? []);
  }

  async function fetchDocuments(calendarUrl: string, objectUrls: string[]): Promise<string[]> {
    const objects = await fetchCalendarObjects({
      ...requestOptions,
      calendar: { url: calendarUrl },
      objectUrls,
      // The default filter drops every object whose URL lacks ".ics". Only a collection must be left out.
      urlFilter: (objectUrl) => !objectUrl.endsWith("/"),
    }).catch(throwProviderError);
    return objects.map((object) => String(object.data));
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

    async fetchContent(calendarUrl, window) {
      const objectUrls = await listObjectUrls(calendarUrl, window);
      assertEventCount(objectUrls.length);
      let icsText = "";
      for (let index = 0; index < objectUrls.length; index += OBJECTS_PER_REQUEST) {
        const documents = await fetchDocuments(
          calendarUrl,
          objectUrls.slice(index, index + OBJECTS_PER_REQUEST),
        );
        icsText += `${documents.join("\n")}\n`;
        if (icsText.length > CALENDAR_FETCH_LIMITS.maxBytes) throw new FetchError("too_large");
      }
      return icsText.trim() === "" ? { events: [] } : { icsBytes: Buffer.from(icsText) };
    },
  };
}

import { getDayStart, isoDateTimeSchema, toInstant } from "@wrenhouse/domain";
import { z } from "zod";
import type { ProviderEvent } from "../../reading/calendars/externalEvent";
import type { CalendarAccount } from "./calendarAccount";
import { collectPages } from "./oauthClient";
import type { ApiGetter, OAuthClient, OAuthEndpoints, OAuthRegistration } from "./oauthClient";

export const GOOGLE_ENDPOINTS: OAuthEndpoints = {
  authorizationUrl: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenUrl: "https://oauth2.googleapis.com/token",
  apiUrl: "https://www.googleapis.com/calendar/v3",
  revocationUrl: "https://oauth2.googleapis.com/revoke",
};
const CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.readonly";
const EVENTS_PER_PAGE = "500";

const calendarSchema = z.object({
  id: z.string(),
  summary: z.string().default(""),
  summaryOverride: z.string().optional(),
  primary: z.boolean().default(false),
});

// Accepts any year, because an event that fails the schema fails its whole page.
const timeSchema = z
  .object({ date: z.iso.date().optional(), dateTime: isoDateTimeSchema.optional() })
  .transform(({ date, dateTime }) => (dateTime ? toInstant(Date.parse(dateTime)) : date));

// A cancelled item may have only its id and status.
const eventSchema = z.object({
  id: z.string(),
  status: z.string().optional(),
  eventType: z.string().optional(),
  visibility: z.string().optional(),
  summary: z.string().optional(),
  location: z.string().optional(),
  description: z.string().optional(),
  start: timeSchema.optional(),
  end: timeSchema.optional(),
  attendees: z
    .array(z.object({ self: z.boolean().optional(), responseStatus: z.string().optional() }))
    .default([]),
});

function convertEvent(event: z.infer<typeof eventSchema>): ProviderEvent | undefined {
  const isDeclined = event.attendees.some(
    ({ self, responseStatus }) => self && responseStatus === "declined",
  );
  if (!event.start || event.status === "cancelled" || event.eventType === "workingLocation" || isDeclined) {
    return undefined;
  }
  return {
    externalId: event.id,
    title: event.summary ?? "",
    start: event.start,
    end: event.end ?? event.start,
    location: event.location ?? null,
    notes: event.description ?? "",
    // A calendar that is shared as free/busy has no titles.
    isPrivate:
      event.summary === undefined || event.visibility === "private" || event.visibility === "confidential",
  };
}

function openGoogleAccount(apiUrl: string, getFromApi: ApiGetter): CalendarAccount {
  function listItems<Item>(path: string, query: Record<string, string>, itemSchema: z.ZodType<Item>) {
    const pageSchema = z.object({
      kind: z.string().startsWith("calendar#"),
      items: z.array(itemSchema).default([]),
      nextPageToken: z.string().optional(),
    });
    const firstUrl = `${apiUrl}${path}?${new URLSearchParams(query).toString()}`;
    return collectPages(firstUrl, async (url) => {
      const { items, nextPageToken } = await getFromApi(url, pageSchema);
      return {
        items,
        nextUrl: nextPageToken && `${firstUrl}&pageToken=${encodeURIComponent(nextPageToken)}`,
      };
    });
  }

  return {
    async listCalendars() {
      const calendars = await listItems("/users/me/calendarList", { maxResults: "250" }, calendarSchema);
      return calendars.map(({ id, summary, summaryOverride, primary }) => ({
        remoteId: id,
        name: summaryOverride ?? summary,
        isPrimary: primary,
      }));
    },

    // A sync token cannot be combined with a window, so every sync lists the whole window.
    async fetchContent(calendarId, { from, to, timeZone }) {
      const query = {
        singleEvents: "true",
        timeMin: getDayStart(from, timeZone),
        timeMax: getDayStart(to, timeZone),
        maxResults: EVENTS_PER_PAGE,
      };
      const events = await listItems(
        `/calendars/${encodeURIComponent(calendarId)}/events`,
        query,
        eventSchema,
      );
      return { events: events.flatMap((event) => convertEvent(event) ?? []) };
    },
  };
}

export function createGoogleClient(registration: OAuthRegistration): OAuthClient {
  return {
    ...registration,
    calendarScope: CALENDAR_SCOPE,
    scopes: [CALENDAR_SCOPE],
    // Without both, Google issues a refresh token only at an account's first consent, or not at all.
    authorizationParameters: { access_type: "offline", prompt: "consent" },
    openAccount: (getFromApi) => openGoogleAccount(registration.endpoints.apiUrl, getFromApi),
  };
}

import { getDayStart, toInstant } from "@wrenhouse/domain";
import { z } from "zod";
import type { ProviderEvent } from "../../reading/calendars/externalEvent";
import type { CalendarAccount } from "./calendarAccount";
import { collectPages } from "./oauthClient";
import type { ApiGetter, OAuthClient, OAuthEndpoints, OAuthRegistration } from "./oauthClient";

export const MICROSOFT_ENDPOINTS: OAuthEndpoints = {
  authorizationUrl: "https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
  tokenUrl: "https://login.microsoftonline.com/common/oauth2/v2.0/token",
  apiUrl: "https://graph.microsoft.com/v1.0",
};
const CALENDAR_SCOPE = "Calendars.Read";
const EVENTS_PER_PAGE = "500";

const calendarSchema = z.object({
  id: z.string(),
  name: z.string().nullish(),
  isDefaultCalendar: z.boolean().nullish(),
});

// Without a Prefer header, Graph writes times in UTC with no offset.
const timeSchema = z.object({ dateTime: z.iso.datetime({ local: true }) });

const eventSchema = z.object({
  id: z.string(),
  subject: z.string().nullish(),
  bodyPreview: z.string().nullish(),
  location: z.object({ displayName: z.string().nullish() }).nullish(),
  start: timeSchema,
  end: timeSchema,
  isAllDay: z.boolean().nullish(),
  isCancelled: z.boolean().nullish(),
  sensitivity: z.string().nullish(),
  responseStatus: z.object({ response: z.string().nullish() }).nullish(),
});

function convertEvent(event: z.infer<typeof eventSchema>): ProviderEvent | undefined {
  if (event.isCancelled || event.responseStatus?.response === "declined") return undefined;
  // An all-day event runs from midnight to midnight whatever its zone label, so its date is never converted.
  const convertTime = ({ dateTime }: z.infer<typeof timeSchema>) =>
    event.isAllDay ? dateTime.slice(0, "YYYY-MM-DD".length) : toInstant(Date.parse(`${dateTime}Z`));
  return {
    externalId: event.id,
    title: event.subject ?? "",
    start: convertTime(event.start),
    end: convertTime(event.end),
    location: event.location?.displayName ?? null,
    notes: event.bodyPreview ?? "",
    isPrivate: event.sensitivity === "private" || event.sensitivity === "confidential",
  };
}

function openMicrosoftAccount(apiUrl: string, getFromApi: ApiGetter): CalendarAccount {
  function listItems<Item>(path: string, itemSchema: z.ZodType<Item>) {
    const pageSchema = z.object({ value: z.array(itemSchema), "@odata.nextLink": z.string().optional() });
    return collectPages(apiUrl + path, async (url) => {
      const page = await getFromApi(url, pageSchema);
      return { items: page.value, nextUrl: page["@odata.nextLink"] };
    });
  }

  return {
    async listCalendars() {
      const calendars = await listItems("/me/calendars", calendarSchema);
      return calendars.map(({ id, name, isDefaultCalendar }) => ({
        remoteId: id,
        name: name ?? "",
        isPrimary: isDefaultCalendar ?? false,
      }));
    },

    // A delta query has a fixed window and omits the subjects of occurrences, so every sync lists the whole window.
    async fetchContent(calendarId, { from, to, timeZone }) {
      const bounds = `startDateTime=${getDayStart(from, timeZone)}&endDateTime=${getDayStart(to, timeZone)}`;
      const query = `${bounds}&$top=${EVENTS_PER_PAGE}&$select=${Object.keys(eventSchema.shape).join(",")}`;
      const events = await listItems(
        `/me/calendars/${encodeURIComponent(calendarId)}/calendarView?${query}`,
        eventSchema,
      );
      return { events: events.flatMap((event) => convertEvent(event) ?? []) };
    },
  };
}

export function createMicrosoftClient(registration: OAuthRegistration): OAuthClient {
  return {
    ...registration,
    calendarScope: CALENDAR_SCOPE,
    scopes: ["offline_access", CALENDAR_SCOPE],
    authorizationParameters: { prompt: "select_account" },
    openAccount: (getFromApi) => openMicrosoftAccount(registration.endpoints.apiUrl, getFromApi),
  };
}

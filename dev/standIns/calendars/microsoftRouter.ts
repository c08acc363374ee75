import { isDay } from "@wrenhouse/domain";
import type { Router } from "express";
import { createOAuthRouter, type QueryParameters } from "./oauthRouter";
import { selectPage, type StandInAccount, type StandInEvent } from "./standInAccount";

function formatTime(dayOrInstant: string) {
  return { dateTime: new Date(dayOrInstant).toISOString().replace("Z", "0000"), timeZone: "UTC" };
}

function formatEvent({ id, title, start, end, location = "", isCancelled = false, isPrivate }: StandInEvent) {
  return {
    id,
    subject: title,
    bodyPreview: "",
    location: { displayName: location },
    start: formatTime(start),
    end: formatTime(end),
    isAllDay: isDay(start),
    isCancelled,
    sensitivity: isPrivate ? "private" : "normal",
  };
}

export function createMicrosoftRouter(account: StandInAccount): Router {
  return createOAuthRouter(account, {
    name: "Microsoft",
    requestsOfflineAccess: ({ scope = "" }) => scope.includes("offline_access"),
    rotatesRefreshTokens: true,
  })
    .get("/api/me/calendars", (_request, response) => {
      response.json({
        value: account.calendars.map(({ id, name }, index) => ({ id, name, isDefaultCalendar: index === 0 })),
      });
    })
    .get("/api/me/calendars/:id/calendarView", (request, response) => {
      const { startDateTime = "", endDateTime = "", $skiptoken = "0" } = request.query as QueryParameters;
      const events = account.listEvents(request.params.id, startDateTime, endDateTime);
      const { items, hasNextPage } = selectPage(events, Number($skiptoken));
      const nextLink = new URL(request.originalUrl, account.pagingOrigin ?? `http://${request.host}`);
      nextLink.searchParams.set("$skiptoken", String(Number($skiptoken) + 1));
      response.json({ value: items.map(formatEvent), "@odata.nextLink": hasNextPage ? nextLink : undefined });
    });
}

import { isDay } from "@wrenhouse/domain";
import express, { type Router } from "express";
import { DateTime } from "luxon";
import { createOAuthRouter, type QueryParameters } from "./oauthRouter";
import { selectPage, type StandInAccount, type StandInEvent } from "./standInAccount";

const CALENDAR_TIME_ZONE = "America/New_York";

function formatTime(dayOrInstant: string) {
  if (isDay(dayOrInstant)) return { date: dayOrInstant };
  const dateTime = DateTime.fromISO(dayOrInstant, { zone: CALENDAR_TIME_ZONE }).toISO({
    suppressMilliseconds: true,
  });
  return { dateTime, timeZone: CALENDAR_TIME_ZONE };
}

function formatEvent({ id, title, start, end, location, isCancelled, isPrivate }: StandInEvent) {
  if (isCancelled) return { id, status: "cancelled" };
  const visibility = isPrivate ? "private" : undefined;
  return {
    id,
    status: "confirmed",
    summary: title,
    location,
    visibility,
    start: formatTime(start),
    end: formatTime(end),
  };
}

export function createGoogleRouter(account: StandInAccount): Router {
  return createOAuthRouter(account, {
    name: "Google",
    requestsOfflineAccess: (query) => query.access_type === "offline" && query.prompt === "consent",
    rotatesRefreshTokens: false,
  })
    .post("/revoke", express.urlencoded(), (request, response) => {
      const { token = "" } = request.body as QueryParameters;
      if (account.retryAfterSeconds !== undefined) return response.sendStatus(429);
      if (account.isRevoked || !account.issuedRefreshTokens.includes(token))
        return response.status(400).json({ error: "invalid_token" });
      account.revokeAccess();
      return response.json({});
    })
    .get("/api/users/me/calendarList", (_request, response) => {
      const items = account.calendars.map(({ id, name }, index) => ({
        id,
        summary: name,
        ...(index === 0 && { primary: true }),
      }));
      response.json({ kind: "calendar#calendarList", items });
    })
    .get("/api/calendars/:id/events", (request, response) => {
      const { timeMin = "", timeMax = "", pageToken = "0" } = request.query as QueryParameters;
      const { items, hasNextPage } = selectPage(
        account.listEvents(request.params.id, timeMin, timeMax),
        Number(pageToken),
      );
      const nextPageToken = hasNextPage ? String(Number(pageToken) + 1) : undefined;
      response.json({ kind: "calendar#events", items: items.map(formatEvent), nextPageToken });
    });
}

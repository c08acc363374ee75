import { createGoogleClient } from "@wrenhouse/backend/src/adapters/calendars/googleClient";
import { createMicrosoftClient } from "@wrenhouse/backend/src/adapters/calendars/microsoftClient";
import express from "express";
import { startLoopbackServer } from "../loopbackServer";
import { createGoogleRouter } from "./googleRouter";
import { createMicrosoftRouter } from "./microsoftRouter";
import { createPersonalCalendars, createWorkCalendars, TEAM_FEED } from "./sampleCalendars";
import { CLIENT_SECRET, StandInAccount } from "./standInAccount";

export const TEAM_FEED_PATH = "/team.ics";

function createRegistration(baseUrl: string, revocationUrl?: string) {
  return {
    clientId: "stand-in",
    clientSecret: CLIENT_SECRET,
    endpoints: {
      authorizationUrl: `${baseUrl}/authorize`,
      tokenUrl: `${baseUrl}/token`,
      apiUrl: `${baseUrl}/api`,
      revocationUrl,
    },
  };
}

/** Serves both OAuth providers and a feed. `settings` and `adapters` point the real clients at them. */
export async function startProviderServer(nowMs: number, timeZone: string, port = 0) {
  const accounts = {
    oauth_a: new StandInAccount(createPersonalCalendars(nowMs, timeZone)),
    oauth_b: new StandInAccount(createWorkCalendars(nowMs, timeZone)),
  };
  const app = express()
    .use("/google", createGoogleRouter(accounts.oauth_a))
    .use("/microsoft", createMicrosoftRouter(accounts.oauth_b))
    .get(TEAM_FEED_PATH, (_request, response) => response.type("text/calendar").send(TEAM_FEED));
  const { url, stop } = await startLoopbackServer(app, port);
  const calendarOAuthClients = {
    oauth_a: createGoogleClient(createRegistration(`${url}/google`, `${url}/google/revoke`)),
    oauth_b: createMicrosoftClient(createRegistration(`${url}/microsoft`)),
  };
  return {
    accounts,
    feedUrl: url + TEAM_FEED_PATH,
    settings: { FETCH_ALLOW_HOSTS: "127.0.0.1" },
    adapters: { calendarOAuthClients },
    stop,
  };
}

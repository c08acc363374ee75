import type { OAuthProvider } from "@wrenhouse/domain";
import type { Settings } from "../../config/settings";
import { createGuardedFetch } from "../guardedFetch";
import { createGoogleClient, GOOGLE_ENDPOINTS } from "./googleClient";
import { createMicrosoftClient, MICROSOFT_ENDPOINTS } from "./microsoftClient";
import type { OAuthClient } from "./oauthClient";
import { SyncQueue } from "./syncQueue";

/** Returns a client for each provider that the operator has configured. */
function createOAuthClients(settings: Settings): Partial<Record<OAuthProvider, OAuthClient>> {
  const clients: Partial<Record<OAuthProvider, OAuthClient>> = {};
  if (settings.GOOGLE_CLIENT_ID && settings.GOOGLE_CLIENT_SECRET) {
    clients.oauth_a = createGoogleClient({
      clientId: settings.GOOGLE_CLIENT_ID,
      clientSecret: settings.GOOGLE_CLIENT_SECRET,
      endpoints: GOOGLE_ENDPOINTS,
    });
  }
  if (settings.MICROSOFT_CLIENT_ID && settings.MICROSOFT_CLIENT_SECRET) {
    clients.oauth_b = createMicrosoftClient({
      clientId: settings.MICROSOFT_CLIENT_ID,
      clientSecret: settings.MICROSOFT_CLIENT_SECRET,
      endpoints: MICROSOFT_ENDPOINTS,
    });
  }
  return clients;
}

export function createCalendarAdapters(settings: Settings) {
  return {
    guardedFetch: createGuardedFetch(settings.FETCH_ALLOW_HOSTS),
    calendarOAuthClients: createOAuthClients(settings),
    calendarSyncQueue: new SyncQueue(),
  };
}

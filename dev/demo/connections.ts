import { TEAM_FEED_PATH } from "../standIns/calendars/providerServer";
import { signInAtStandIn } from "../standIns/calendars/standInSignIn";
import type { DemoFamily } from "./demoFamily";

/** Connects Sam's team feed and Alex's work calendar, on a server that was handed the stand-in providers. */
export async function seedConnections({ context, clients, memberIds }: DemoFamily): Promise<void> {
  const standInUrl = context.adapters.calendarOAuthClients.oauth_b?.endpoints.apiUrl;
  if (!standInUrl) return;
  await clients.dana.post("/connections", {
    provider: "ics_feed",
    url: new URL(TEAM_FEED_PATH, standInUrl),
    displayName: "Hawks basketball",
    memberIds: [memberIds.sam],
  });
  await clients.alex.post("/connections", {
    ...(await signInAtStandIn(clients.alex, "oauth_b")),
    displayName: "Alex's work",
    detail: "busy",
  });
}

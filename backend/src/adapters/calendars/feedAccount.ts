import { unescape as decodeUrlComponent } from "node:querystring";
import type { FeedSignIn } from "@wrenhouse/domain";
import { FetchError } from "../fetchError";
import type { GuardedFetch } from "../guardedFetch";
import { createStatusError, type CalendarAccount } from "./calendarAccount";

/** fetch rejects a URL that contains a user name and password, so they move to a header. */
function buildFeedRequest(feedUrl: string) {
  // webcal: stands for http:, which the guarded fetch upgrades to https: for a public host.
  const url = URL.parse(feedUrl.replace(/^webcal/i, "http"));
  if (!url) throw new FetchError("invalid_url");
  const headers: Record<string, string> = { accept: "text/calendar, */*;q=0.5" };
  if (url.username !== "") {
    const userInfo = decodeUrlComponent(`${url.username}:${url.password}`);
    headers.authorization = `Basic ${Buffer.from(userInfo).toString("base64")}`;
  }
  return { url: url.origin + url.pathname + url.search, headers };
}

/** A feed is an account with one calendar. */
export function openFeedAccount(signIn: FeedSignIn, guardedFetch: GuardedFetch): CalendarAccount {
  return {
    listCalendars: () => Promise.resolve([{ remoteId: "feed", name: "Calendar", isPrimary: true }]),

    async fetchContent() {
      const { url, headers } = buildFeedRequest(signIn.url);
      const response = await guardedFetch(url, { headers });
      if (!response.ok) throw createStatusError(response);
      return { icsBytes: response.body };
    },
  };
}

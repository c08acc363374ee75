import type { z } from "zod";
import { assertEventCount } from "../../reading/calendars/calendarContentError";
import { createUnexpectedResponseError, type CalendarAccount } from "./calendarAccount";

const MAX_PAGE_COUNT = 500;

export interface OAuthEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  apiUrl: string;
  /** Absent if the provider gives an app no way to revoke its own grant, as with Microsoft. */
  revocationUrl?: string;
}

/** The operator's registration with a provider. */
export interface OAuthRegistration {
  clientId: string;
  clientSecret: string;
  endpoints: OAuthEndpoints;
}

/** Sends an authorized GET request, and validates the response with `schema`. */
export type ApiGetter = <Body>(url: string, schema: z.ZodType<Body>) => Promise<Body>;

export interface OAuthClient extends OAuthRegistration {
  calendarScope: string;
  /** Every scope to request, including `calendarScope`. */
  scopes: string[];
  authorizationParameters: Record<string, string>;
  openAccount: (getFromApi: ApiGetter) => CalendarAccount;
}

/** Follows `nextUrl` to the last page. A page may be empty and still have a successor. */
export async function collectPages<Item>(
  firstUrl: string,
  fetchPage: (url: string) => Promise<{ items: Item[]; nextUrl: string | undefined }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let url = firstUrl;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
    const page = await fetchPage(url);
    assertEventCount(items.length + page.items.length);
    items.push(...page.items);
    if (!page.nextUrl) return items;
    url = page.nextUrl;
  }
  throw createUnexpectedResponseError();
}

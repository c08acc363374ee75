import { MAX_TITLE_LENGTH, type AccountCalendar, type CalendarSignIn } from "@wrenhouse/domain";
import { openCaldavAccount } from "../../adapters/calendars/caldavAccount";
import {
  CALENDAR_FETCH_LIMITS,
  CredentialRefusedError,
  ProviderError,
} from "../../adapters/calendars/calendarAccount";
import type { CalendarAccount, RemoteCalendar } from "../../adapters/calendars/calendarAccount";
import { openFeedAccount } from "../../adapters/calendars/feedAccount";
import { openOAuthAccount } from "../../adapters/calendars/oauthAccount";
import { FetchError } from "../../adapters/fetchError";
import type { GuardedFetch } from "../../adapters/guardedFetch";
import type { AppContext, Caller } from "../../context";
import { ValidationError } from "../../errors";
import { hashWithSecret } from "../auth/secrets";
import { getOAuthClient, redeemAuthorization } from "./authorizations";
import type { Credential } from "./credentials";

const SIGN_IN_TIMEOUT_MS = 20_000;

export interface VerifiedAccount {
  credential: Credential;
  accountId: string | null;
  calendars: AccountCalendar[];
  /** The primary or only calendar. Any other is shown to the family only once its owner has chosen it. */
  defaultCalendarIds: string[];
}

/** `onRefresh` receives the credential that replaces `credential` when OAuth tokens are refreshed. */
export async function openAccount(
  context: AppContext,
  credential: Credential,
  signal: AbortSignal,
  onRefresh: (credential: Credential) => void,
): Promise<CalendarAccount> {
  const guardedFetch: GuardedFetch = (url, request) =>
    context.adapters.guardedFetch(url, { ...CALENDAR_FETCH_LIMITS, ...request, signal });

  if (credential.provider === "ics_feed") return openFeedAccount(credential, guardedFetch);
  if (credential.provider === "caldav") return openCaldavAccount(credential, guardedFetch);
  const client = getOAuthClient(context, credential.provider);
  return openOAuthAccount(client, credential, guardedFetch, (tokens) =>
    onRefresh({ ...credential, ...tokens }),
  );
}

export function presentCalendar(
  { settings }: AppContext,
  { remoteId, name }: RemoteCalendar,
): AccountCalendar {
  return {
    id: hashWithSecret(settings, "calendar id", remoteId),
    name: name.trim().slice(0, MAX_TITLE_LENGTH) || "Calendar",
  };
}

/** The calendar scope reveals no user id, so the primary calendar stands for the account. */
export function deriveAccountId(context: AppContext, calendars: RemoteCalendar[]): string | null {
  const primaryCalendar = calendars.find(({ isPrimary }) => isPrimary);
  return primaryCalendar ? presentCalendar(context, primaryCalendar).id : null;
}

/** An empty list is treated as a fault of the provider, so that it never deletes the stored events. */
export async function listRemoteCalendars(account: CalendarAccount): Promise<RemoteCalendar[]> {
  const calendars = await account.listCalendars();
  if (calendars.length === 0) throw new ProviderError("No calendars were found in that account.");
  return calendars;
}

function selectDefaultCalendars(calendars: RemoteCalendar[]): RemoteCalendar[] {
  return calendars.length === 1 ? calendars : calendars.filter((calendar) => calendar.isPrimary);
}

/** Names the input of `signIn` that `error` is about. */
function getInvalidField(signIn: CalendarSignIn, error: Error): string {
  if ("code" in signIn) return "code";
  return error instanceof CredentialRefusedError ? "password" : "url";
}

/** Exchanges `signIn` for a credential and lists the account's calendars. A provider's refusal becomes a 400. */
export async function verifySignIn(caller: Caller, signIn: CalendarSignIn): Promise<VerifiedAccount> {
  try {
    let credential = "code" in signIn ? await redeemAuthorization(caller, signIn) : signIn;
    const account = await openAccount(
      caller,
      credential,
      AbortSignal.timeout(SIGN_IN_TIMEOUT_MS),
      (refreshed) => {
        credential = refreshed;
      },
    );
    const calendars = await listRemoteCalendars(account);
    return {
      credential,
      accountId: deriveAccountId(caller, calendars),
      calendars: calendars.map((calendar) => presentCalendar(caller, calendar)),
      defaultCalendarIds: selectDefaultCalendars(calendars).map(
        (calendar) => presentCalendar(caller, calendar).id,
      ),
    };
  } catch (error) {
    if (!(error instanceof ProviderError || error instanceof FetchError)) throw error;
    throw new ValidationError({ [getInvalidField(signIn, error)]: error.message });
  }
}

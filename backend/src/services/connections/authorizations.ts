import { APP_OAUTH_RETURN_URL, MINUTE_MS, PROVIDER_NAMES } from "@wrenhouse/domain";
import type { OAuthAuthorization, OAuthProvider, OAuthSignIn } from "@wrenhouse/domain";
import { redeemCode } from "../../adapters/calendars/oauthAccount";
import type { OAuthClient } from "../../adapters/calendars/oauthClient";
import type { AppContext, Caller } from "../../context";
import { ConflictError, HttpError, ValidationError } from "../../errors";
import { deleteAuthorization, findAuthorization, insertAuthorization } from "../../models/connectionSecrets";
import { generateToken, hashToken } from "../auth/secrets";
import type { Credential } from "./credentials";

export const OAUTH_CALLBACK_PATH = "/connections/callback";
const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;

function createExpiredError(): HttpError {
  return new HttpError(400, "authorization_expired", "That sign-in has expired. Start it again in the app.");
}

function getRedirectUri({ settings }: AppContext): string {
  return settings.PUBLIC_URL + OAUTH_CALLBACK_PATH;
}

export function getOAuthClient({ adapters }: AppContext, provider: OAuthProvider): OAuthClient {
  const client = adapters.calendarOAuthClients[provider];
  if (!client)
    throw new ConflictError(
      "provider_unavailable",
      `${PROVIDER_NAMES[provider]} isn't set up on this server.`,
    );
  return client;
}

/** Issues a single-use state that only the caller can redeem. */
export function startAuthorization(
  caller: Caller,
  provider: OAuthProvider,
  returnUrl: string,
): OAuthAuthorization {
  const { database, settings, member, clock } = caller;
  const client = getOAuthClient(caller, provider);
  const allowedReturnUrls = [
    APP_OAUTH_RETURN_URL,
    new URL(settings.PUBLIC_URL).origin,
    ...settings.CORS_ORIGINS,
  ];
  if (!allowedReturnUrls.includes(returnUrl)) {
    throw new ValidationError({ returnUrl: `Open Wrenhouse at ${settings.PUBLIC_URL} to sign in.` });
  }

  const state = generateToken();
  const expiresAtMs = clock.now() + AUTHORIZATION_LIFETIME_MS;
  insertAuthorization(database, {
    stateHash: hashToken(state),
    memberId: member.id,
    provider,
    returnUrl,
    expiresAtMs,
  });
  return {
    authorizationEndpoint: client.endpoints.authorizationUrl,
    clientId: client.clientId,
    redirectUri: getRedirectUri(caller),
    scopes: client.scopes,
    extraParams: client.authorizationParameters,
    state,
  };
}

/** Providers redirect only to HTTPS, so the server passes their response on to the app that started the sign-in. */
export function buildReturnUrl({ database, clock }: AppContext, callbackQuery: { state: string }): string {
  const authorization = findAuthorization(database, hashToken(callbackQuery.state), clock.now());
  if (!authorization) throw createExpiredError();
  return `${authorization.returnUrl}?${new URLSearchParams(callbackQuery).toString()}`;
}

export async function redeemAuthorization(caller: Caller, signIn: OAuthSignIn): Promise<Credential> {
  const { database, member, clock, adapters } = caller;
  const { provider, state } = signIn;
  const authorization = findAuthorization(database, hashToken(state), clock.now());
  if (authorization?.memberId !== member.id || authorization.provider !== provider)
    throw createExpiredError();
  deleteAuthorization(database, hashToken(state));

  const grant = { ...signIn, redirectUri: getRedirectUri(caller) };
  return { provider, ...(await redeemCode(getOAuthClient(caller, provider), grant, adapters.guardedFetch)) };
}

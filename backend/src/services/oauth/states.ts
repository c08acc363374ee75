import { APP_OAUTH_RETURN_URL, MINUTE_MS } from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { HttpError, ValidationError } from "../../errors";
import { deleteOAuthState, findOAuthState, insertOAuthState } from "../../models/oauthStates";
import { generateToken, hashToken } from "../auth/secrets";

export const OAUTH_CALLBACK_PATH = "/oauth/callback";
const STATE_LIFETIME_MS = 15 * MINUTE_MS;

export class AuthorizationExpiredError extends HttpError {
  constructor() {
    super(400, "authorization_expired", "That sign-in has expired. Start it again in the app.");
  }
}

export function getRedirectUri({ settings }: AppContext): string {
  return settings.PUBLIC_URL + OAUTH_CALLBACK_PATH;
}

/** Returns a single-use state that is valid only for `purpose`. `returnUrl` must be one of this server's apps. */
export function issueState(
  { database, settings, clock }: AppContext,
  purpose: string,
  returnUrl: string,
): string {
  const allowedReturnUrls = [
    APP_OAUTH_RETURN_URL,
    new URL(settings.PUBLIC_URL).origin,
    ...settings.CORS_ORIGINS,
  ];
  if (!allowedReturnUrls.includes(returnUrl)) {
    throw new ValidationError({ returnUrl: `Open Wrenhouse at ${settings.PUBLIC_URL} to sign in.` });
  }
  const state = generateToken();
  const expiresAtMs = clock.now() + STATE_LIFETIME_MS;
  insertOAuthState(database, { stateHash: hashToken(state), purpose, returnUrl, expiresAtMs });
  return state;
}

export function consumeState({ database, clock }: AppContext, purpose: string, state: string): void {
  const stored = findOAuthState(database, hashToken(state), clock.now());
  if (stored?.purpose !== purpose) throw new AuthorizationExpiredError();
  deleteOAuthState(database, stored.stateHash);
}

/** Providers redirect only to HTTPS, so the server passes their response on to the app that started the sign-in. */
export function buildReturnUrl({ database, clock }: AppContext, callbackQuery: { state: string }): string {
  const stored = findOAuthState(database, hashToken(callbackQuery.state), clock.now());
  if (!stored) throw new AuthorizationExpiredError();
  return `${stored.returnUrl}?${new URLSearchParams(callbackQuery).toString()}`;
}

import { z } from "zod";
import type { GuardedFetch } from "../guardedFetch";
import { parseJson } from "../parseJson";
import {
  createStatusError,
  createUnexpectedResponseError,
  CredentialRefusedError,
  ProviderError,
  type CalendarAccount,
} from "./calendarAccount";
import type { OAuthClient } from "./oauthClient";

const SIGN_IN_REQUIRED_CODES = ["invalid_grant", "interaction_required", "consent_required"];
const CLIENT_REFUSED_CODES = ["invalid_client", "unauthorized_client"];
const ACCESS_ENDED_MESSAGE = "Access to this account has expired or was withdrawn.";

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});
const tokenErrorSchema = z.object({ error: z.string() });

export interface OAuthTokens {
  accessToken: string;
  refreshToken: string;
}

function buildFormRequest(fields: Record<string, string>) {
  return {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(fields).toString(),
  };
}

async function requestTokens(
  client: OAuthClient,
  grant: Record<string, string>,
  guardedFetch: GuardedFetch,
): Promise<OAuthTokens> {
  const fields = { ...grant, client_id: client.clientId, client_secret: client.clientSecret };
  const response = await guardedFetch(client.endpoints.tokenUrl, buildFormRequest(fields));
  if (!response.ok) {
    const errorCode = parseJson(response.body, tokenErrorSchema)?.error ?? "";
    if (SIGN_IN_REQUIRED_CODES.includes(errorCode)) throw new CredentialRefusedError(ACCESS_ENDED_MESSAGE);
    if (!CLIENT_REFUSED_CODES.includes(errorCode)) throw createStatusError(response);
    throw new ProviderError("This server's calendar sign-in isn't set up correctly. Tell whoever runs it.");
  }

  const body = parseJson(response.body, tokenResponseSchema);
  // Microsoft returns a new refresh token with each refresh, and Google returns none.
  const refreshToken = body?.refresh_token ?? grant.refresh_token;
  if (!body || !refreshToken) throw createUnexpectedResponseError();
  // An absent scope means that the requested one was granted (RFC 6749, section 5.1).
  if (body.scope !== undefined && !body.scope.toLowerCase().includes(client.calendarScope.toLowerCase())) {
    throw new CredentialRefusedError("Calendar access wasn't allowed. Sign in again and allow it.");
  }
  return { accessToken: body.access_token, refreshToken };
}

export function redeemCode(
  client: OAuthClient,
  { code, codeVerifier, redirectUri }: { code: string; codeVerifier: string; redirectUri: string },
  guardedFetch: GuardedFetch,
): Promise<OAuthTokens> {
  const grant = {
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  };
  return requestTokens(client, grant, guardedFetch);
}

export async function revokeGrant(
  revocationUrl: string,
  refreshToken: string,
  guardedFetch: GuardedFetch,
): Promise<void> {
  const response = await guardedFetch(revocationUrl, buildFormRequest({ token: refreshToken }));
  const isAlreadyRevoked = parseJson(response.body, tokenErrorSchema)?.error === "invalid_token";
  if (!response.ok && !isAlreadyRevoked) throw createStatusError(response);
}

/** Refreshes the access token when the API refuses it, and passes the new tokens to `onRefresh` for storage. */
export function openOAuthAccount(
  client: OAuthClient,
  storedTokens: OAuthTokens,
  guardedFetch: GuardedFetch,
  onRefresh: (tokens: OAuthTokens) => void,
): CalendarAccount {
  let tokens = storedTokens;
  const sendRequest = (url: string) =>
    guardedFetch(url, { headers: { authorization: `Bearer ${tokens.accessToken}` } });

  return client.openAccount(async (url, schema) => {
    // A paging link comes from a response, and must not take the token to another origin.
    if (URL.parse(url)?.origin !== new URL(client.endpoints.apiUrl).origin)
      throw createUnexpectedResponseError();

    let response = await sendRequest(url);
    if (response.status === 401) {
      const grant = { grant_type: "refresh_token", refresh_token: tokens.refreshToken };
      tokens = await requestTokens(client, grant, guardedFetch);
      onRefresh(tokens);
      response = await sendRequest(url);
    }
    if (response.status === 401) throw new CredentialRefusedError(ACCESS_ENDED_MESSAGE);
    if (!response.ok) throw createStatusError(response);

    const body = parseJson(response.body, schema);
    if (body === undefined) throw createUnexpectedResponseError();
    return body;
  });
}

import { PROVIDER_NAMES } from "@wrenhouse/domain";
import type { OAuthAuthorization, OAuthProvider, OAuthSignIn } from "@wrenhouse/domain";
import { redeemCode } from "../../adapters/calendars/oauthAccount";
import type { OAuthClient } from "../../adapters/calendars/oauthClient";
import type { AppContext, Caller } from "../../context";
import { ConflictError } from "../../errors";
import { consumeState, getRedirectUri, issueState } from "../oauth/states";
import type { Credential } from "./credentials";

/** Names the member, so that nobody else can redeem the state. */
function getStatePurpose({ member }: Caller, provider: OAuthProvider): string {
  return `connect ${provider} for ${member.id}`;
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

export function startAuthorization(
  caller: Caller,
  provider: OAuthProvider,
  returnUrl: string,
): OAuthAuthorization {
  const client = getOAuthClient(caller, provider);
  return {
    authorizationEndpoint: client.endpoints.authorizationUrl,
    clientId: client.clientId,
    redirectUri: getRedirectUri(caller),
    scopes: client.scopes,
    extraParams: client.authorizationParameters,
    state: issueState(caller, getStatePurpose(caller, provider), returnUrl),
  };
}

export async function redeemAuthorization(caller: Caller, signIn: OAuthSignIn): Promise<Credential> {
  const { provider, state } = signIn;
  consumeState(caller, getStatePurpose(caller, provider), state);
  const grant = { ...signIn, redirectUri: getRedirectUri(caller) };
  const tokens = await redeemCode(getOAuthClient(caller, provider), grant, caller.adapters.guardedFetch);
  return { provider, ...tokens };
}

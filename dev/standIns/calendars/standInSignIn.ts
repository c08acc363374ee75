import { hash, randomUUID } from "node:crypto";
import { APP_OAUTH_RETURN_URL } from "@wrenhouse/domain";
import type { OAuthAuthorization, OAuthProvider, OAuthSignIn } from "@wrenhouse/domain";
import type { RestClient } from "../../restClient";

/** Does what the app and its user do on a stand-in's consent page, for the demo data and the tests. */
export async function signInAtStandIn(
  client: RestClient,
  provider: OAuthProvider,
  isReconnect = false,
): Promise<OAuthSignIn> {
  const { authorizationEndpoint, redirectUri, scopes, extraParams, state } =
    await client.post<OAuthAuthorization>("/connections/authorizations", {
      provider,
      isReconnect,
      returnUrl: APP_OAUTH_RETURN_URL,
    });
  const codeVerifier = randomUUID();
  const query = new URLSearchParams({
    ...extraParams,
    state,
    redirect_uri: redirectUri,
    scope: scopes.join(" "),
    code_challenge: hash("sha256", codeVerifier, "base64url"),
    code_challenge_method: "S256",
  });
  const consentPage = await (await fetch(`${authorizationEndpoint}?${query.toString()}`)).text();
  return { provider, state, codeVerifier, code: /code=([\w-]+)/.exec(consentPage)?.[1] ?? "" };
}

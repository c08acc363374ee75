import { APP_OAUTH_RETURN_URL } from "@wrenhouse/domain";
import type {
  AppleChallenge,
  IdentityProviderId,
  OAuthAuthorization,
  ProviderCredential,
  ProviderSignInResult,
} from "@wrenhouse/domain";
import type { AppContext } from "../../context";
import { buildHourlyLimit, consumeAttempt } from "../auth/attemptLimits";
import { hashWithSecret } from "../auth/secrets";
import { consumeState, getRedirectUri, issueState } from "../oauth/states";
import { signInWithIdentity } from "./accountLinks";
import { redeemAppleCode } from "./appleGrants";
import { callProvider } from "./providers";

const MAX_STARTS_PER_CLIENT_PER_HOUR = 60;

function getStatePurpose(provider: IdentityProviderId): string {
  return `sign in with ${provider}`;
}

/** A nonce is derived from its state, so it is single-use too, and an ID token is useless without that state. */
function deriveNonce({ settings }: AppContext, state: string): string {
  return hashWithSecret(settings, "nonce", state);
}

function issueChallenge(
  context: AppContext,
  provider: IdentityProviderId,
  returnUrl: string,
  clientAddress: string,
) {
  consumeAttempt(context, [
    buildHourlyLimit(`provider sign-in from ${clientAddress}`, MAX_STARTS_PER_CLIENT_PER_HOUR),
  ]);
  const state = issueState(context, getStatePurpose(provider), returnUrl);
  return { state, nonce: deriveNonce(context, state) };
}

export function startAppleSignIn(context: AppContext, clientAddress: string): Promise<AppleChallenge> {
  return callProvider(context, "apple", () =>
    issueChallenge(context, "apple", APP_OAUTH_RETURN_URL, clientAddress),
  );
}

export function startOpenIdSignIn(
  context: AppContext,
  returnUrl: string,
  clientAddress: string,
): Promise<OAuthAuthorization> {
  return callProvider(context, "openid", async (provider) => {
    const { state, nonce } = issueChallenge(context, "openid", returnUrl, clientAddress);
    return {
      authorizationEndpoint: await provider.getAuthorizationUrl(),
      clientId: provider.clientId,
      redirectUri: getRedirectUri(context),
      scopes: ["openid", "email"],
      extraParams: { ...provider.authorizationParameters, nonce },
      state,
    };
  });
}

export function signInWithProvider(
  context: AppContext,
  credential: ProviderCredential,
): Promise<ProviderSignInResult> {
  consumeState(context, getStatePurpose(credential.provider), credential.state);
  const expectation = { nonce: deriveNonce(context, credential.state), nowMs: context.clock.now() };

  if (credential.provider === "apple") {
    return callProvider(context, "apple", async (provider) => {
      const identity = await provider.verifyIdentity(credential.idToken, expectation);
      const grantCiphertext = await redeemAppleCode(context, identity, credential.code);
      return signInWithIdentity(context, { ...identity, providerName: provider.name, grantCiphertext });
    });
  }
  return callProvider(context, "openid", async (provider) => {
    const grant = { ...credential, redirectUri: getRedirectUri(context) };
    const identity = await provider.verifyIdentity(grant, expectation);
    return signInWithIdentity(context, { ...identity, providerName: provider.name, grantCiphertext: null });
  });
}

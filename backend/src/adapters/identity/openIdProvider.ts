import { z } from "zod";
import { createIdTokenVerifier, hasEmailDomain } from "./idTokenVerifier";
import type { IdTokenClaims, TokenExpectation, VerifiedIdentity } from "./idTokenVerifier";
import { fetchProviderJson, ProviderUnavailableError } from "./providerRequest";

export const GOOGLE_ISSUER = "https://accounts.google.com";
/** Google's ID tokens name their issuer with or without the scheme. */
const GOOGLE_ISSUER_CLAIMS = [GOOGLE_ISSUER, "accounts.google.com"];

const configurationSchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});
const tokenResponseSchema = z.object({ id_token: z.string() });

interface OpenIdRegistration {
  /** Has no trailing slash. */
  issuer: string;
  clientId: string;
  clientSecret: string;
  name?: string;
}

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** `hd` is the domain of a Google Workspace account. */
function isGoogleMailbox(claims: IdTokenClaims): boolean {
  return hasEmailDomain(claims, ["gmail.com"]) || claims.hd !== undefined;
}

export function createOpenIdProvider(
  { issuer, clientId, clientSecret, name }: OpenIdRegistration,
  baseUrl = issuer,
) {
  const isGoogle = issuer === GOOGLE_ISSUER;
  // HTTP Basic is the one client authentication that every provider must support (RFC 6749, section 2.3.1).
  const clientCredentials = btoa(`${encodeURIComponent(clientId)}:${encodeURIComponent(clientSecret)}`);

  async function discoverEndpoints() {
    const url = `${baseUrl}/.well-known/openid-configuration`;
    const configuration = await fetchProviderJson(url, configurationSchema);
    if (![issuer, `${issuer}/`].includes(configuration.issuer)) {
      throw new ProviderUnavailableError(`${url} names issuer ${configuration.issuer}, expected ${issuer}`);
    }
    return {
      authorizationUrl: configuration.authorization_endpoint,
      tokenUrl: configuration.token_endpoint,
      verifyIdToken: createIdTokenVerifier({
        jwksUrl: configuration.jwks_uri,
        issuers: isGoogle ? GOOGLE_ISSUER_CLAIMS : [configuration.issuer],
        audiences: [clientId],
      }),
    };
  }

  let endpoints: Awaited<ReturnType<typeof discoverEndpoints>> | undefined;
  const getEndpoints = async () => (endpoints ??= await discoverEndpoints());

  return {
    name: name ?? (isGoogle ? "Google" : new URL(issuer).hostname),
    clientId,
    // Without it, Google signs in again as its current user, who then cannot choose another account.
    authorizationParameters: isGoogle ? { prompt: "select_account" } : undefined,
    getAuthorizationUrl: async () => (await getEndpoints()).authorizationUrl,

    async verifyIdentity(
      grant: AuthorizationGrant,
      expectation: TokenExpectation,
    ): Promise<VerifiedIdentity> {
      const { tokenUrl, verifyIdToken } = await getEndpoints();
      const tokens = await fetchProviderJson(tokenUrl, tokenResponseSchema, {
        method: "POST",
        headers: { authorization: `Basic ${clientCredentials}` },
        body: new URLSearchParams({
          grant_type: "authorization_code",
          code: grant.code,
          code_verifier: grant.codeVerifier,
          redirect_uri: grant.redirectUri,
        }),
      });
      const claims = await verifyIdToken(tokens.id_token, expectation);
      const isEmailProven = isGoogle && claims.email_verified && isGoogleMailbox(claims);
      return { issuer, subject: claims.sub, email: claims.email, isEmailProven };
    },
  };
}

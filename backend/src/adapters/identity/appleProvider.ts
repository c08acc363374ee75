import type { KeyObject } from "node:crypto";
import { z } from "zod";
import {
  createIdTokenVerifier,
  hasEmailDomain,
  type TokenExpectation,
  type VerifiedIdentity,
} from "./idTokenVerifier";
import { fetchProviderJson, fetchProviderText } from "./providerRequest";

export const APPLE_ISSUER = "https://appleid.apple.com";
const APPLE_RELAY_DOMAINS = ["privaterelay.appleid.com", "private.icloud.com"];
const APPLE_MAIL_DOMAINS = ["icloud.com", "me.com", "mac.com", ...APPLE_RELAY_DOMAINS];
const CLIENT_SECRET_LIFETIME_MS = 300_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** A "Sign in with Apple" key of the operator's developer account. */
export interface AppleSigningKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** What Apple needs to revoke a user's authorization of the app. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export function isAppleRelayAddress(email: string): boolean {
  return hasEmailDomain({ email }, APPLE_RELAY_DOMAINS);
}

function createGrantClient(baseUrl: string, { teamId, keyId, privateKey }: AppleSigningKey) {
  async function buildRequest(clientId: string, nowMs: number, fields: Record<string, string>) {
    const { SignJWT } = await import("jose");
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(nowMs + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
    const body = new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret });
    return { method: "POST", body };
  }

  return {
    async redeemCode(clientId: string, code: string, nowMs: number): Promise<AppleGrant> {
      const request = await buildRequest(clientId, nowMs, { grant_type: "authorization_code", code });
      const tokens = await fetchProviderJson(`${baseUrl}/auth/token`, tokenResponseSchema, request);
      return { clientId, refreshToken: tokens.refresh_token };
    },
    async revokeGrant({ clientId, refreshToken }: AppleGrant, nowMs: number): Promise<void> {
      const fields = { token: refreshToken, token_type_hint: "refresh_token" };
      await fetchProviderText(`${baseUrl}/auth/revoke`, await buildRequest(clientId, nowMs, fields));
    },
  };
}

/** `clientIds` are the app's bundle identifiers. Without `signingKey` there is no `grantClient`. */
export function createAppleProvider(
  clientIds: string[],
  signingKey: AppleSigningKey | undefined,
  baseUrl = APPLE_ISSUER,
) {
  const verifyIdToken = createIdTokenVerifier({
    jwksUrl: `${baseUrl}/auth/keys`,
    issuers: [APPLE_ISSUER],
    audiences: clientIds,
  });
  return {
    name: "Apple",
    grantClient: signingKey && createGrantClient(baseUrl, signingKey),
    async verifyIdentity(
      idToken: string,
      expectation: TokenExpectation,
    ): Promise<VerifiedIdentity & { clientId: string }> {
      const claims = await verifyIdToken(idToken, expectation);
      return {
        issuer: APPLE_ISSUER,
        subject: claims.sub,
        email: claims.email,
        isEmailProven: claims.email_verified && hasEmailDomain(claims, APPLE_MAIL_DOMAINS),
        clientId: claims.aud,
      };
    },
  };
}

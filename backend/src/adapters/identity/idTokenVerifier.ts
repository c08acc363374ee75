import { emailSchema } from "@wrenhouse/domain";
import type { createRemoteJWKSet } from "jose";
import { z } from "zod";
import { fetchProviderText, IdentityRefusedError, ProviderUnavailableError } from "./providerRequest";

const CLOCK_TOLERANCE_SECONDS = 60;

const claimsSchema = z.object({
  sub: z.string().min(1),
  // A token that also names another audience could be replayed by that party.
  aud: z.union([z.string(), z.tuple([z.string()]).transform(([audience]) => audience)]),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});
export type IdTokenClaims = z.infer<typeof claimsSchema>;

/** The values that differ for each sign-in. */
export interface TokenExpectation {
  nonce: string;
  nowMs: number;
}

export interface VerifiedIdentity {
  issuer: string;
  subject: string;
  email: string | null;
  /** True only if the provider hosts the mailbox. `email_verified` alone may describe a former owner. */
  isEmailProven: boolean;
}

interface VerifierOptions {
  jwksUrl: string;
  issuers: string[];
  audiences: string[];
}

/** Returns a function that checks an ID token's signature, issuer, audience, expiry and nonce. */
export function createIdTokenVerifier({ jwksUrl, issuers, audiences }: VerifierOptions) {
  let keySet: ReturnType<typeof createRemoteJWKSet> | undefined;

  return async (idToken: string, { nonce, nowMs }: TokenExpectation): Promise<IdTokenClaims> => {
    // Loaded on first use, to keep it out of start-up time.
    const jose = await import("jose");
    keySet ??= jose.createRemoteJWKSet(new URL(jwksUrl), {
      // jose's own request has no limit on the size of the body.
      [jose.customFetch]: async (url) => new Response(await fetchProviderText(url)),
    });
    try {
      // Fetched before verifying, so that an outage is not reported as an invalid token.
      if (!keySet.fresh) await keySet.reload();
    } catch (cause) {
      throw new ProviderUnavailableError(`No key set at ${jwksUrl}`, { cause });
    }

    try {
      const { payload } = await jose.jwtVerify(idToken, keySet, {
        algorithms: ["RS256", "ES256"],
        issuer: issuers,
        audience: audiences,
        requiredClaims: ["exp"],
        currentDate: new Date(nowMs),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      if (payload.nonce !== nonce) throw new Error('unexpected "nonce" claim value');
      return claimsSchema.parse(payload);
    } catch (error) {
      // Only the message is kept, because jose's errors carry the token's claims.
      throw new IdentityRefusedError(`Invalid ID token: ${(error as Error).message}`);
    }
  };
}

export function hasEmailDomain({ email }: Pick<IdTokenClaims, "email">, domains: string[]): boolean {
  return domains.some((domain) => email?.endsWith(`@${domain}`));
}

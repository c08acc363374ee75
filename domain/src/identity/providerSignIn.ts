import { z } from "zod";
import { codeRequestSchema, codeVerificationSchema } from "../family";
import { oauthGrantSchema, opaqueTokenSchema } from "./oauth";

/** The body of POST /auth/provider. */
export const providerCredentialSchema = z.discriminatedUnion("provider", [
  z.object({
    provider: z.literal("apple"),
    state: opaqueTokenSchema,
    idToken: opaqueTokenSchema,
    code: opaqueTokenSchema,
  }),
  oauthGrantSchema.extend({ provider: z.literal("openid") }),
]);
export type ProviderCredential = z.infer<typeof providerCredentialSchema>;
export type IdentityProviderId = ProviderCredential["provider"];

export interface IdentityProviderSummary {
  id: IdentityProviderId;
  name: string;
}

/** The app gives `nonce` to Apple, and sends `state` back with the ID token. */
export interface AppleChallenge {
  state: string;
  nonce: string;
}

/** A provider's user who must still prove an email address. `email` is the provider's unproven claim. */
export interface PendingLink {
  linkToken: string;
  providerName: string;
  email: string | null;
}

export type ProviderSignInResult = { token: string } | { pendingLink: PendingLink };

export const linkCodeRequestSchema = codeRequestSchema.extend({ linkToken: opaqueTokenSchema });
export type LinkCodeRequest = z.infer<typeof linkCodeRequestSchema>;

export const linkCodeVerificationSchema = codeVerificationSchema.extend({ linkToken: opaqueTokenSchema });
export type LinkCodeVerification = z.infer<typeof linkCodeVerificationSchema>;

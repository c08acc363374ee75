import { z } from "zod";

/** Where the server sends the browser back to the phone app after an OAuth sign-in. */
export const APP_OAUTH_RETURN_URL = "wrenhouse://oauth";

/** A state, code or token that the app passes on unread. */
export const opaqueTokenSchema = z.string().min(1).max(4000);

/** The result of an authorization request, which the server redeems. */
export const oauthGrantSchema = z.object({
  code: opaqueTokenSchema,
  codeVerifier: opaqueTokenSchema,
  state: opaqueTokenSchema,
});

/** The parameters of one OAuth authorization request. The app adds its PKCE challenge. */
export interface OAuthAuthorization {
  authorizationEndpoint: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  extraParams: Record<string, string>;
  state: string;
}

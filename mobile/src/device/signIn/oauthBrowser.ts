import { APP_OAUTH_RETURN_URL, type OAuthAuthorization } from "@wrenhouse/domain";
import { AuthRequest } from "expo-auth-session";
import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";

interface OAuthBrowser {
  /** Where the server's callback must send the browser to end the sign-in. */
  returnUrl: string;
  /** Shows the provider's consent page. Resolves to null if the user closes it or denies access. */
  requestCode: (authorization: OAuthAuthorization) => Promise<{ code: string; codeVerifier: string } | null>;
}

export function createOAuthBrowser(isBrowser: boolean): OAuthBrowser {
  const returnUrl = isBrowser ? window.location.origin : APP_OAUTH_RETURN_URL;
  return {
    returnUrl,
    async requestCode({ authorizationEndpoint, ...requestConfig }) {
      const request = new AuthRequest(requestConfig);
      // promptAsync would wait for `redirectUri`, which is the server's callback and not `returnUrl`.
      const session = await openAuthSessionAsync(
        await request.makeAuthUrlAsync({ authorizationEndpoint }),
        returnUrl,
      );
      const result = session.type === "success" ? request.parseReturnUrl(session.url) : undefined;
      const code = result?.type === "success" ? result.params.code : undefined;
      return code && request.codeVerifier ? { code, codeVerifier: request.codeVerifier } : null;
    },
  };
}

/** Hands the result of a sign-in to the window that opened this one, and returns whether there was one. */
export function completeSignInPopup(): boolean {
  // An abandoned sign-in leaves its marker in localStorage, where it would also match an ordinary page load.
  const hasResult = new URLSearchParams(window.location.search).has("state");
  return hasResult && maybeCompleteAuthSession().type === "success";
}

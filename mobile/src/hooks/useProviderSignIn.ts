import { useQuery } from "@tanstack/react-query";
import { ServerConnection } from "@wrenhouse/client";
import type {
  AppleChallenge,
  IdentityProviderSummary,
  OAuthAuthorization,
  PendingLink,
  ProviderSignInResult,
} from "@wrenhouse/domain";
import { useDevice } from "./useDevice";
import { useSession } from "./useSession";

/** Longer than the default, because the server makes up to three requests to the provider first. */
const VERIFICATION_TIMEOUT_MS = 20_000;

/** Returns the providers that the server's operator has configured. Retries until the server responds. */
export function useIdentityProviders(): IdentityProviderSummary[] {
  const { transport, clock } = useDevice();
  const connection = new ServerConnection({ transport, clock });
  const { data } = useQuery({
    queryKey: ["identity providers"],
    queryFn: () => connection.get<{ providers: IdentityProviderSummary[] }>("/auth/providers"),
    networkMode: "always",
    retry: true,
    gcTime: Infinity,
  });
  return data?.providers ?? [];
}

/** Each function opens a session, calls `onPendingLink`, or does nothing if the user cancels. */
export function useProviderSignIn(onPendingLink: (pendingLink: PendingLink) => void) {
  const { transport, clock, appleSignIn, oauthBrowser } = useDevice();
  const { openSession } = useSession();
  const connection = new ServerConnection({ transport, clock });

  async function submitCredential(credential: object): Promise<void> {
    const result = await connection.request<ProviderSignInResult>({
      method: "POST",
      path: "/auth/provider",
      body: credential,
      timeoutMs: VERIFICATION_TIMEOUT_MS,
    });
    if ("token" in result) await openSession(result.token);
    else onPendingLink(result.pendingLink);
  }

  return {
    signInWithApple: async () => {
      const { state, nonce } = await connection.post<AppleChallenge>("/auth/provider/apple/start");
      const credential = await appleSignIn.requestCredential(nonce);
      if (credential) await submitCredential({ ...credential, provider: "apple", state });
    },
    signInWithOpenId: async () => {
      const body = { returnUrl: oauthBrowser.returnUrl };
      const authorization = await connection.post<OAuthAuthorization>("/auth/provider/openid/start", body);
      const grant = await oauthBrowser.requestCode(authorization);
      if (grant) await submitCredential({ ...grant, provider: "openid", state: authorization.state });
    },
  };
}

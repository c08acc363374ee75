import { useQuery } from "@tanstack/react-query";
import { compareByCreation, connectionCollection } from "@wrenhouse/domain";
import type {
  CalendarSignIn,
  ConnectionFields,
  OAuthAuthorization,
  OAuthProvider,
  OAuthSignIn,
} from "@wrenhouse/domain";
import { useDevice } from "./useDevice";
import { useRecords } from "./useRecords";
import { useIsOnline, useSyncEngine } from "./useSyncEngine";

/** Longer than the default, because the server answers only after the provider has. */
const SIGN_IN_TIMEOUT_MS = 45_000;

export function useCalendarConnections() {
  return [...useRecords(connectionCollection)].sort(compareByCreation);
}

/** Returns the OAuth providers that the server's operator has configured. */
export function useOAuthProviders(): OAuthProvider[] {
  const engine = useSyncEngine();
  const { data } = useQuery({
    queryKey: ["calendar providers"],
    queryFn: () => engine.connection.get<{ oauthProviders: OAuthProvider[] }>("/connections/providers"),
    enabled: useIsOnline(),
  });
  return data?.oauthProviders ?? [];
}

/** These requests bypass the outbox, so that no password or feed address is ever stored on the device. */
export function useConnectionActions() {
  const engine = useSyncEngine();
  const { oauthBrowser } = useDevice();

  async function postAndPull(path: string, body?: object): Promise<void> {
    await engine.connection.request({ method: "POST", path, body, timeoutMs: SIGN_IN_TIMEOUT_MS });
    await engine.pull([connectionCollection]);
  }

  /** Resolves to null if the user cancels. */
  async function signInWithOAuth(
    provider: OAuthProvider,
    { isReconnect = false } = {},
  ): Promise<OAuthSignIn | null> {
    const body = { provider, isReconnect, returnUrl: oauthBrowser.returnUrl };
    const authorization = await engine.connection.post<OAuthAuthorization>(
      "/connections/authorizations",
      body,
    );
    const grant = await oauthBrowser.requestCode(authorization);
    return grant && { ...grant, provider, state: authorization.state };
  }

  return {
    signInWithOAuth,
    connectCalendar: (id: string, fields: ConnectionFields, signIn: CalendarSignIn) =>
      postAndPull("/connections", { ...fields, ...signIn, id }),
    reconnectCalendar: (id: string, signIn: CalendarSignIn) =>
      postAndPull(`/connections/${id}/reconnect`, signIn),
    resyncCalendar: (id: string) => postAndPull(`/connections/${id}/resync`),
  };
}

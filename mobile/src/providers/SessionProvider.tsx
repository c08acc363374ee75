import { ServerConnection } from "@wrenhouse/client";
import type { Account } from "@wrenhouse/domain";
import { useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { SplashView } from "../components/SplashView";
import { useDevice } from "../hooks/useDevice";
import { SessionContext } from "../hooks/useSession";
import {
  buildSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from "../auth/storedSession";

export function SessionProvider({ children }: { children: ReactNode }) {
  const { secretStorage, transport, clock } = useDevice();
  const [session, setSession] = useState<StoredSession | null>();
  const [hasReadFailed, setHasReadFailed] = useState(false);

  // A failed keychain read is not a sign-out, so it offers a retry instead of Welcome.
  const loadSession = useCallback(
    () => readStoredSession(secretStorage).then(setSession, () => setHasReadFailed(true)),
    [secretStorage],
  );
  useEffect(() => void loadSession(), [loadSession]);

  const actions = useMemo(() => {
    async function replaceSession(nextSession: StoredSession | null) {
      await writeStoredSession(secretStorage, nextSession);
      setSession(nextSession);
    }
    return {
      clearSession: () => replaceSession(null),
      async openSession(token: string) {
        const account = await new ServerConnection({ transport, clock, token }).get<Account>("/me");
        await replaceSession(buildSession(token, account));
      },
    };
  }, [secretStorage, transport, clock]);
  const contextValue = useMemo(() => ({ ...actions, session: session ?? null }), [actions, session]);

  if (session !== undefined) return <SessionContext value={contextValue}>{children}</SessionContext>;
  if (!hasReadFailed) return <SplashView />;
  return (
    <SplashView
      message="Wrenhouse couldn't read your sign-in from this device."
      action={{ label: "Try again", onPress: loadSession }}
    />
  );
}

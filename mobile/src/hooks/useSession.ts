import { createContext } from "react";
import type { StoredSession } from "../auth/storedSession";
import { useRequiredContext } from "./useRequiredContext";

interface SessionControls {
  session: StoredSession | null;
  /** Asks the server who `token` belongs to, stores it, and switches the app to that member. */
  openSession: (token: string) => Promise<void>;
  /** Forgets the token and returns to Welcome. Cached records and unsent edits are left as they are. */
  clearSession: () => Promise<void>;
}

export const SessionContext = createContext<SessionControls | null>(null);

export function useSession(): SessionControls {
  return useRequiredContext(SessionContext, "SessionContext");
}

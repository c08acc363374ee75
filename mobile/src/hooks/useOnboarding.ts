import { hasStatus, ResponseError, ServerConnection } from "@wrenhouse/client";
import type { JoinRequest, NewFamily } from "@wrenhouse/domain";
import { useDevice } from "./useDevice";
import { useSession } from "./useSession";

/** The requests made before the user has a family, and so before there is a sync engine. */
export function useOnboarding() {
  const { transport, clock, dialogs } = useDevice();
  const { session, openSession, clearSession } = useSession();
  const connection = new ServerConnection({ transport, clock, token: session?.token });

  async function enterFamily(path: string, body: object): Promise<void> {
    try {
      await connection.post(path, body);
    } catch (error) {
      if (hasStatus(error, 401)) return clearSession();
      // The account has a family if an earlier response was lost, or if another device set one up.
      if (!(error instanceof ResponseError && error.code === "already_in_family")) throw error;
    }
    if (session) await openSession(session.token);
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: "Delete your account?",
      message:
        "Your email address is erased, with any notes and photos that you left in an earlier family. This can't be undone.",
      confirmLabel: "Delete",
    });
    if (!isConfirmed) return;
    await connection.request({ method: "DELETE", path: "/me" });
    await clearSession();
  }

  return {
    deleteAccount,
    createFamily: (newFamily: NewFamily) => enterFamily("/families", newFamily),
    joinFamily: (joinRequest: JoinRequest) => enterFamily("/families/join", joinRequest),
    cancelSetup: () => Promise.allSettled([connection.post("/auth/sign-out"), clearSession()]),
  };
}

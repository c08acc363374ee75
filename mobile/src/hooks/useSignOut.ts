import { formatCount } from "@wrenhouse/domain";
import { useDevice } from "./useDevice";
import { useSession } from "./useSession";
import { useSyncEngine } from "./useSyncEngine";
import { useUploadQueue, useUploads } from "./useUploads";

/** The ways in which a session ends on purpose. Each erases the member's data from this device. */
export function useSignOut() {
  const { dialogs } = useDevice();
  const { clearSession } = useSession();
  const engine = useSyncEngine();
  const uploadQueue = useUploadQueue();
  const uploads = useUploads();

  function confirmSignOut(title: string): Promise<boolean> {
    const unsentCount =
      engine.outbox.entries.filter((entry) => entry.status !== "acknowledged").length + uploads.length;
    const message =
      unsentCount > 0
        ? `Signing out now will lose ${formatCount(unsentCount, "change")} that only this device has.`
        : "Your family's things will be removed from this device until you sign in again.";
    return dialogs.confirm({ title, message, confirmLabel: "Sign out" });
  }

  async function clearDevice(): Promise<void> {
    await engine.wipe();
    // A 401 can end the session before the response arrives. The queue has then stopped once, and kept its files.
    await uploadQueue.stop();
    await clearSession();
  }

  /** Sends a request that revokes this session, such as deleting the account. */
  async function signOutWithRequest(method: "POST" | "DELETE", path: string): Promise<void> {
    await engine.connection.request({ method, path });
    await clearDevice();
  }

  return {
    signOutWithRequest,
    signOut: async () => {
      if (!(await confirmSignOut("Sign out?"))) return;
      await clearDevice();
      // Offline the token cannot be revoked, but this device no longer holds it.
      await engine.connection.post("/auth/sign-out").catch(() => undefined);
    },
    signOutEverywhere: async () => {
      if (await confirmSignOut("Sign out on every device?"))
        await signOutWithRequest("POST", "/auth/sign-out-everywhere");
    },
  };
}

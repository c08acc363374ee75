import { formatCount } from "@wrenhouse/domain";
import { useDevice } from "./useDevice";
import { useSession } from "./useSession";
import { useSyncEngine } from "./useSyncEngine";
import { useUploads } from "./useUploads";

export function useSignOut(): () => Promise<void> {
  const { dialogs } = useDevice();
  const { clearSession } = useSession();
  const engine = useSyncEngine();
  const uploads = useUploads();

  return async () => {
    const unsentCount =
      engine.outbox.entries.filter((entry) => entry.status !== "acknowledged").length + uploads.length;
    const message =
      unsentCount > 0
        ? `Signing out now will lose ${formatCount(unsentCount, "change")} that only this device has.`
        : "Your family's things will be removed from this device until you sign in again.";
    if (!(await dialogs.confirm({ title: "Sign out?", message, confirmLabel: "Sign out" }))) return;

    await engine.wipe();
    await clearSession();
    // Offline the token cannot be revoked, but this device no longer holds it.
    await engine.connection.post("/auth/sign-out").catch(() => undefined);
  };
}

import { activateKeepAwakeAsync, useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

const WAKE_LOCK_TAG = "wall";

export function useWakeLock(): void {
  useKeepAwake(WAKE_LOCK_TAG, { suppressDeactivateWarnings: true });

  // A browser releases the lock whenever the page is hidden, and useKeepAwake does not request it again.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      // The request is refused in battery saver mode, and by browsers that have no wake lock.
      if (state === "active") activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    });
    return () => subscription.remove();
  }, []);
}

import { useEffect } from "react";
import { createStore } from "zustand/vanilla";
import type { NotificationScheduler } from "./notificationScheduler";

interface MountedApp {
  isMounted: boolean;
  /** Set once the signed-in member's screens are shown. */
  scheduler?: NotificationScheduler;
}

/** What a background run knows of the rendered app, with which it shares the JavaScript runtime and the storage. */
export const mountedApp = createStore<MountedApp>(() => ({ isMounted: false }));

/** Call this above the component that creates the sync engine, so that a background run stops its own engine first. */
export function useReportAppMounted(): void {
  useEffect(() => {
    mountedApp.setState({ isMounted: true });
    return () => mountedApp.setState({ isMounted: false });
  }, []);
}

export function waitForAppScheduler(timeoutMs: number): Promise<NotificationScheduler> {
  return new Promise((resolve, reject) => {
    const unsubscribe = mountedApp.subscribe(resolveIfReady);
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`The app created no notification scheduler within ${timeoutMs} ms`));
    }, timeoutMs);

    function resolveIfReady({ scheduler }: MountedApp) {
      if (!scheduler) return;
      unsubscribe();
      clearTimeout(timer);
      resolve(scheduler);
    }
    resolveIfReady(mountedApp.getState());
  });
}

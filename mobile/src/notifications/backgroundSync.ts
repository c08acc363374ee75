import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { readStoredSession } from "../auth/storedSession";
import type { Device } from "../device";
import { SyncEngine, type SyncIdentity } from "../offline/syncEngine";
import { mountedApp, waitForAppScheduler } from "./mountedApp";
import { NotificationScheduler } from "./notificationScheduler";

const TASK_NAME = "wrenhouse-sync";
/** A lower bound only: iOS often waits much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;
const APP_START_TIMEOUT_MS = 20_000;

/** Stops as soon as the app mounts, because two engines must not share one outbox and cache. */
async function synchronizeWithoutApp(device: Device, identity: SyncIdentity): Promise<void> {
  const engine = new SyncEngine(device, identity, () => void scheduler.cancel());
  const scheduler: NotificationScheduler = new NotificationScheduler(device, engine);
  const unsubscribe = mountedApp.subscribe(({ isMounted }) => {
    if (isMounted) engine.stop();
  });
  try {
    await engine.restore();
    await engine.synchronize();
    if (!mountedApp.getState().isMounted) await scheduler.refresh();
  } finally {
    unsubscribe();
    engine.stop();
  }
}

/** The app may still be loading, because iOS can mount it in the launch that it makes for a background run. */
async function synchronizeThroughApp(): Promise<void> {
  const scheduler = await waitForAppScheduler(APP_START_TIMEOUT_MS);
  await scheduler.engine.synchronize();
  await scheduler.refresh();
}

async function runBackgroundSync(device: Device): Promise<void> {
  const session = await readStoredSession(device.secretStorage);
  if (!session?.membership) return;
  if (!mountedApp.getState().isMounted)
    await synchronizeWithoutApp(device, { token: session.token, ...session.membership });
  // Checked again, because the app may have mounted meanwhile.
  if (mountedApp.getState().isMounted) await synchronizeThroughApp();
}

/** Call this while the entry file loads: Android starts a background run without rendering the app. */
export function registerBackgroundSync(device: Device): void {
  if (Platform.OS === "web") return;
  TaskManager.defineTask(TASK_NAME, () =>
    runBackgroundSync(device).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  void BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

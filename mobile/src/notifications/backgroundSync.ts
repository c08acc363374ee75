import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { readStoredSession } from "../auth/storedSession";
import type { Device } from "../device";
import { SyncEngine } from "../offline/syncEngine";
import { NotificationScheduler } from "./notificationScheduler";

const TASK_NAME = "wrenhouse-sync";
/** A lower bound only: iOS often waits much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** The scheduler of the open app. A background run uses it, because two engines must not share one outbox. */
export const activeScheduler: { current?: NotificationScheduler } = {};

async function synchronizeAndSchedule(scheduler: NotificationScheduler): Promise<void> {
  await scheduler.engine.synchronize();
  await scheduler.refresh();
}

async function runBackgroundSync(device: Device): Promise<void> {
  const session = await readStoredSession(device.secretStorage);
  if (activeScheduler.current) return synchronizeAndSchedule(activeScheduler.current);
  if (!session?.membership) return;

  const engine = new SyncEngine(
    device,
    { token: session.token, ...session.membership },
    () => void scheduler.cancel(),
  );
  const scheduler: NotificationScheduler = new NotificationScheduler(device, engine);
  // Opening the app starts its own engine on the same storage.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") engine.stop();
  });
  try {
    await engine.restore();
    await synchronizeAndSchedule(scheduler);
  } finally {
    subscription.remove();
    engine.stop();
  }
}

/** Call this while the entry file loads: the system starts a background run without rendering the app. */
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

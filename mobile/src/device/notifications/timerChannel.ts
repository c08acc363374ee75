import { DAY_MS, type Clock, type PlannedNotification } from "@wrenhouse/domain";
import type { NotificationChannel } from "./notifications";

/** setTimeout overflows, and fires at once, for delays over 24.8 days. */
const MAX_TIMER_DELAY_MS = 24 * DAY_MS;

/** Delivers notifications with timers, and so only while the app is open. */
export function createTimerChannel(
  clock: Clock,
  display: (notification: PlannedNotification) => void,
  dismiss: (id: string) => void,
): NotificationChannel {
  const timers = new Map<ReturnType<typeof setTimeout>, PlannedNotification>();

  return {
    replaceSchedule(notifications) {
      for (const [timer, { fireAtMs }] of timers) {
        // A timer that is already due has dropped out of the new schedule, but must still fire.
        if (fireAtMs > clock.now()) clearTimeout(timer);
      }
      timers.clear();
      for (const notification of notifications) {
        const delayMs = Math.max(0, notification.fireAtMs - clock.now());
        if (delayMs < MAX_TIMER_DELAY_MS)
          timers.set(
            setTimeout(() => display(notification), delayMs),
            notification,
          );
      }
      return Promise.resolve();
    },
    showNow: (notification) => Promise.resolve(display(notification)),
    dismiss: (id) => Promise.resolve(dismiss(id)),
  };
}

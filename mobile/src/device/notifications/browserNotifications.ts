import type { Clock, PlannedNotification, RecordLink } from "@wrenhouse/domain";
import type { Notifications } from "./notifications";
import { createTimerChannel } from "./timerChannel";

/** Mobile browsers either lack the Notification constructor or throw from it, so they get in-app banners. */
function isSupported(): boolean {
  return "Notification" in window && !window.matchMedia("(pointer: coarse)").matches;
}

export function createBrowserNotifications(clock: Clock): Notifications {
  let openListener: ((link: RecordLink) => void) | undefined;
  const shownNotifications = new Map<string, Notification>();

  function displayNotification({ id, title, body, link }: PlannedNotification): void {
    const notification = new Notification(title, { body, tag: id });
    shownNotifications.set(id, notification);
    notification.addEventListener("close", () => shownNotifications.delete(id));
    notification.addEventListener("click", () => {
      window.focus();
      openListener?.(link);
    });
  }

  return {
    ...createTimerChannel(clock, displayNotification, (id) => shownNotifications.get(id)?.close()),
    getPermission: () =>
      Promise.resolve({
        isGranted: isSupported() && Notification.permission === "granted",
        isTimingExact: true,
      }),
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
    },
    onOpen(listener) {
      openListener = listener;
      return () => {
        openListener = undefined;
      };
    },
  };
}

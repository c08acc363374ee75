import type { Clock, RecordLink } from "@wrenhouse/domain";
import type { Notifications } from "./notifications";
import { createTimerChannel } from "./timerChannel";

/** Mobile browsers either lack the Notification constructor or throw from it, so they get in-app banners. */
function isSupported(): boolean {
  return "Notification" in window && !window.matchMedia("(pointer: coarse)").matches;
}

export function createBrowserNotifications(clock: Clock): Notifications {
  let openListener: ((link: RecordLink) => void) | undefined;

  return {
    ...createTimerChannel(clock, ({ id, title, body, link }) => {
      new Notification(title, { body, tag: id }).addEventListener("click", () => {
        window.focus();
        openListener?.(link);
      });
    }),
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

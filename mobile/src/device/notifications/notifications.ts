import type { PlannedNotification, RecordLink } from "@wrenhouse/domain";

export interface NotificationPermission {
  isGranted: boolean;
  /** False on Android until the user allows exact alarms. Notifications may then be some minutes late. */
  isTimingExact: boolean;
}

/** Somewhere that notifications appear: the system's notification centre, or banners inside the app. */
export interface NotificationChannel {
  replaceSchedule: (notifications: PlannedNotification[]) => Promise<void>;
  showNow: (notification: PlannedNotification) => Promise<void>;
  /** Removes the notification with this id, if it is shown. */
  dismiss: (id: string) => Promise<void>;
}

export interface Notifications extends NotificationChannel {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  /** Absent in browsers, which do not let a page open their settings. */
  openSystemSettings?: (page: "notifications" | "exactAlarms") => Promise<void>;
  /** Removes the notifications whose time has come, whether delivered or still pending. Absent in browsers. */
  dismissDue?: () => Promise<void>;
  /** Also reports a tap that launched the app. Returns the function that unsubscribes. */
  onOpen: (listener: (link: RecordLink) => void) => () => void;
}

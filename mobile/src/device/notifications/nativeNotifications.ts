import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "@notifee/react-native";
import type { Event, Notification, TimestampTrigger } from "@notifee/react-native";
import { HOUR_MS, type Clock, type PlannedNotification, type RecordLink } from "@wrenhouse/domain";
import { LIGHT_PALETTE } from "@wrenhouse/ui";
import { Linking, Platform } from "react-native";
import type { NotificationPermission, Notifications } from "./notifications";

const ANDROID_CHANNEL = {
  id: "reminders",
  name: "Reminders",
  importance: AndroidImportance.HIGH,
  sound: "default",
};

const ANDROID_OPTIONS = {
  channelId: ANDROID_CHANNEL.id,
  // app.config.js adds this drawable. Android would draw the default, the launcher icon, as a blank shape.
  smallIcon: "notification_icon",
  color: LIGHT_PALETTE.accent,
  // Without a press action, a tap does not open the app.
  pressAction: { id: "default" },
};

/** Android delivers an inexact alarm within this time after it is due. */
const MAX_ALARM_DELAY_MS = HOUR_MS;

/** On Android, notifee renders a notification's text as HTML. */
function escapeForAndroid(text: string): string {
  return Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}

function toNotifeeNotification({ id, title, body, link }: PlannedNotification): Notification {
  return {
    id,
    title: escapeForAndroid(title),
    body: escapeForAndroid(body),
    data: { link: JSON.stringify(link) },
    android: ANDROID_OPTIONS,
    ios: { sound: "default" },
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    isGranted: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    isTimingExact: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function cancelTriggers(shouldCancel: (id: string, fireAtMs: number) => boolean): Promise<void> {
  for (const { notification, trigger } of await notifee.getTriggerNotifications()) {
    if (notification.id && shouldCancel(notification.id, (trigger as TimestampTrigger).timestamp))
      await notifee.cancelTriggerNotification(notification.id);
  }
}

/** Call this once, while the entry file loads: notifee needs its background handler by then. */
export function createNativeNotifications(clock: Clock): Notifications {
  let openListener: ((link: RecordLink) => void) | undefined;
  let undeliveredLink: RecordLink | undefined;
  const openedIds = new Set<string | undefined>();

  // A tap that launches the app is reported as an event, and again by each call of getInitialNotification.
  function openNotification(notification: Notification | undefined): void {
    if (typeof notification?.data?.link !== "string" || openedIds.has(notification.id)) return;
    openedIds.add(notification.id);
    const link = JSON.parse(notification.data.link) as RecordLink;
    if (openListener) openListener(link);
    else undeliveredLink = link;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) openNotification(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSystemSettings: (page) =>
      page === "exactAlarms" ? notifee.openAlarmPermissionSettings() : Linking.openSettings(),

    async replaceSchedule(notifications) {
      await cancelTriggers((id, fireAtMs) => {
        // A trigger that is due has dropped out of the plan, but its alarm may not have been delivered yet.
        const overdueMs = clock.now() - fireAtMs;
        const isAwaitingDelivery = overdueMs >= 0 && overdueMs <= MAX_ALARM_DELAY_MS;
        return !isAwaitingDelivery && !notifications.some((planned) => planned.id === id);
      });
      await notifee.createChannel(ANDROID_CHANNEL);
      // Without the permission, notifee drops an exact alarm silently.
      const alarmType = (await getPermission()).isTimingExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      for (const notification of notifications) {
        // notifee throws for a time that has passed since the plan was made.
        if (notification.fireAtMs <= clock.now()) continue;
        await notifee.createTriggerNotification(toNotifeeNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.fireAtMs,
          alarmManager: { type: alarmType },
        });
      }
    },

    async showNow(notification) {
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    dismiss: (id) => notifee.cancelDisplayedNotification(id),

    async dismissDue() {
      await cancelTriggers((_id, fireAtMs) => fireAtMs <= clock.now());
      await notifee.cancelDisplayedNotifications();
    },

    onOpen(listener) {
      openListener = listener;
      if (undeliveredLink) listener(undeliveredLink);
      undeliveredLink = undefined;
      void notifee.getInitialNotification().then((initial) => openNotification(initial?.notification));
      return () => {
        openListener = undefined;
      };
    },
  };
}

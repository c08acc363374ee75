import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "@notifee/react-native";
import type { Event, Notification } from "@notifee/react-native";
import type { Clock, PlannedNotification, RecordLink } from "@wrenhouse/domain";
import { Linking, Platform } from "react-native";
import type { NotificationPermission, Notifications } from "./notifications";

const ANDROID_CHANNEL = {
  id: "reminders",
  name: "Reminders",
  importance: AndroidImportance.HIGH,
  sound: "default",
};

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
    // Without a press action, a tap on Android does not open the app.
    android: { channelId: ANDROID_CHANNEL.id, pressAction: { id: "default" } },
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

/** Call this once, while the entry file loads: notifee needs its background handler by then. */
export function createNativeNotifications(clock: Clock): Notifications {
  let openListener: ((link: RecordLink) => void) | undefined;
  let undeliveredLink: RecordLink | undefined;
  let lastOpenedId: string | undefined;

  // A tap that launches the app is reported both as an event and as the initial notification.
  function openNotification(notification: Notification | undefined): void {
    if (typeof notification?.data?.link !== "string" || notification.id === lastOpenedId) return;
    lastOpenedId = notification.id;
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
      const staleIds = (await notifee.getTriggerNotificationIds()).filter(
        (id) => !notifications.some((planned) => planned.id === id),
      );
      await Promise.all(staleIds.map((id) => notifee.cancelTriggerNotification(id)));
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

    dismissDelivered: () => notifee.cancelDisplayedNotifications(),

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

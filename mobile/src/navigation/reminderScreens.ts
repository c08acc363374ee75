import { ReminderDetailScreen } from "../screens/reminders/ReminderDetailScreen";
import { ReminderEditorScreen } from "../screens/reminders/ReminderEditorScreen";
import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import { NotificationsScreen } from "../screens/settings/NotificationsScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type ReminderRouteParams = {
  Reminders: undefined;
  ReminderDetail: { reminderId: string };
  ReminderEditor: { reminderId?: string };
  Notifications: undefined;
};

export const reminderScreens: ScreenRegistry<ReminderRouteParams> = {
  Reminders: { getComponent: () => RemindersScreen },
  ReminderDetail: { getComponent: () => ReminderDetailScreen },
  ReminderEditor: { getComponent: () => ReminderEditorScreen, isAdultsOnly: true },
  Notifications: { getComponent: () => NotificationsScreen },
};

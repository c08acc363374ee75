import { ReminderEditorScreen } from "../screens/reminders/ReminderEditorScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type ReminderRouteParams = {
  ReminderEditor: { reminderId?: string };
};

export const reminderScreens: ScreenRegistry<ReminderRouteParams> = {
  ReminderEditor: { component: ReminderEditorScreen, isAdultsOnly: true },
};

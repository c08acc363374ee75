import { assistantScreens, type AssistantRouteParams } from "./assistantScreens";
import { calendarScreens, type CalendarRouteParams } from "./calendarScreens";
import { captureScreens, type CaptureRouteParams } from "./captureScreens";
import { choreScreens, type ChoreRouteParams } from "./choreScreens";
import { connectionScreens, type ConnectionRouteParams } from "./connectionScreens";
import { coreScreens, type CoreRouteParams } from "./coreScreens";
import { dashboardScreens, type DashboardRouteParams } from "./dashboardScreens";
import { inboxScreens, type InboxRouteParams } from "./inboxScreens";
import { mealScreens, type MealRouteParams } from "./mealScreens";
import { albumScreens, type AlbumRouteParams } from "./albumScreens";
import { modelScreens, type ModelRouteParams } from "./modelScreens";
import { noteScreens, type NoteRouteParams } from "./noteScreens";
import { reminderScreens, type ReminderRouteParams } from "./reminderScreens";
import type { ScreenRegistry } from "./screenRegistry";

export type RouteParams = AssistantRouteParams &
  CalendarRouteParams &
  CaptureRouteParams &
  ChoreRouteParams &
  ConnectionRouteParams &
  CoreRouteParams &
  DashboardRouteParams &
  InboxRouteParams &
  MealRouteParams &
  AlbumRouteParams &
  ModelRouteParams &
  NoteRouteParams &
  ReminderRouteParams;

export const SCREENS: ScreenRegistry<RouteParams> = {
  ...assistantScreens,
  ...calendarScreens,
  ...captureScreens,
  ...choreScreens,
  ...connectionScreens,
  ...coreScreens,
  ...dashboardScreens,
  ...inboxScreens,
  ...mealScreens,
  ...albumScreens,
  ...modelScreens,
  ...noteScreens,
  ...reminderScreens,
};

// React Navigation reads this global interface to type useNavigation().
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

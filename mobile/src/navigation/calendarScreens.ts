import type { ScreenRegistry } from "./screenRegistry";

export type CalendarRouteParams = Record<never, never>;

export const calendarScreens: ScreenRegistry<CalendarRouteParams> = {};

import type { ScreenRegistry } from "./screenRegistry";

export type DashboardRouteParams = Record<never, never>;

export const dashboardScreens: ScreenRegistry<DashboardRouteParams> = {};

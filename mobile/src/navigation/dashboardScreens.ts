import { DashboardEditorScreen } from "../screens/dashboards/DashboardEditorScreen";
import { DashboardPairingScreen } from "../screens/dashboards/DashboardPairingScreen";
import { DashboardsScreen } from "../screens/dashboards/DashboardsScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type DashboardRouteParams = {
  Dashboards: undefined;
  DashboardPairing: undefined;
  DashboardEditor: { dashboardId: string };
};

export const dashboardScreens: ScreenRegistry<DashboardRouteParams> = {
  Dashboards: { component: DashboardsScreen, isAdultsOnly: true },
  DashboardPairing: { component: DashboardPairingScreen, isAdultsOnly: true },
  DashboardEditor: { component: DashboardEditorScreen, isAdultsOnly: true },
};

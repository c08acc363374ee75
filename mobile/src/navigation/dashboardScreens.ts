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
  Dashboards: { getComponent: () => DashboardsScreen, isAdultsOnly: true },
  DashboardPairing: { getComponent: () => DashboardPairingScreen, isAdultsOnly: true },
  DashboardEditor: { getComponent: () => DashboardEditorScreen, isAdultsOnly: true },
};

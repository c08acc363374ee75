import type { CalendarProvider } from "@wrenhouse/domain";
import { ConnectCalendarScreen } from "../screens/connections/ConnectCalendarScreen";
import { ConnectionDetailScreen } from "../screens/connections/ConnectionDetailScreen";
import { ConnectionEditorScreen } from "../screens/connections/ConnectionEditorScreen";
import { ConnectionsScreen } from "../screens/connections/ConnectionsScreen";
import { ReconnectCalendarScreen } from "../screens/connections/ReconnectCalendarScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type ConnectionRouteParams = {
  Connections: undefined;
  ConnectCalendar: { provider: CalendarProvider };
  ConnectionDetail: { connectionId: string };
  ConnectionEditor: { connectionId: string };
  ReconnectCalendar: { connectionId: string; provider: "caldav" | "ics_feed" };
};

export const connectionScreens: ScreenRegistry<ConnectionRouteParams> = {
  Connections: { getComponent: () => ConnectionsScreen, isAdultsOnly: true },
  ConnectCalendar: { getComponent: () => ConnectCalendarScreen, isAdultsOnly: true },
  ConnectionDetail: { getComponent: () => ConnectionDetailScreen, isAdultsOnly: true },
  ConnectionEditor: { getComponent: () => ConnectionEditorScreen, isAdultsOnly: true },
  ReconnectCalendar: { getComponent: () => ReconnectCalendarScreen, isAdultsOnly: true },
};

import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { isAdult } from "@wrenhouse/domain";
import { useTheme } from "@wrenhouse/ui";
import { useState } from "react";
import { Platform } from "react-native";
import { useDevice } from "../hooks/useDevice";
import { useHousehold } from "../hooks/useHousehold";
import { NotificationHost } from "../notifications/NotificationHost";
import type { RouteName, RouteParams } from "../routeParams";
import { UpgradePrompt } from "../screens/plans/UpgradePrompt";
import { getAboveSheetOptions, getCoveredScreenOptions } from "./screenOptions";
import { SCREENS, type ScreenRegistration } from "./stackScreens";

const Stack = createNativeStackNavigator<RouteParams>();

const SHEET_OPTIONS: NativeStackNavigationOptions = { presentation: "transparentModal", animation: "fade" };
const DOCUMENT_TITLE = { formatter: () => "Wrenhouse" };
/** Gives each screen a history entry, so that a browser's Back closes it. The path stays "/": the others are the API's. */
const BROWSER_HISTORY: LinkingOptions<RouteParams> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: () => "/",
  getStateFromPath: () => undefined,
};

export function StackNavigator() {
  const { colors, isDark } = useTheme();
  const { dialogs } = useDevice();
  const { currentMember } = useHousehold();
  // A tap that launched the app can open its record only once the navigator is ready.
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.edge,
      notification: colors.danger,
    },
  };
  const registrations = Object.entries(SCREENS) as [RouteName, ScreenRegistration<RouteName>][];

  return (
    <NavigationContainer
      theme={theme}
      linking={BROWSER_HISTORY}
      documentTitle={DOCUMENT_TITLE}
      // A confirmation belongs to the screen that asked for it.
      onStateChange={dialogs.cancel}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName="Tabs"
        screenOptions={(props) => ({
          headerShown: false,
          ...getCoveredScreenOptions(props),
          ...getAboveSheetOptions(props),
        })}
      >
        {registrations
          .filter(([, { isAdultsOnly }]) => !isAdultsOnly || isAdult(currentMember))
          .map(([name, { getComponent, isSheet }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              options={isSheet ? SHEET_OPTIONS : undefined}
            />
          ))}
      </Stack.Navigator>
      <UpgradePrompt />
      {isReady && <NotificationHost />}
    </NavigationContainer>
  );
}

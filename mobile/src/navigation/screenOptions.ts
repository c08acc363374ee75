import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import type { RouteName, ScreenProps } from "../routeParams";
import { INVISIBLE_STYLE } from "./invisibleStyle";
import { SCREENS } from "./stackScreens";

/**
 * In a browser the stack hides a covered screen with `display: none`. A FlashList there measures every row as 0 high,
 * so it mounts all of its rows or none. Under a transparent presentation the screen keeps its layout, as on a phone.
 */
export function getCoveredScreenOptions({
  navigation,
  route,
}: ScreenProps<RouteName>): NativeStackNavigationOptions {
  if (Platform.OS !== "web") return {};
  const { routes } = navigation.getState();
  const routesAbove = routes.slice(routes.findIndex(({ key }) => key === route.key) + 1);
  const isCovered = routesAbove.some(({ name }) => !SCREENS[name].isSheet);
  return { presentation: "transparentModal", contentStyle: isCovered && INVISIBLE_STYLE };
}

/**
 * On iOS the stack opens a screen above a sheet as a page sheet. That starts below the top of the window, which
 * KeyboardAvoidingView does not allow for, so the keyboard would cover the screen's footer.
 */
export function getAboveSheetOptions({
  navigation,
  route,
}: ScreenProps<RouteName>): NativeStackNavigationOptions {
  if (Platform.OS !== "ios") return {};
  const { routes } = navigation.getState();
  const routesBelow = routes.slice(
    0,
    routes.findIndex(({ key }) => key === route.key),
  );
  return routesBelow.some(({ name }) => SCREENS[name].isSheet) ? { presentation: "fullScreenModal" } : {};
}

import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { TabNavigationState } from "@react-navigation/native";
import { Icon, TYPOGRAPHY, useIsWideWindow, useTheme } from "@wrenhouse/ui";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TabParams } from "../routeParams";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { MealsScreen } from "../screens/meals/MealsScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { TasksScreen } from "../screens/tasks/TasksScreen";
import { TodayScreen } from "../screens/today/TodayScreen";
import { BackgroundRenderedTab } from "./BackgroundRenderedTab";
import { INVISIBLE_STYLE } from "./invisibleStyle";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;
/** The five tabs of the rail do not fit on a phone held sideways. */
const RAIL_MIN_WINDOW_HEIGHT = 480;
const TAB_ICONS = {
  Today: "sunny",
  Calendar: "calendar",
  Tasks: "checkbox",
  Meals: "restaurant",
  More: "grid",
} as const;

/**
 * The tabs are a rail at the side of a wide landscape window, and a bar at the bottom of any other. Either layout
 * applies the bottom inset, which a tab's Screen leaves out.
 */
function useTabBarLayout(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return useIsWideWindow() && width > height && height >= RAIL_MIN_WINDOW_HEIGHT
    ? { tabBarPosition: "left", tabBarVariant: "material", sceneStyle: { paddingBottom: insets.bottom } }
    : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom } };
}

function getFocusedTabName({ routes, index }: TabNavigationState<TabParams>) {
  return routes[index]?.name;
}

export function TabNavigator() {
  const { colors } = useTheme();
  const tabBarLayout = useTabBarLayout();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <BackgroundRenderedTab>{children}</BackgroundRenderedTab>}
      screenOptions={({ navigation, route }) => ({
        ...tabBarLayout,
        headerShown: false,
        lazy: false,
        // A browser would paint the tabs behind the current one, and give them keyboard focus.
        sceneStyle: [
          tabBarLayout.sceneStyle,
          getFocusedTabName(navigation.getState()) !== route.name && INVISIBLE_STYLE,
        ],
        tabBarInactiveTintColor: colors.secondary,
        // The bar has a fixed height.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        // In a browser the navigator's own font stack can resolve to another typeface than the app's text.
        tabBarLabelStyle: { ...TYPOGRAPHY.grid, fontFamily: "System" },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? "accent" : "secondary"}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Meals" component={MealsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { Day } from "@wrenhouse/domain";
import { Icon, TYPOGRAPHY, useIsWideWindow, useTheme } from "@wrenhouse/ui";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { MealsScreen } from "../screens/meals/MealsScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { TasksScreen } from "../screens/tasks/TasksScreen";
import { TodayScreen } from "../screens/today/TodayScreen";

export type TabParams = {
  Today: undefined;
  Calendar: { day: Day } | undefined;
  Tasks: undefined;
  Meals: undefined;
  More: undefined;
};

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Today: "sunny",
  Calendar: "calendar",
  Tasks: "checkbox",
  Meals: "restaurant",
  More: "grid",
} as const;

/** The tabs are a rail at the side of a wide landscape window, and a bar at the bottom of any other. */
function useTabBarLayout(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return useIsWideWindow() && width > height
    ? { tabBarPosition: "left", tabBarVariant: "material" }
    : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom } };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const tabBarLayout = useTabBarLayout();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...tabBarLayout,
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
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

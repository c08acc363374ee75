import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { use } from "react";
import { Text } from "react-native";
import { BackgroundRenderedTab } from "../../src/navigation/BackgroundRenderedTab";

const Tab = createBottomTabNavigator();
const pendingPromise = new Promise(() => {});

const TextScreen = ({ route }) => <Text>{route.name} content</Text>;
/** Keeps the background render from finishing, as a slow device does for a while. */
const SuspendedScreen = () => use(pendingPromise);

test("a visited tab stays mounted while the background render is unfinished", async () => {
  const navigation = createNavigationContainerRef();
  await renderAsync(
    <NavigationContainer ref={navigation}>
      <Tab.Navigator
        screenLayout={({ children }) => <BackgroundRenderedTab>{children}</BackgroundRenderedTab>}
      >
        <Tab.Screen name="First" component={TextScreen} />
        <Tab.Screen name="Second" component={TextScreen} />
        <Tab.Screen name="Slow" component={SuspendedScreen} options={{ lazy: false }} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate("Second"));

  expect(screen.getByText("Second content")).toBeOnTheScreen();
  expect(screen.getByText("First content", { includeHiddenElements: true })).toBeOnTheScreen();
});

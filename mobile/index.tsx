import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { App } from "./src/App";
import { createDevice } from "./src/device";

function getServerUrl(): string {
  if (Platform.OS === "web") return window.location.origin;
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== "string")
    throw new Error("WRENHOUSE_SERVER_URL was not set when this app was built");
  return serverUrl;
}

const device = createDevice(getServerUrl());

registerRootComponent(() => <App device={device} />);

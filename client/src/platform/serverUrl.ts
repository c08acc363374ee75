import Constants from "expo-constants";
import { Platform } from "react-native";

/** A browser build is served by its server. A native build takes the address from its app config. */
export function getServerUrl(): string {
  if (Platform.OS === "web") return window.location.origin;
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== "string")
    throw new Error("WRENHOUSE_SERVER_URL was not set when this app was built");
  return serverUrl;
}

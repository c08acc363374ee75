import Constants from "expo-constants";
import { Platform } from "react-native";

/** The dev servers run on the machine that served this bundle. */
export function getDevUrl(port: number): string {
  const host =
    Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return `http://${host ?? "localhost"}:${port}`;
}

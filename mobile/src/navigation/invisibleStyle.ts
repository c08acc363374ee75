import { Platform, type ViewStyle } from "react-native";

/** In a browser, hides a screen and keeps its layout. React Native's types lack `visibility`. */
export const INVISIBLE_STYLE = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

import { MEMBER_COLORS } from "@wrenhouse/domain";
import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE, WIDE_WINDOW_MIN_WIDTH, type Palette } from "./tokens";

interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Maps a member's stored color to the one that this theme draws. */
  getMemberColor: (storedColor: string) => string;
}

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_PALETTE,
  getMemberColor: (storedColor) => storedColor,
};
const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_PALETTE,
  getMemberColor: (storedColor) =>
    MEMBER_COLORS.find(({ light }) => light === storedColor)?.dark ?? storedColor,
};

const ThemeContext = createContext(LIGHT_THEME);
const WideWindowContext = createContext(false);

/** Follows the system's setting unless `scheme` is given. One subscription here is far cheaper than one in each text. */
export function ThemeProvider({ scheme, children }: { scheme?: "light" | "dark"; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const theme = (scheme ?? systemScheme) === "dark" ? DARK_THEME : LIGHT_THEME;
  const isWideWindow = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
  return (
    <ThemeContext value={theme}>
      <WideWindowContext value={isWideWindow}>{children}</WideWindowContext>
    </ThemeContext>
  );
}

export function useIsWideWindow(): boolean {
  return useContext(WideWindowContext);
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Both sheets are built once. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Palette) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import { SPACING, useIsWideWindow } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Puts its Panes side by side in a wide window, and stacks them otherwise. For a screen with `isFullWidth`. */
export function Panes({ children }: { children: ReactNode }) {
  return <View style={useIsWideWindow() ? styles.row : styles.stack}>{children}</View>;
}

export function Pane({ children }: { children: ReactNode }) {
  return <View style={[styles.stack, useIsWideWindow() && styles.flexible]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xl },
  stack: { gap: SPACING.lg },
  flexible: { flex: 1 },
});

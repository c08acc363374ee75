import { SPACING } from "@wrenhouse/ui";
import { StyleSheet, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Row({ gap = "sm", isWrapping, style, ...viewProps }: Props & { isWrapping?: boolean }) {
  return <View {...viewProps} style={[styles.row, isWrapping && styles.wrapping, gapStyles[gap], style]} />;
}

/** With `isFlexible` it takes the remaining width of a Row, and its text wraps. */
export function Column({ gap, isFlexible, style, ...viewProps }: Props & { isFlexible?: boolean }) {
  return <View {...viewProps} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1 },
});
const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

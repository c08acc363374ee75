import { SPACING } from "@wrenhouse/ui";
import { View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Row({ gap = "sm", isWrapping, style, ...viewProps }: Props & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? "wrap" : "nowrap";
  return (
    <View
      {...viewProps}
      style={[{ flexDirection: "row", alignItems: "center", flexWrap, gap: SPACING[gap] }, style]}
    />
  );
}

/** With `isFlexible` it takes the remaining width of a Row, and its text wraps. */
export function Column({ gap, isFlexible, style, ...viewProps }: Props & { isFlexible?: boolean }) {
  return <View {...viewProps} style={[{ gap: gap && SPACING[gap] }, isFlexible && { flex: 1 }, style]} />;
}

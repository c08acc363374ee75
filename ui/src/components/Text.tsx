import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { TYPOGRAPHY, type ColorName } from "../theme/tokens";

/** iOS would scale text up to 3.6 times, at which one word of a title is wider than a phone. Android stops at 2. */
export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...textProps }: Props) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // On a phone, Text ignores aria-live.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const alignStyles = StyleSheet.create({ center: { textAlign: "center" }, right: { textAlign: "right" } });
const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

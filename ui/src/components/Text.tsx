import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { createThemedStyles } from "../theme/theme";
import { TYPOGRAPHY, type ColorName } from "../theme/tokens";

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...textProps }: Props) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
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

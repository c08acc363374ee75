import { Text as NativeText, type TextProps } from "react-native";
import { useTheme } from "../theme/theme";
import { TYPOGRAPHY, type ColorName } from "../theme/tokens";

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

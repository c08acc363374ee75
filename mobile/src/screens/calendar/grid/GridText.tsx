import { MAX_CONTENT_WIDTH, Text } from "@wrenhouse/ui";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

/** Grid cells have fixed sizes. The lists and the details follow the system's text size in full. */
const MAX_FONT_SCALE = 1.2;

interface Props extends ComponentProps<typeof Text> {
  /** Lines run on to the parent's edge, because a narrow cell has no room for an ellipsis or a broken word. */
  isClipped?: boolean;
}

export function GridText({ isClipped, style, ...textProps }: Props) {
  return (
    <Text
      variant="grid"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[isClipped && styles.unwrapped, style]}
    />
  );
}

const styles = StyleSheet.create({ unwrapped: { width: MAX_CONTENT_WIDTH, letterSpacing: -0.3 } });

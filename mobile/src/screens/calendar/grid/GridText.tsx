import { Text, TYPOGRAPHY } from "@wrenhouse/ui";
import type { ComponentProps } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";

/** Grid cells have fixed sizes. The lists and the details follow the system's text size in full. */
const MAX_GRID_FONT_SCALE = 1.2;

export function GridText(textProps: ComponentProps<typeof Text>) {
  return <Text variant="grid" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...textProps} />;
}

/** Shows the words or letters that fit on one line. An ellipsis would take most of a narrow cell. */
export function ClippedLine({ text, style }: { text: string; style?: StyleProp<TextStyle> }) {
  return (
    <Text variant="grid" allowFontScaling={false} style={[styles.clippedLine, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  clippedLine: {
    height: TYPOGRAPHY.grid.lineHeight,
    overflow: "hidden",
    marginRight: -2,
    letterSpacing: -0.3,
  },
});

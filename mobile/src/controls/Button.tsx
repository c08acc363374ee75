import {
  Icon,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  Text,
  useTheme,
  type ColorName,
  type IconName,
} from "@wrenhouse/ui";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { PressHandler } from "./useAsyncPress";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "fill", foreground: "text" },
  danger: { background: "dangerTint", foreground: "danger" },
  plain: { background: null, foreground: "secondary" },
  link: { background: null, foreground: "accent" },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A second line, such as why the button is disabled. */
  note?: string;
  isDisabled?: boolean;
  /** Smaller text and padding, for a screen's header. */
  isCompact?: boolean;
  /** Shares the width of its row. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  note,
  isDisabled,
  isCompact,
  isFlexible,
  accessibilityLabel,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const textColor = isDisabled ? "secondary" : foreground;
  const isNarrow = isCompact || isFlexible;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        isFlexible && styles.flexible,
        background && { backgroundColor: colors[isDisabled ? "fill" : background] },
      ]}
    >
      {(isBusy) => (
        <>
          <View style={[styles.content, isBusy && styles.hidden]}>
            {icon && <Icon name={icon} size={18} color={textColor} />}
            <Text
              variant={isCompact ? "smallLabel" : "label"}
              color={textColor}
              align="center"
              maxFontSizeMultiplier={isNarrow ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
          {note !== undefined && (
            <Text variant="caption" color={textColor} align="center">
              {note}
            </Text>
          )}
          {isBusy && (
            <ActivityIndicator
              aria-label="Working"
              color={colors[textColor]}
              style={StyleSheet.absoluteFill}
            />
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  narrow: { paddingHorizontal: SPACING.md },
  flexible: { flex: 1 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

import { createThemedStyles, Icon, MIN_TOUCH_SIZE, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { PressHandler } from "./useAsyncPress";
import { Touchable } from "./Touchable";

const CHECK_SIZE = 14;

interface Props {
  label: string;
  /** Follows the label, and stays whole when the label is truncated. */
  detail?: string;
  role: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  leading?: ReactNode;
  onPress: PressHandler;
}

/** A chip keeps its width when it is checked, so that its neighbors do not move under the user's finger. */
export function Chip({ label, detail, role, isSelected = false, leading, onPress }: Props) {
  const styles = useStyles();
  const color = isSelected ? "accent" : "text";
  const hasLeading = Boolean(leading);
  const isChecked = isSelected && role === "checkbox";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        hasLeading ? styles.withLeading : isChecked && styles.withCheck,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      {isChecked && (
        <View style={[styles.check, hasLeading && styles.badge]}>
          <Icon name="checkmark" size={CHECK_SIZE - 3} color="onAccent" />
        </View>
      )}
      <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={color}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 240,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  withLeading: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  withCheck: { gap: SPACING.xs, paddingHorizontal: SPACING.lg - (CHECK_SIZE + SPACING.xs) / 2 },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  // Overlaps the lower right of an avatar.
  badge: { position: "absolute", left: 24, top: "55%", boxShadow: `0 0 0 2px ${colors.accentTint}` },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));

import { createThemedStyles, Icon, MIN_TOUCH_SIZE, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import type { PressHandler } from "../hooks/useAsyncPress";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  role: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  leading?: ReactNode;
  onPress: PressHandler;
}

export function Chip({ label, role, isSelected = false, leading, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, Boolean(leading) && styles.withLeading, isSelected && styles.selected]}
    >
      {leading}
      <Text
        variant="smallLabel"
        color={isSelected ? "accent" : "text"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && role === "checkbox" && <Icon name="checkmark" size={14} />}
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
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));

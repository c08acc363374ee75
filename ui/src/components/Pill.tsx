import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme/theme";
import { RADIUS, SPACING, type ColorName } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export const TONES = {
  neutral: { foreground: "secondary", background: "fill" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export function Pill({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="smallLabel" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});

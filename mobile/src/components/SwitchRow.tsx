import { MIN_TOUCH_SIZE, Text, useTheme } from "@wrenhouse/ui";
import { Pressable, StyleSheet, Switch } from "react-native";
import { Column, Row } from "./layout";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web ignores thumbColor while the switch is on, and reads activeThumbColor instead.
const THUMB_COLORS = { thumbColor: "#FFFFFF", activeThumbColor: "#FFFFFF" };

export function SwitchRow({ label, hint, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column isFlexible>
        <Text variant="label">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {/* The switch alone is smaller than a thumb, so the rest of the row toggles it too. */}
      <Pressable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={StyleSheet.absoluteFill} />
      <Switch
        // On a phone, Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        {...THUMB_COLORS}
      />
    </Row>
  );
}

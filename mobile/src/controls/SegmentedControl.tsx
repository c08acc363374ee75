import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { View } from "react-native";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="smallLabel" color={isSelected ? "text" : "secondary"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: RADIUS.control, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.raised },
}));

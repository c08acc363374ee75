import { createThemedStyles } from "@wrenhouse/ui";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { HOURS } from "./gridMetrics";

interface Props {
  hourHeight: number;
  isDisabled: boolean;
  onPressHour: (hour: number) => void;
}

/**
 * The empty hours of one column. No prop depends on the day, so paging does not render them again.
 * Screen readers and keyboards skip the slots, which would be 168 stops, and use the Add button.
 */
export const HourSlots = memo(function HourSlots({ hourHeight, isDisabled, onPressHour }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={{ height: HOURS.length * hourHeight }}>
      {HOURS.map((hour) => (
        <Pressable
          key={hour}
          testID={`slot-${hour}`}
          tabIndex={-1}
          disabled={isDisabled}
          onPress={() => onPressHour(hour)}
          style={({ pressed }) => [styles.slot, pressed && styles.pressedSlot]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, borderTopWidth: 1, borderTopColor: colors.edge },
  pressedSlot: { backgroundColor: colors.accentTint },
}));

import { createThemedStyles } from "@wrenhouse/ui";
import { useRef, useState } from "react";
import { Pressable, StyleSheet, View, type GestureResponderEvent } from "react-native";
import { HOURS } from "./gridMetrics";

interface Props {
  hourHeight: number;
  onPressHour: (hour: number) => void;
}

/**
 * The empty hours of one column, as one control: a control for each hour would be 168 in a week.
 * Screen readers and keyboards skip it, and use the Add button.
 */
export function HourSlots({ hourHeight, onPressHour }: Props) {
  const styles = useStyles();
  const [highlightedHour, setHighlightedHour] = useState<number | null>(null);
  // A quick tap ends before the highlight has rendered, and a browser's press event has no location.
  const touchedHourRef = useRef(0);

  function highlightTouchedHour({ nativeEvent: { locationY = 0 } }: GestureResponderEvent) {
    touchedHourRef.current = Math.min(Math.trunc(locationY / hourHeight), HOURS.length - 1);
    setHighlightedHour(touchedHourRef.current);
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={highlightTouchedHour}
      onPressOut={() => setHighlightedHour(null)}
      onPress={() => onPressHour(touchedHourRef.current)}
      style={StyleSheet.absoluteFill}
    >
      {highlightedHour !== null && (
        <View style={[styles.highlight, { top: highlightedHour * hourHeight, height: hourHeight }]} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A touch's location is relative to the view that it hits, which must not be the highlight.
  highlight: { pointerEvents: "none", backgroundColor: colors.accentTint },
}));

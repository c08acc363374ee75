import { uses24HourClock } from "@wrenhouse/domain";
import { createThemedStyles, SPACING, TYPOGRAPHY } from "@wrenhouse/ui";
import { memo } from "react";
import { View } from "react-native";
import { useHousehold } from "../../../hooks/useHousehold";
import { formatWallHour, GUTTER_WIDTH, HOURS } from "./gridMetrics";
import { GridText } from "./GridText";

function formatHourLabel(hour: number, is24Hour: boolean): string {
  return is24Hour ? formatWallHour(hour) : `${hour % 12 || 12}${hour < 12 ? "am" : "pm"}`;
}

/** The label and the line of each hour. It fills its parent, behind the day columns. */
export const HourRuler = memo(function HourRuler() {
  const styles = useStyles();
  const is24Hour = uses24HourClock(useHousehold().family.locale);
  return (
    <View aria-hidden style={styles.ruler}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <GridText color="secondary" align="right" allowFontScaling={false} style={styles.label}>
            {formatHourLabel(hour, is24Hour)}
          </GridText>
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  ruler: { position: "absolute", top: 0, bottom: 0, left: GUTTER_WIDTH, right: 0 },
  hour: { flex: 1, borderTopWidth: 1, borderTopColor: colors.edge },
  label: {
    width: GUTTER_WIDTH,
    left: -GUTTER_WIDTH,
    top: -TYPOGRAPHY.grid.lineHeight / 2,
    paddingRight: SPACING.xs,
    fontWeight: "400",
  },
}));

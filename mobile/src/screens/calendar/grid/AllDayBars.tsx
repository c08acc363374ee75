import { countDaysBetween, type DayRange, type Occurrence } from "@wrenhouse/domain";
import { Icon } from "@wrenhouse/ui";
import { ScrollView, StyleSheet, View } from "react-native";
import { Column } from "../../../components/layout";
import { useHousehold } from "../../../hooks/useHousehold";
import { layOutBars } from "../layout/bars";
import { getColumnSpanStyle } from "./gridMetrics";
import { ClippedLine } from "./GridText";
import { OccurrenceTile } from "./OccurrenceTile";

const LANE_HEIGHT = 26;
/** Half a lane shows that the rest can be scrolled to. */
const MAX_VISIBLE_LANES = 3.5;

export function AllDayBars({ occurrences, range }: { occurrences: readonly Occurrence[]; range: DayRange }) {
  const bars = layOutBars(occurrences, range, useHousehold().family.timeZone);
  const columnCount = countDaysBetween(range.from, range.to);
  const laneCount = Math.max(0, ...bars.map((bar) => bar.laneIndex + 1));
  return (
    <ScrollView style={styles.lanes} contentContainerStyle={{ height: laneCount * LANE_HEIGHT }}>
      {bars.map(({ occurrence, firstDayIndex, dayCount, laneIndex }) => (
        <View
          key={occurrence.key}
          style={[
            styles.bar,
            { top: laneIndex * LANE_HEIGHT },
            getColumnSpanStyle(firstDayIndex, dayCount, columnCount),
          ]}
        >
          <OccurrenceTile occurrence={occurrence} style={styles.tile}>
            {occurrence.birthdayAge !== undefined && <Icon name="gift" size={11} color="text" />}
            {occurrence.sourceName !== null && <Icon name="link" size={11} color="text" />}
            <Column isFlexible>
              <ClippedLine text={occurrence.title} />
            </Column>
          </OccurrenceTile>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lanes: { flexGrow: 0, flexShrink: 0, maxHeight: MAX_VISIBLE_LANES * LANE_HEIGHT },
  bar: { position: "absolute", height: LANE_HEIGHT, paddingRight: 2, paddingBottom: 2 },
  tile: { flexDirection: "row", alignItems: "center", gap: 2 },
});

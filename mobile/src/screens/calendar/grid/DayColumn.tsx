import { toInstant, type Day, type Occurrence } from "@wrenhouse/domain";
import { createThemedStyles, RADIUS } from "@wrenhouse/ui";
import { View } from "react-native";
import { useHousehold } from "../../../hooks/useHousehold";
import { useNow } from "../../../hooks/useNow";
import { useStableCallback } from "../../../hooks/useStableCallback";
import { getMinuteOfDay, layOutBlocks } from "../layout/blocks";
import { EventBlock } from "./EventBlock";
import { GRID_METRICS, type GridView } from "./gridMetrics";
import { HourSlots } from "./HourSlots";

function NowLine({ day, hourHeight }: { day: Day; hourHeight: number }) {
  const styles = useStyles();
  const minute = getMinuteOfDay(toInstant(useNow()), day, useHousehold().family.timeZone);
  return (
    <View style={[styles.nowLine, { top: (minute / 60) * hourHeight }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

interface Props {
  day: Day;
  isToday: boolean;
  view: GridView;
  occurrences: readonly Occurrence[];
  /** Absent for a member who cannot add events. */
  onPressHour?: (day: Day, hour: number) => void;
  onOpenDay: (day: Day) => void;
}

export function DayColumn({ day, isToday, view, occurrences, onPressHour, onOpenDay }: Props) {
  const styles = useStyles();
  const { timeZone } = useHousehold().family;
  const { hourHeight, maxLaneCount } = GRID_METRICS[view];
  const pressHour = useStableCallback((hour: number) => onPressHour?.(day, hour));
  return (
    <View testID={`column-${day}`} style={styles.column}>
      <HourSlots hourHeight={hourHeight} isDisabled={!onPressHour} onPressHour={pressHour} />
      {layOutBlocks(occurrences, day, timeZone, maxLaneCount).map((block, blockIndex) => (
        <EventBlock key={blockIndex} block={block} view={view} onShowMore={() => onOpenDay(day)} />
      ))}
      {isToday && <NowLine day={day} hourHeight={hourHeight} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  nowLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    pointerEvents: "none",
    backgroundColor: colors.danger,
  },
  nowDot: {
    width: 8,
    height: 8,
    top: -3,
    left: -3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
  },
}));

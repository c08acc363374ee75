import { toInstant, type Day, type Occurrence } from "@wrenhouse/domain";
import { createThemedStyles, RADIUS } from "@wrenhouse/ui";
import { View } from "react-native";
import { useHousehold } from "../../../hooks/useHousehold";
import { useNow } from "../../../hooks/useNow";
import { getMinuteOfDay, layOutBlocks } from "../layout/blocks";
import { EventBlock } from "./EventBlock";
import { GRID_METRICS } from "./gridMetrics";
import type { GridProps } from "./gridProps";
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

interface Props extends Pick<GridProps, "view" | "onOpenDay" | "onPressHour"> {
  day: Day;
  isToday: boolean;
  occurrences: readonly Occurrence[];
}

export function DayColumn({ day, isToday, view, occurrences, onPressHour, onOpenDay }: Props) {
  const styles = useStyles();
  const { timeZone } = useHousehold().family;
  const { hourHeight, maxLaneCount } = GRID_METRICS[view];
  return (
    <View testID={`column-${day}`} style={styles.column}>
      {onPressHour && <HourSlots hourHeight={hourHeight} onPressHour={(hour) => onPressHour(day, hour)} />}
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
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
  },
}));

import { toInstant, type Day, type Occurrence } from "@wrenhouse/domain";
import { createThemedStyles, RADIUS } from "@wrenhouse/ui";
import { Pressable, View } from "react-native";
import { useHousehold } from "../../../hooks/useHousehold";
import { useNow } from "../../../hooks/useNow";
import { getMinuteOfDay, layOutBlocks } from "../layout/blocks";
import { EventBlock } from "./EventBlock";
import { GRID_METRICS, HOURS, type GridView } from "./gridMetrics";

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
  return (
    <View style={styles.column}>
      {/* Screen readers and keyboards skip the slots, which would be 168 stops, and use the Add button. */}
      <View aria-hidden>
        {HOURS.map((hour) => (
          <Pressable
            key={hour}
            testID={`slot-${day}-${hour}`}
            tabIndex={-1}
            disabled={!onPressHour}
            onPress={() => onPressHour?.(day, hour)}
            style={({ pressed }) => [styles.slot, { height: hourHeight }, pressed && styles.pressedSlot]}
          />
        ))}
      </View>
      {layOutBlocks(occurrences, day, timeZone, maxLaneCount).map((block) => (
        <EventBlock
          key={block.occurrences[0].key}
          block={block}
          view={view}
          onShowMore={() => onOpenDay(day)}
        />
      ))}
      {isToday && <NowLine day={day} hourHeight={hourHeight} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1 },
  slot: { borderTopWidth: 1, borderTopColor: colors.edge },
  pressedSlot: { backgroundColor: colors.accentTint },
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

import { countMonthsBetween, formatCount, formatDay, type Day } from "@wrenhouse/domain";
import { createThemedStyles, useIsWideWindow } from "@wrenhouse/ui";
import { createContext } from "react";
import type { DateData } from "react-native-calendars";
import { Touchable } from "../../../controls/Touchable";
import { useHousehold } from "../../../hooks/useHousehold";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { DAY_NUMBER_SIZE, DayNumber } from "../grid/DayNumber";
import { ClippedLine, GridText } from "../grid/GridText";
import { useTileStyle } from "../grid/OccurrenceTile";
import type { Bar } from "../layout/bars";

const LANE_COUNTS = { narrow: 2, wide: 4 };
const LANE_HEIGHT = 16;
const CELL_PADDING = 2;
const LANES_TOP = DAY_NUMBER_SIZE + 2 * CELL_PADDING;

export interface MonthCellContent {
  /** The bars that begin in this cell. One of several days extends over the cells after it. */
  startingBars: Bar[];
  /** Every bar that covers this cell. */
  coveringBars: Bar[];
}

interface MonthContextValue {
  today: Day;
  selectedDay: Day;
  contentByDay: ReadonlyMap<Day, MonthCellContent>;
  onSelectDay: (day: Day) => void;
}

/** The calendar library creates the cells and passes them only their date. */
export const MonthContext = createContext<MonthContextValue | null>(null);

function MonthBar({ bar }: { bar: Bar }) {
  const styles = useStyles();
  const tileStyle = useTileStyle(bar.occurrence);
  const position = {
    top: LANES_TOP + bar.laneIndex * LANE_HEIGHT,
    right: `${(1 - bar.dayCount) * 100}%`,
  } as const;
  return <ClippedLine text={bar.occurrence.title} style={[tileStyle, styles.bar, position]} />;
}

export function MonthCell({ date }: { date?: DateData }) {
  const styles = useStyles();
  const { locale } = useHousehold().family;
  const { today, selectedDay, contentByDay, onSelectDay } = useRequiredContext(MonthContext, "MonthContext");
  const laneCount = LANE_COUNTS[useIsWideWindow() ? "wide" : "narrow"];
  const content = date && contentByDay.get(date.dateString);
  if (!content) return null;

  const day = date.dateString;
  const lanesHeight = laneCount * LANE_HEIGHT;
  const hiddenCount = content.coveringBars.filter((bar) => bar.laneIndex >= laneCount).length;
  return (
    <Touchable
      aria-label={`${formatDay(day, locale, "long")}, ${formatCount(content.coveringBars.length, "event")}`}
      onPress={() => onSelectDay(day)}
      style={[styles.cell, { minHeight: LANES_TOP + lanesHeight + 2 * CELL_PADDING }]}
    >
      <DayNumber
        day={day}
        isToday={day === today}
        isSelected={day === selectedDay}
        isMuted={countMonthsBetween(day, selectedDay) !== 0}
      />
      {content.startingBars
        .filter((bar) => bar.laneIndex < laneCount)
        .map((bar) => (
          <MonthBar key={bar.occurrence.key} bar={bar} />
        ))}
      {hiddenCount > 0 && (
        <GridText color="secondary" style={{ marginTop: CELL_PADDING + lanesHeight }}>
          +{hiddenCount}
        </GridText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    paddingVertical: CELL_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.edge,
  },
  bar: { position: "absolute", left: 0, height: LANE_HEIGHT - 1, marginRight: 1 },
}));

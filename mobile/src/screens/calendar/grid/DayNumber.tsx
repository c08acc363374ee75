import { getDayOfMonth, type Day } from "@wrenhouse/domain";
import { createThemedStyles, type ColorName } from "@wrenhouse/ui";
import { GridText } from "./GridText";

export const DAY_NUMBER_SIZE = 28;

interface Props {
  day: Day;
  isToday: boolean;
  isSelected: boolean;
  isMuted?: boolean;
}

function getTextColor({ isToday, isSelected, isMuted }: Props): ColorName {
  if (isSelected) return "onAccent";
  if (isToday) return "accent";
  return isMuted ? "secondary" : "text";
}

export function DayNumber(props: Props) {
  const styles = useStyles();
  const { day, isToday, isSelected, isMuted } = props;
  return (
    <GridText
      variant={isMuted ? "body" : "label"}
      color={getTextColor(props)}
      align="center"
      allowFontScaling={false}
      style={[styles.number, (isToday || isSelected) && styles.circle, isSelected && styles.selected]}
    >
      {getDayOfMonth(day)}
    </GridText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: { width: DAY_NUMBER_SIZE, lineHeight: DAY_NUMBER_SIZE },
  circle: { overflow: "hidden", borderRadius: DAY_NUMBER_SIZE / 2, backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
}));

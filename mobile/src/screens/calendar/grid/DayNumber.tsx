import { getDayOfMonth, type Day } from "@wrenhouse/domain";
import { RADIUS, useTheme, type ColorName } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { GridText } from "./GridText";

const DAY_NUMBER_SIZE = 28;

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
  const { colors } = useTheme();
  const { day, isToday, isSelected, isMuted } = props;
  return (
    <View
      style={[
        styles.circle,
        isToday && { backgroundColor: colors.accentTint },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <GridText variant={isMuted ? "body" : "label"} color={getTextColor(props)}>
        {getDayOfMonth(day)}
      </GridText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});

import { useNavigation } from "@react-navigation/native";
import { formatDay, formatTimeRange, getSpanDays, type Occurrence } from "@wrenhouse/domain";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Touchable } from "../../../components/Touchable";
import { useHousehold, type Household } from "../../../hooks/useHousehold";
import { useOccurrenceColor } from "../useOccurrenceColor";
import { getOccurrenceParams } from "../useOccurrences";

/** The alpha of a tile's background, as the last two digits of a hex colour. */
const TINT_ALPHA = "26";

function describeOccurrence(occurrence: Occurrence, { family, members }: Household): string {
  return [
    occurrence.title,
    formatDay(getSpanDays(occurrence, family.timeZone).firstDay, family.locale, "long"),
    formatTimeRange(occurrence, family),
    ...members.filter(({ id }) => occurrence.memberIds.includes(id)).map((member) => member.displayName),
    occurrence.sourceName && `from ${occurrence.sourceName}`,
  ]
    .filter(Boolean)
    .join(", ");
}

/** Returns the tinted background and the coloured edge of an occurrence in a grid. */
export function useTileStyle(occurrence: Occurrence): StyleProp<ViewStyle> {
  const color = useOccurrenceColor(occurrence);
  return [styles.tile, { backgroundColor: color + TINT_ALPHA, borderLeftColor: color }];
}

interface Props {
  occurrence: Occurrence;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the occurrence's details. A birthday has none. */
export function OccurrenceTile({ occurrence, style, children }: Props) {
  const navigation = useNavigation();
  const label = describeOccurrence(occurrence, useHousehold());
  const tileStyle = [useTileStyle(occurrence), style];
  if (occurrence.birthdayAge !== undefined) {
    return (
      <View accessible role="img" aria-label={label} style={tileStyle}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate("EventDetail", getOccurrenceParams(occurrence))}
      style={tileStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: "hidden", paddingLeft: 2, borderLeftWidth: 3, borderRadius: 5 },
});

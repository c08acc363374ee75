import { useNavigation } from "@react-navigation/native";
import {
  formatDay,
  formatTimeRange,
  getSpanDays,
  listMemberNames,
  memoize,
  type Occurrence,
} from "@wrenhouse/domain";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Touchable } from "../../../controls/Touchable";
import { useHousehold, type Household } from "../../../hooks/useHousehold";
import { useOccurrenceColor } from "../occurrences/useOccurrenceColor";
import { getOccurrenceParams } from "../occurrences/useOccurrences";

/** The alpha of a tile's background, as the last two digits of a hex colour. */
const TINT_ALPHA = "26";

function describeOccurrence(occurrence: Occurrence, { family, members }: Household): string {
  return [
    occurrence.title,
    formatDay(getSpanDays(occurrence, family.timeZone).firstDay, family.locale, "long"),
    formatTimeRange(occurrence, family),
    ...listMemberNames(members, occurrence.memberIds),
    occurrence.sourceName && `from ${occurrence.sourceName}`,
  ]
    .filter(Boolean)
    .join(", ");
}

const createTileStyle = memoize(
  (color: string) =>
    StyleSheet.create({
      tile: {
        overflow: "hidden",
        paddingLeft: 2,
        borderLeftWidth: 3,
        borderRadius: 5,
        borderLeftColor: color,
        backgroundColor: color + TINT_ALPHA,
      },
    }).tile,
);

/** Returns the tinted background and the colored edge of an occurrence in a grid. */
export function useTileStyle(occurrence: Occurrence) {
  return createTileStyle(useOccurrenceColor(occurrence));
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
  const tileStyle = [useTileStyle(occurrence), styles.flexible, style];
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

const styles = StyleSheet.create({ flexible: { flex: 1 } });

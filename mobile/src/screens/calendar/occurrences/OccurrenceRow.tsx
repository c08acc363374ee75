import { useNavigation } from "@react-navigation/native";
import { formatTime, getSpanDays } from "@wrenhouse/domain";
import type { Clash, Day, Occurrence, RegionalSettings } from "@wrenhouse/domain";
import { Pill, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../../../components/layout";
import { MemberAvatars } from "../../../components/MemberAvatars";
import { Touchable } from "../../../controls/Touchable";
import { useHousehold } from "../../../hooks/useHousehold";
import { summarizeClash } from "./clashText";
import { useOccurrenceColor } from "./useOccurrenceColor";
import { getOccurrenceParams } from "./useOccurrences";

/** Returns the two lines of the time column for the part of `occurrence` that is on `day`. */
function getTimeLines(occurrence: Occurrence, day: Day, regional: RegionalSettings): [string, string?] {
  const { start, end, allDay } = occurrence;
  const { firstDay, lastDay } = getSpanDays(occurrence, regional.timeZone);
  if (allDay || (firstDay < day && day < lastDay)) return ["All day"];
  if (firstDay < day) return ["Until", formatTime(end, regional)];
  if (day < lastDay) return [formatTime(start, regional), "onwards"];
  return [formatTime(start, regional), end > start ? formatTime(end, regional) : undefined];
}

function OccurrenceSummary({ occurrence }: { occurrence: Occurrence }) {
  const { title, location, sourceName, birthdayAge, memberIds } = occurrence;
  return (
    <Row>
      <Column isFlexible>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Row isWrapping gap="xs">
          {location !== null && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {location}
            </Text>
          )}
          {sourceName !== null && <Pill icon="link" label={sourceName} />}
          {Boolean(birthdayAge) && <Pill tone="accent" icon="gift" label={`Turns ${birthdayAge}`} />}
        </Row>
      </Column>
      <MemberAvatars memberIds={memberIds} />
    </Row>
  );
}

interface Props {
  occurrence: Occurrence;
  day: Day;
  clash?: Clash;
}

export function OccurrenceRow({ occurrence, day, clash }: Props) {
  const navigation = useNavigation();
  const household = useHousehold();
  const color = useOccurrenceColor(occurrence);
  const [firstLine, secondLine] = getTimeLines(occurrence, day, household.family);

  const content = (
    <>
      <Column style={styles.times}>
        <Text variant="smallLabel">{firstLine}</Text>
        {secondLine !== undefined && (
          <Text variant="caption" color="secondary">
            {secondLine}
          </Text>
        )}
      </Column>
      <View style={[styles.colorBar, { backgroundColor: color }]} />
      <Column isFlexible gap="xs">
        <OccurrenceSummary occurrence={occurrence} />
        {clash && (
          <Row>
            <Pill tone="warning" label={summarizeClash(clash, household)} />
          </Row>
        )}
      </Column>
    </>
  );

  if (occurrence.birthdayAge !== undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => navigation.navigate("EventDetail", getOccurrenceParams(occurrence))}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.md },
  times: { minWidth: 64 },
  colorBar: { width: 4, alignSelf: "stretch", marginRight: SPACING.xs, borderRadius: RADIUS.round },
});

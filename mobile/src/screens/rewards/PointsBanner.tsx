import { formatCount, getDayStart, getWeekStart, sumPoints, sumPointsEarnedSince } from "@wrenhouse/domain";
import type { Member } from "@wrenhouse/domain";
import { Icon, RADIUS, SPACING, Text, useTheme } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../components/layout";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { usePointEntries } from "../../hooks/usePointEntries";

export function PointsBanner({ member, onPress }: { member: Member; onPress?: () => void }) {
  const { locale, timeZone } = useHousehold().family;
  const backgroundColor = useTheme().getMemberColor(member.color);
  const entries = usePointEntries(member.id);
  const weekStart = getDayStart(getWeekStart(useToday(), locale), timeZone);

  const banner = (
    <Row gap="lg" style={[styles.banner, { backgroundColor }]}>
      <Text aria-hidden allowFontScaling={false} style={styles.star}>
        ⭐
      </Text>
      <Column isFlexible aria-live="polite">
        <Text variant="largeTitle" color="onAccent">
          {formatCount(sumPoints(entries), "point")}
        </Text>
        <Text color="onAccent">{sumPointsEarnedSince(entries, weekStart)} earned this week</Text>
      </Column>
      {onPress && <Icon name="chevron-forward" color="onAccent" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, borderRadius: RADIUS.card },
  star: { fontSize: 38, lineHeight: 48 },
});

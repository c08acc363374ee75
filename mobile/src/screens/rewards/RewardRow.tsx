import { useNavigation } from "@react-navigation/native";
import { DAY_MS, formatCount, isAdult, joinDetails, redemptionCollection } from "@wrenhouse/domain";
import type { Member, Redemption, Reward } from "@wrenhouse/domain";
import { createThemedStyles, Pill, RADIUS, SPACING, Text, useTheme } from "@wrenhouse/ui";
import { View } from "react-native";
import { Button } from "../../controls/Button";
import { Column, Row } from "../../components/layout";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { useNow } from "../../hooks/useNow";
import { useSyncEngine } from "../../hooks/useSyncEngine";

const DECLINE_NOTICE_DURATION_MS = 2 * DAY_MS;

interface Props {
  reward: Reward;
  /** The member whose points would be spent. */
  member: Member;
  balance: number;
  latestRedemption: Redemption | undefined;
}

function RewardSummary({ reward, member, balance, latestRedemption }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().getMemberColor(member.color);
  const nowMs = useNow();
  const shortfall = reward.cost - balance;
  const wasRecentlyDeclined =
    latestRedemption?.status === "declined" &&
    nowMs - Date.parse(latestRedemption.decidedAt ?? "") < DECLINE_NOTICE_DURATION_MS;
  return (
    <Row gap="md">
      <View aria-hidden style={styles.tile}>
        <Text variant="title" allowFontScaling={false}>
          {reward.emoji}
        </Text>
      </View>
      <Column isFlexible>
        <Text variant="label" numberOfLines={2}>
          {reward.name}
        </Text>
        {shortfall > 0 && (
          <View style={styles.track}>
            <View style={[styles.bar, { backgroundColor, flex: Math.max(0, balance) / reward.cost }]} />
          </View>
        )}
        <Text variant="caption" color="secondary">
          {joinDetails(
            formatCount(reward.cost, "point"),
            shortfall > 0 && `${shortfall} to go`,
            Boolean(reward.stock) && `${reward.stock} left`,
          )}
        </Text>
        {wasRecentlyDeclined && (
          <Text variant="caption" color="warning">
            A grown-up said not this time
          </Text>
        )}
      </Column>
    </Row>
  );
}

function RewardAction({ reward, member, balance, latestRedemption }: Props) {
  const { writer } = useSyncEngine();
  if (latestRedemption?.status === "requested")
    return <Pill label="Asked" tone="warning" icon="hourglass-outline" />;
  if (!reward.active) return <Pill label="Hidden" icon="eye-off" />;
  if (reward.stock === 0) return <Pill label="None left" />;
  return (
    <Button
      label="Redeem"
      accessibilityLabel={`Redeem ${reward.name}`}
      variant={balance >= reward.cost ? "primary" : "secondary"}
      isCompact
      onPress={() => writer.createRecord(redemptionCollection, { rewardId: reward.id, memberId: member.id })}
    />
  );
}

export function RewardRow(props: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const canEdit = isAdult(useHousehold().currentMember);
  const summary = <RewardSummary {...props} />;
  return (
    <Row gap="md" style={styles.row}>
      {canEdit ? (
        <Touchable
          onPress={() => navigation.navigate("RewardEditor", { rewardId: props.reward.id })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <RewardAction {...props} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg },
  summary: { flex: 1, paddingVertical: SPACING.md },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningTint,
  },
  track: {
    flexDirection: "row",
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  bar: { height: 6, borderRadius: RADIUS.round },
}));

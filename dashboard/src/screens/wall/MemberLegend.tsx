import type { DashboardMember } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { WallText } from "../../components/WallText";
import { AVATAR_SIZES, WALL_SPACING } from "../../theme";

const MAX_SHOWN_MEMBERS = 8;

export function MemberLegend({ members }: { members: DashboardMember[] }) {
  return (
    <View style={styles.legend}>
      {members.slice(0, MAX_SHOWN_MEMBERS).map((member) => (
        <View key={member.id} style={styles.member}>
          <Avatar member={member} size={AVATAR_SIZES.regular} />
          <WallText variant="caption" color="secondary" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </WallText>
          {Boolean(member.pointsBalance) && (
            <WallText variant="caption" color="secondary">
              · {member.pointsBalance}
            </WallText>
          )}
        </View>
      ))}
      {members.length > MAX_SHOWN_MEMBERS && (
        <WallText variant="caption" color="secondary">
          and {members.length - MAX_SHOWN_MEMBERS} more
        </WallText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: WALL_SPACING.lg,
    rowGap: WALL_SPACING.xs,
  },
  member: { flexDirection: "row", alignItems: "center", gap: WALL_SPACING.xs },
  name: { maxWidth: 200 },
});

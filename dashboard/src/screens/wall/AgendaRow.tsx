import type { DashboardMember } from "@wrenhouse/domain";
import { AvatarGroup, RADIUS, useTheme } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { WallText } from "../../components/WallText";
import { AVATAR_SIZES, WALL_SPACING } from "../../theme";

interface Props {
  entry: { title: string; memberIds: string[] };
  familyMembers: DashboardMember[];
  time: string;
  countdown?: string;
  location?: string | null;
  isLarge?: boolean;
  isMuted?: boolean;
}

/** An event or a reminder, with a bar in the color of its first member. */
export function AgendaRow({ entry, familyMembers, time, countdown, location, isLarge, isMuted }: Props) {
  const { colors, getMemberColor } = useTheme();
  const members = entry.memberIds.flatMap((id) => familyMembers.find((member) => member.id === id) ?? []);
  const barColor = members[0] ? getMemberColor(members[0].color) : colors.accent;
  const avatars = (
    <View style={isMuted && styles.muted}>
      <AvatarGroup members={members} size={isLarge ? AVATAR_SIZES.large : AVATAR_SIZES.regular} />
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { backgroundColor: barColor }, isMuted && styles.muted]} />
      <View style={styles.flexible}>
        <View style={styles.row}>
          <WallText variant="caption" color="secondary" numberOfLines={1} style={styles.flexible}>
            {time}
            {countdown !== undefined && (
              <WallText variant="label" color="accent">{` · ${countdown}`}</WallText>
            )}
          </WallText>
          {/* In a narrow panel the avatars sit beside the time, which leaves the title the whole width. */}
          {!isLarge && avatars}
        </View>
        <View style={styles.row}>
          <View style={styles.flexible}>
            <WallText
              variant={isLarge ? "largeTitle" : "title"}
              color={isMuted ? "secondary" : "text"}
              numberOfLines={2}
            >
              {entry.title}
            </WallText>
            {Boolean(location) && (
              <WallText variant="caption" color="secondary" numberOfLines={1}>
                {location}
              </WallText>
            )}
          </View>
          {isLarge && avatars}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: WALL_SPACING.md },
  bar: { width: 6, alignSelf: "stretch", borderRadius: RADIUS.round },
  flexible: { flex: 1 },
  muted: { opacity: 0.65 },
});

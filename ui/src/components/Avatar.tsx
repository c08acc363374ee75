import type { Member } from "@wrenhouse/domain";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme/theme";
import { RADIUS } from "../theme/tokens";
import { Text } from "./Text";

const DEFAULT_SIZE = 26;
const MAX_GROUP_SIZE = 3;

type AvatarMember = Pick<Member, "displayName" | "color">;

export function Avatar({ member, size = DEFAULT_SIZE }: { member: AvatarMember; size?: number }) {
  const backgroundColor = useTheme().getMemberColor(member.color);
  const [initial = ""] = member.displayName;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

export function AvatarGroup({
  members,
  size = DEFAULT_SIZE,
}: {
  members: readonly (AvatarMember & { id: string })[];
  size?: number;
}) {
  if (members.length === 0) return null;
  const shownMembers = members.length > MAX_GROUP_SIZE ? members.slice(0, MAX_GROUP_SIZE - 1) : members;
  const hiddenCount = members.length - shownMembers.length;
  return (
    <View
      accessible
      role="img"
      aria-label={members.map((member) => member.displayName).join(", ")}
      style={styles.group}
    >
      {shownMembers.map((member) => (
        <Avatar key={member.id} member={member} size={size} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="smallLabel" color="secondary" style={{ fontSize: size / 2, lineHeight: size }}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  group: { flexDirection: "row", alignItems: "center", gap: 2 },
});

import { formatElapsed } from "@wrenhouse/domain";
import { Icon } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { WallText } from "../../components/WallText";
import { AVATAR_SIZES, WALL_SPACING } from "../../theme";

export function ConnectionStatus({
  isLive,
  updatedAt,
  now,
}: {
  isLive: boolean;
  updatedAt: string;
  now: string;
}) {
  return (
    <View role="status" style={styles.status}>
      {isLive ? (
        <Icon name="ellipse" size={14} color="success" />
      ) : (
        <Icon name="cloud-offline-outline" size={26} color="warning" />
      )}
      <WallText variant="caption" color={isLive ? "secondary" : "warning"}>
        {isLive ? "Live" : `Offline · updated ${formatElapsed(updatedAt, Date.parse(now))}`}
      </WallText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", height: AVATAR_SIZES.regular, gap: WALL_SPACING.xs },
});

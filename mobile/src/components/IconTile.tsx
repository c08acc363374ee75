import { Icon, RADIUS, TONES, useTheme, type IconName, type Tone } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";

export function IconTile({
  icon,
  tone = "accent",
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: useTheme().colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
});

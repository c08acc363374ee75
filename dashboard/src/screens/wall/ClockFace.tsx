import { formatDay } from "@wrenhouse/domain";
import { StyleSheet, View } from "react-native";
import { WallText } from "../../components/WallText";
import { splitClockText } from "../../rules/wallClock";
import type { PanelProps } from "./panelProps";

export function ClockFace({ view: { family }, now, today }: PanelProps) {
  const { prefix, digits, suffix } = splitClockText(now, family);
  return (
    <View>
      <View accessible role="timer" style={styles.time}>
        <WallText variant="display" color="secondary">
          {prefix}
        </WallText>
        <WallText variant="clock">{digits}</WallText>
        <WallText variant="display" color="secondary">
          {suffix}
        </WallText>
      </View>
      <WallText variant="date" color="secondary" role="heading" numberOfLines={1}>
        {formatDay(today, family.locale, "long")}
      </WallText>
    </View>
  );
}

const styles = StyleSheet.create({ time: { flexDirection: "row", alignItems: "baseline" } });

import { formatCount } from "@wrenhouse/domain";
import { Pill } from "@wrenhouse/ui";
import { View } from "react-native";

export function PointsPill({ points }: { points: number }) {
  if (points === 0) return null;
  return (
    <View accessible role="img" aria-label={formatCount(points, "point")}>
      <Pill label={String(points)} tone="accent" icon="star" />
    </View>
  );
}

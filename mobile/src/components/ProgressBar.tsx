import { createThemedStyles, RADIUS } from "@wrenhouse/ui";
import { View } from "react-native";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, overflow: "hidden", borderRadius: RADIUS.round, backgroundColor: colors.fill },
  bar: { height: "100%", backgroundColor: colors.accent },
}));

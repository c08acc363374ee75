import { Text } from "@wrenhouse/ui";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

const STAR_COUNT = 14;
const BURST_DURATION_MS = 1100;
const INNER_RADIUS = 90;
const OUTER_RADIUS = 160;

const STAR_DESTINATIONS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / STAR_COUNT;
  const radius = index % 2 === 0 ? OUTER_RADIUS : INNER_RADIUS;
  return { x: Math.cos(angle) * radius, y: Math.sin(angle) * radius };
});

function FlyingStar({ x, y, progress }: { x: number; y: number; progress: SharedValue<number> }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${x * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.star, animatedStyle]}>
      <Text variant="largeTitle">⭐</Text>
    </Animated.View>
  );
}

/** Plays once on mount, over its parent. With the system's Reduce Motion on, `withTiming` skips to the end. */
export function StarBurst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {STAR_DESTINATIONS.map((destination, index) => (
        <FlyingStar key={index} {...destination} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  star: { position: "absolute" },
});

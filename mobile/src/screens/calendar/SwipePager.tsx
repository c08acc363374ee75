import { useMemo, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStableCallback } from "../../hooks/useStableCallback";

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 56;
/** The content follows the finger at this fraction of its distance. */
const DRAG_RATIO = 0.3;

/** A browser ends a mouse drag with a click, which would press the control that the swipe began on. */
function suppressDragClick(): void {
  if (Platform.OS !== "web") return;
  const stopClick = (event: Event) => event.stopPropagation();
  window.addEventListener("click", stopClick, { capture: true });
  setTimeout(() => window.removeEventListener("click", stopClick, { capture: true }));
}

interface Props {
  /** `direction` is 1 for the next page and -1 for the previous one. */
  onPage: (direction: number) => void;
  children: ReactNode;
}

/** Pages on a horizontal swipe, and leaves vertical drags to the scroll view inside it. */
export function SwipePager({ onPage, children }: Props) {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const changePage = useStableCallback(onPage);
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
        .onEnd(({ translationX }) => {
          offsetX.set(withTiming(0));
          scheduleOnRN(suppressDragClick);
          if (Math.abs(translationX) >= PAGING_DISTANCE) scheduleOnRN(changePage, -Math.sign(translationX));
        }),
    [offsetX, changePage],
  );

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.page, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });

import { createContext, useLayoutEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { suppressDragClick } from "../../../device/suppressDragClick";

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 56;
const SLIDE_DURATION_MS = 200;

interface Pager {
  pageIndex: number;
  /** The index of the page in view, which is fractional during a swipe. */
  position: SharedValue<number>;
  pageWidth: SharedValue<number>;
}

export const PagerContext = createContext<Pager | null>(null);

interface Props {
  /** Consecutive pages have consecutive indexes. */
  pageIndex: number;
  /** `direction` is 1 for the next page and -1 for the previous one. A new function rebuilds the gesture. */
  onPage: (direction: number) => void;
  children: ReactNode;
}

/** A horizontal swipe moves every PageTrack inside. Vertical drags are left to the scroll views. */
export function SwipePager({ pageIndex, onPage, children }: Props) {
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);
  const pageWidth = useSharedValue(useWindowDimensions().width);

  useLayoutEffect(() => {
    // A swipe is already sliding to this page. Any other change shows it at once.
    if (targetIndex.get() === pageIndex) return;
    targetIndex.set(pageIndex);
    position.set(pageIndex);
  }, [pageIndex, position, targetIndex]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => position.set(targetIndex.get() - translationX / pageWidth.get()))
        .onEnd(({ translationX }, isCompleted) => {
          const isPaging = isCompleted && Math.abs(translationX) >= PAGING_DISTANCE;
          const direction = isPaging ? -Math.sign(translationX) : 0;
          targetIndex.set(targetIndex.get() + direction);
          position.set(
            withTiming(targetIndex.get(), { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
          );
          scheduleOnRN(suppressDragClick);
          if (isPaging) scheduleOnRN(onPage, direction);
        }),
    [position, targetIndex, pageWidth, onPage],
  );

  return (
    <PagerContext value={{ pageIndex, position, pageWidth }}>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View style={styles.pager}>{children}</View>
      </GestureDetector>
    </PagerContext>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

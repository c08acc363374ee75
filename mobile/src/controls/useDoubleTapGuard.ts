import { useId, useRef } from "react";
import type { GestureResponderEvent } from "react-native";

/** Measured between the starts of the two touches. */
const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  timeMs: number;
}

/** Shared by all controls, because the first tap can unmount its own. */
let previousTap: Tap | undefined;

/** Records `tap` and returns true, unless it completes a double tap that began on another control. */
function acceptTap(tap: Tap): boolean {
  const isMisdirected =
    previousTap !== undefined &&
    previousTap.controlId !== tap.controlId &&
    Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_RADIUS;
  if (!isMisdirected) previousTap = tap;
  return !isMisdirected;
}

/**
 * Ignores the second tap of a double tap when the first one put this control under the finger, as approving a chore
 * does with the next chore's button. A press by mouse, keyboard or screen reader has no touch, and always counts.
 */
export function useDoubleTapGuard(onPress: () => void) {
  const controlId = useId();
  const tapRef = useRef<Tap>(undefined);

  function handleTouchStart({ nativeEvent, timeStamp }: GestureResponderEvent) {
    const touch = nativeEvent.changedTouches[0];
    tapRef.current = touch && { controlId, x: touch.pageX, y: touch.pageY, timeMs: timeStamp };
  }

  function handlePress() {
    const tap = tapRef.current;
    tapRef.current = undefined;
    if (!tap || acceptTap(tap)) onPress();
  }

  return { onTouchStart: handleTouchStart, onPress: handlePress };
}

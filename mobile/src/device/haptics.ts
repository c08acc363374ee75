import { ImpactFeedbackStyle, impactAsync, notificationAsync, NotificationFeedbackType } from "expo-haptics";

interface Haptics {
  playTick: () => void;
  playSuccess: () => void;
}

// Feedback is decoration, so a device that cannot play it must not fail the action.
const haptics: Haptics = {
  playTick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};

const silentHaptics: Haptics = { playTick: () => undefined, playSuccess: () => undefined };

/** A browser can only run the vibration motor, which feels like an alert rather than a tap. */
export function createHaptics(isBrowser: boolean): Haptics {
  return isBrowser ? silentHaptics : haptics;
}

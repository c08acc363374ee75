import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Has a phone's screen reader speak `message` when it appears or changes. iOS has no live regions, and neither phone
 * acts on role="alert". A browser relies on those attributes instead.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined && Platform.OS !== "web")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}

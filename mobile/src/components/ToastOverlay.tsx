import type { ReactNode } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/**
 * Draws toasts above iOS's modal screens. The toast library's own overlay is modal to VoiceOver, which could then
 * reach nothing else while a toast or a banner shows.
 */
export function ToastOverlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== "ios") return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

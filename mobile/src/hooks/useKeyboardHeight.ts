import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  // react-native-web has no `metrics`, and never reports a visible keyboard.
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns the on-screen keyboard's height in points, or 0 while it is hidden. Android leaves out the navigation bar. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}

import { Platform } from "react-native";

/** A browser ends a mouse drag with a click, which would press the control that the swipe began on. */
export function suppressDragClick(): void {
  if (Platform.OS !== "web") return;
  const stopClick = (event: Event) => event.stopPropagation();
  window.addEventListener("click", stopClick, { capture: true });
  setTimeout(() => window.removeEventListener("click", stopClick, { capture: true }));
}

import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState, type ReactNode } from "react";

/** Renders a tab in the background after the first screen has painted, so that its first visit is quick too. */
export function BackgroundRenderedTab({ children }: { children: ReactNode }) {
  const hasPainted = useDeferredValue(true, false);
  const isFocused = useIsFocused();
  // A tab can lose focus before the background render ends, and must keep its state.
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused || hasPainted ? children : null;
}

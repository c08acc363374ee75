import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsPortrait } from "../hooks/useIsPortrait";
import { MIN_CANVAS_SIZES } from "../theme";

/** Lays `children` out in canvas units and scales the result to fill the safe area, from a tablet to a 4K TV. */
export function ScaledCanvas({ children }: { children: ReactNode }) {
  const windowSize = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const minSize = MIN_CANVAS_SIZES[useIsPortrait() ? "portrait" : "landscape"];
  const width = windowSize.width - left - right;
  const height = windowSize.height - top - bottom;
  const scale = Math.min(width / minSize.width, height / minSize.height);
  return (
    <View
      role="main"
      style={{
        position: "absolute",
        top,
        left,
        width: width / scale,
        height: height / scale,
        transform: [{ scale }],
        transformOrigin: "top left",
      }}
    >
      {children}
    </View>
  );
}

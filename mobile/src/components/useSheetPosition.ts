import { MAX_WIDTH } from "@wrenhouse/ui";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

const MAX_HEIGHT_FRACTION = 0.86;
const MAX_DIALOG_HEIGHT = 760;

/** Returns the BottomSheet props that attach a sheet to the bottom of the window, or center it if `isDialog`. */
export function useSheetPosition(isDialog: boolean, preferredHeight = Infinity) {
  const windowSize = useWindowDimensions();
  const maxHeight = Math.min(
    windowSize.height * MAX_HEIGHT_FRACTION,
    isDialog ? MAX_DIALOG_HEIGHT : Infinity,
  );
  const height = Math.round(Math.min(preferredHeight, maxHeight));
  return {
    snapPoints: useMemo(() => [height], [height]),
    detached: isDialog,
    bottomInset: isDialog ? (windowSize.height - height) / 2 : 0,
    style: { marginHorizontal: isDialog ? (windowSize.width - MAX_WIDTH.dialog) / 2 : 0 },
  };
}

import { DARK_PALETTE, MAX_WIDTH } from "@wrenhouse/ui";
import { Toaster } from "sonner-native";
import { useKeyboardHeight } from "../hooks/useKeyboardHeight";
import { ToastOverlay } from "./ToastOverlay";

/** Clears the tab bar and the floating buttons. */
const TOAST_BOTTOM_OFFSET = 150;
/** Clears the footer, which sits on the keyboard. */
const TOAST_KEYBOARD_OFFSET = 120;

export const TOAST_CONTAINER_STYLE = {
  width: "100%",
  maxWidth: MAX_WIDTH.dialog,
  alignSelf: "center",
} as const;

export function ToastHost() {
  const keyboardHeight = useKeyboardHeight();
  // A light toast over a list would look like one of its cards.
  const colors = DARK_PALETTE;
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={keyboardHeight > 0 ? keyboardHeight + TOAST_KEYBOARD_OFFSET : TOAST_BOTTOM_OFFSET}
      visibleToasts={2}
      ToasterOverlayWrapper={ToastOverlay}
      toastOptions={{
        toastContainerStyle: TOAST_CONTAINER_STYLE,
        style: { backgroundColor: colors.fill, borderColor: colors.outline, borderWidth: 1 },
        titleStyle: { color: colors.text },
        textContainerStyle: {
          flexDirection: "row",
          flexWrap: "wrap",
          alignItems: "center",
          justifyContent: "space-between",
        },
        toastContentStyle: { alignItems: "center" },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: { backgroundColor: colors.accent, borderWidth: 0, paddingVertical: 12 },
        actionButtonTextStyle: { color: colors.onAccent },
      }}
    />
  );
}

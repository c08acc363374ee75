import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster } from "sonner-native";
import { ToastHost } from "../../src/components/ToastHost";
import { dismissAllToasts, showToast } from "../../src/toasts";

afterEach(() => act(dismissAllToasts));

test("a toast's overlay is not modal to VoiceOver", async () => {
  render(<ToastHost />);
  await act(() => showToast("Saved"));
  expect(screen.UNSAFE_getByType(FullWindowOverlay).props.unstable_accessibilityContainerViewIsModal).toBe(
    false,
  );
});

test("toasts move above the keyboard", async () => {
  render(<ToastHost />);
  await act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 336 } }));
  expect(screen.UNSAFE_getByType(Toaster).props.offset).toBeGreaterThan(336);
});

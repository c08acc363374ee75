import { Alert } from "react-native";
import { createNativeDialogs } from "../../src/device/dialogs/dialogs";

function openAlert() {
  const alertSpy = jest.spyOn(Alert, "alert");
  const dialogs = createNativeDialogs();
  const result = dialogs.confirm({ title: "Remove Sam?", message: "", confirmLabel: "Remove" });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { dialogs, result, options, confirmButton: buttons.find(({ text }) => text === "Remove") };
}

test("the alert's destructive button confirms", async () => {
  const { result, confirmButton } = openAlert();
  confirmButton.onPress();
  expect(await result).toBe(true);
});

test("dismissing the alert, as Android's Back does, declines", async () => {
  const { result, options } = openAlert();
  options.onDismiss();
  expect(await result).toBe(false);
});

test("a canceled alert can no longer confirm", async () => {
  const { dialogs, result, confirmButton } = openAlert();
  dialogs.cancel();
  confirmButton.onPress();
  expect(await result).toBe(false);
});

import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler } from "react-native";
import { getEmailedCode, renderApp } from "../support/renderApp";

async function submitEmail(email) {
  await renderApp();
  await userEvent.paste(screen.getByLabelText("Email address"), email);
  await userEvent.press(screen.getByText("Email me a code"));
}

async function submitCode(code) {
  await userEvent.paste(screen.getByLabelText("Code"), code);
  await userEvent.press(screen.getByText("Sign in"));
}

test("a malformed address gets a message beside the field", async () => {
  await submitEmail("dana");
  expect(await screen.findByText("Enter an email address like name@example.com")).toBeOnTheScreen();
});

test("a field's error is announced to the screen reader", async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await submitEmail("dana");
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      "Enter an email address like name@example.com",
      { queue: true },
    ),
  );
});

test("Android's Back returns from the code to the email address", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await submitEmail("back-button@example.com");
  await screen.findByText("Check your email");
  await waitFor(() => expect(addBackListener).toHaveBeenCalled());
  const [, pressBack] = addBackListener.mock.lastCall;
  await act(pressBack);
  expect(await screen.findByLabelText("Email address")).toHaveDisplayValue("back-button@example.com");
});

test("a wrong code stays on the code screen and says so", async () => {
  await submitEmail("wrong-code@example.com");
  await screen.findByText("Check your email");
  await submitCode("1");
  expect(await screen.findByText("Code not valid")).toBeOnTheScreen();
  expect(screen.getByLabelText("Code")).toBeOnTheScreen();
});

test("the emailed code leads a new user to family set-up, in the phone's zone", async () => {
  await submitEmail("new-user@example.com");
  await screen.findByText("Check your email");
  await submitCode(await getEmailedCode("new-user@example.com"));
  expect(await screen.findByText("Chicago, United States")).toBeOnTheScreen();
});

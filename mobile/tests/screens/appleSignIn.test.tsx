import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppleAuthenticationButton, signInAsync } from "expo-apple-authentication";
import { appleSignIn } from "../../src/device/signIn/appleSignIn";
import { issueAppleCredential, renderApp } from "../support/renderApp";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));

async function signInWithApple(claims) {
  signInAsync.mockImplementation(async ({ nonce }) => {
    const { idToken, code } = await issueAppleCredential({ sub: claims.email, nonce, ...claims });
    return { identityToken: idToken, authorizationCode: code };
  });
  await renderApp();
  // The system draws the button's label, so there is no text to query.
  fireEvent.press(await waitFor(() => screen.UNSAFE_getByType(AppleAuthenticationButton)));
}

test("the Apple button signs a new user in with a hidden address", async () => {
  await signInWithApple({ email: "x7k2@privaterelay.appleid.com" });
  expect(await screen.findByText("You're signed in as x7k2@privaterelay.appleid.com.")).toBeOnTheScreen();
});

test("an address that Apple does not host is offered for confirmation", async () => {
  await signInWithApple({ email: "apple-user@example.com" });
  await screen.findByText("Confirm your email");
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("apple-user@example.com");
});

test("a refused token shows a message", async () => {
  await signInWithApple({ email: "refused@icloud.com", nonce: "not-issued" });
  expect(await screen.findByText(/We couldn't sign you in with Apple/)).toBeOnTheScreen();
});

test("cancelling the system's sheet is not an error", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error("Canceled"), { code: "ERR_REQUEST_CANCELED" }));
  expect(await appleSignIn.requestCredential("nonce")).toBeNull();
});

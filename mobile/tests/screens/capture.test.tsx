import { fireEvent, screen } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";
import { createFamily, renderApp } from "../support/renderApp";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///library/flyer.jpg" }] }),
}));

test("a denied camera opens the library instead", async () => {
  await renderApp(await createFamily());
  fireEvent.press(screen.getByLabelText("Capture a photo"));
  fireEvent.press(await screen.findByText("Take a photo"));
  expect(await screen.findByText("Read photo")).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

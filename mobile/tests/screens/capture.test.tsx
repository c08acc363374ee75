import { fireEvent, screen } from "@testing-library/react-native";
import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";
import { createFamily, renderApp } from "../support/renderApp";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: jest.fn(),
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

test("a photo that was taken while Android destroyed the activity is offered again", async () => {
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///camera/flyer.jpg" }] });
  await renderApp(await createFamily());
  fireEvent.press(screen.getByLabelText("Capture a photo"));
  expect(await screen.findByText("Read photo")).toBeOnTheScreen();
});

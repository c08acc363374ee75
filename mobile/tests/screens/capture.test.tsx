import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";
import { photos } from "../../src/device/capture/photos";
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

test("the picker's copy is deleted once the photo is queued", async () => {
  const [pickedFile, compressedFile] = ["picked.jpg", "compressed.jpg"].map(
    (name) => new File(Paths.cache, name),
  );
  for (const file of [pickedFile, compressedFile]) file.create({ intermediates: true });
  jest.spyOn(photos, "pickPhotos").mockResolvedValueOnce([pickedFile.uri]);
  jest.spyOn(photos, "compressPhoto").mockResolvedValueOnce(compressedFile.uri);
  await renderApp(await createFamily());
  fireEvent.press(screen.getByLabelText("Capture a photo"));
  fireEvent.press(await screen.findByText("Choose from library"));
  fireEvent.press(await screen.findByText("Read photo"));
  await screen.findByText("Your photo");
  expect(pickedFile.exists).toBe(false);
});

test("leaving while the photo is compressed stays on Today", async () => {
  const compressedFile = new File(Paths.cache, "compressed-late.jpg");
  compressedFile.create({ intermediates: true });
  let resolveCompression;
  const compression = new Promise((resolve) => (resolveCompression = resolve));
  jest.spyOn(photos, "compressPhoto").mockReturnValueOnce(compression);
  await renderApp(await createFamily());
  fireEvent.press(screen.getByLabelText("Capture a photo"));
  fireEvent.press(await screen.findByText("Choose from library"));
  fireEvent.press(await screen.findByText("Read photo"));
  await userEvent.press(screen.getByLabelText("Back"));
  resolveCompression(compressedFile.uri);
  await screen.findByText("Photo to read");
  await userEvent.press(screen.getByText("More"));
  expect(await screen.findByText("Family & Settings")).toBeOnTheScreen();
});

import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createNodeTransport } from "../support/nodeTransport";
import { createFamily, joinFamily, renderApp } from "../support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const dialogs = { confirm: async () => true, Host: () => null };
const sendRequest = createNodeTransport(process.env.TEST_SERVER_URL);

async function pressTexts(...texts) {
  for (const text of texts) await userEvent.press(await screen.findByText(text));
}

test("signing out deletes the downloaded export", async () => {
  await renderApp(await createFamily(), { dialogs });
  await pressTexts("More", "Family & Settings", "Your data", "Export everything");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const exportFile = new File(shareAsync.mock.lastCall[0]);
  expect(exportFile.exists).toBe(true);

  await pressTexts("Sign out everywhere");
  await waitFor(() => expect(exportFile.exists).toBe(false));
});

test("deleting the account deletes its queued photos, also if a 401 arrives before the response", async () => {
  const pickedFile = new File(Paths.cache, "picked.jpg");
  pickedFile.create();
  const photos = {
    recoverPhoto: async () => undefined,
    pickPhotos: async () => [pickedFile.uri],
    compressPhoto: async (uri) => uri,
  };
  const connectSocket = jest.fn(() => () => {});
  async function transport(request) {
    // The server refuses an upload with no image, so the photo stays queued.
    if (request.method === "POST" && request.path === "/photos") return sendRequest({ ...request, body: {} });
    const response = await sendRequest(request);
    if (request.method === "DELETE") {
      const [, socketListeners] = connectSocket.mock.lastCall;
      socketListeners.onDisconnect();
      await screen.findByText("Email me a code");
    }
    return response;
  }
  const adult = await joinFamily(await createFamily(), "adult", "Alex");
  const device = await renderApp(adult, { dialogs, photos, connectSocket, transport });
  await pressTexts("More", "Album", "Choose photos");
  await screen.findByText("1 photo not added");
  await userEvent.press(screen.getByLabelText("Back"));

  await pressTexts("Family & Settings", "Your data", "Delete account");
  await waitFor(async () => expect(await device.openUploadFiles(adult.member.id).listIds()).toEqual([]));
});

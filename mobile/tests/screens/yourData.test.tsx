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

async function startExport(adapterOverrides = {}) {
  await renderApp(await createFamily(), adapterOverrides);
  await pressTexts("More", "Family & Settings", "Your data", "Export everything");
}

/** Makes the next download report `bytesWritten`, then wait until it is aborted. */
function mockUnfinishedDownload(bytesWritten) {
  return jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementationOnce((_url, _file, { onProgress, signal }) => {
      onProgress({ bytesWritten, totalBytes: -1 });
      return new Promise((_resolve, reject) =>
        signal.addEventListener("abort", () => reject(new Error("Aborted"))),
      );
    });
}

beforeEach(() => shareAsync.mockClear());

test("a running export shows how much has been downloaded", async () => {
  mockUnfinishedDownload(42_000_000);
  await startExport();
  expect(await screen.findByText("42 MB downloaded")).toBeOnTheScreen();
});

test("leaving the screen aborts the export", async () => {
  const downloadFileAsync = mockUnfinishedDownload(1);
  await startExport();
  await userEvent.press(screen.getByLabelText("Back"));
  const [, , { signal }] = downloadFileAsync.mock.lastCall;
  await waitFor(() => expect(signal.aborted).toBe(true));
});

test.each([
  ["Unable to download a file: response has status 500", /^The server couldn't send the file/],
  ["Unable to download a file: response has status: 404", /^That file is no longer available/],
  ["java.io.IOException: write failed: ENOSPC (No space left on device)", /free space/],
])("a download that fails with %j shows %s", async (nativeMessage, expectedText) => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValueOnce(new Error(nativeMessage));
  await startExport();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a download that fails with the network says that it needs a connection", async () => {
  const transport = jest.fn(sendRequest);
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async () => {
    transport.mockRejectedValue(new Error("Network request failed"));
    throw new Error("Unable to download a file: The network connection was lost.");
  });
  await startExport({ transport });
  expect(await screen.findByText(/^Needs connection\. Check/)).toBeOnTheScreen();
});

test("the export outlasts an unmount that does not end the session", async () => {
  await startExport();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  screen.unmount();
  await new Promise(setImmediate);
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(true);
});

test("signing out deletes the downloaded export", async () => {
  await startExport({ dialogs });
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

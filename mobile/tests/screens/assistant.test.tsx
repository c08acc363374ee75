import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ExpoSpeechRecognitionModule as recognizerMock } from "expo-speech-recognition";
import { AccessibilityInfo, Alert } from "react-native";
import { createNodeTransport } from "../support/nodeTransport";
import { createFamily, renderApp } from "../support/renderApp";

async function openAssistant(adapterOverrides = {}) {
  await renderApp(await createFamily(), adapterOverrides);
  await userEvent.press(await screen.findByLabelText("Open the assistant"));
  return screen.findByLabelText("Hold to talk");
}

function emitResult(transcript, isFinal) {
  return act(() => recognizerMock.emit("result", { isFinal, results: [{ transcript }] }));
}

test("the segments heard while the mic is held are sent as one transcript, and the reply is spoken", async () => {
  const speechSynthesizer = { speak: jest.fn(), stop: jest.fn() };
  const micButton = await openAssistant({ speechSynthesizer });
  await userEvent.press(screen.getByRole("switch", { name: "Read replies aloud" }));
  fireEvent(micButton, "pressIn");
  fireEvent(micButton, "longPress");
  await waitFor(() =>
    expect(recognizerMock.start.mock.lastCall[0]).toMatchObject({ contextualStrings: ["Dana"] }),
  );
  await emitResult("haircut", true);
  await emitResult(" on Friday", false);
  expect(screen.getByText("haircut on Friday")).toBeOnTheScreen();

  fireEvent(micButton, "pressOut");
  await screen.findByLabelText("Draft: Haircut");
  await waitFor(() => expect(speechSynthesizer.speak).toHaveBeenCalledWith("Here's an event.", "en-US"));
});

test("a request that times out after 30 seconds says so, and returns its text to the box", async () => {
  let nowMs = Date.parse("2027-03-10T15:00:00.000Z");
  const serverTransport = createNodeTransport(process.env.TEST_SERVER_URL);
  const failWithTimeout = jest.fn(async ({ timeoutMs }) => {
    nowMs += timeoutMs;
    throw new Error("timeout");
  });
  await openAssistant({
    clock: { now: () => nowMs },
    transport: (request) => (request.path === "/ai/voice" ? failWithTimeout : serverTransport)(request),
  });
  await userEvent.type(screen.getByLabelText("Message"), "judo Monday");
  await userEvent.press(await screen.findByLabelText("Send"));

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("judo Monday");
  expect(failWithTimeout).toHaveBeenCalledWith(expect.objectContaining({ timeoutMs: 30_000 }));
});

async function startListening() {
  recognizerMock.start.mockClear();
  await userEvent.press(await openAssistant());
  await waitFor(() => expect(recognizerMock.start).toHaveBeenCalled());
}

test.each(["Stop and send", "Close"])(
  "%j releases iOS's audio session to other apps",
  async (buttonLabel) => {
    await startListening();
    recognizerMock.setAudioSessionActiveIOS.mockClear();
    await userEvent.press(screen.getByLabelText(buttonLabel));
    await waitFor(() =>
      expect(recognizerMock.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
        notifyOthersOnDeactivation: true,
      }),
    );
  },
);

test("a granted permission is not requested again", async () => {
  recognizerMock.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  recognizerMock.requestPermissionsAsync.mockClear();
  await startListening();
  expect(recognizerMock.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("a reply is announced to the screen reader", async () => {
  await openAssistant();
  await userEvent.paste(screen.getByLabelText("Message"), "haircut on Friday");
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await userEvent.press(await screen.findByLabelText("Send"));
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Here's an event.", {
      queue: true,
    }),
  );
});

test("a refused permission says to type instead", async () => {
  recognizerMock.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await userEvent.press(await openAssistant());
  expect(await screen.findByText(/The microphone is off/)).toBeOnTheScreen();
});

test("closing the sheet asks before an unsent message is lost", async () => {
  const alertSpy = jest.spyOn(Alert, "alert");
  await openAssistant();
  await userEvent.paste(screen.getByLabelText("Message"), "judo Monday");
  await userEvent.press(screen.getByLabelText("Close"));
  expect(alertSpy.mock.lastCall?.[0]).toBe("Discard your changes?");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("judo Monday");
});

test("the sheet closes at once while its box holds only an example", async () => {
  await openAssistant();
  await userEvent.press(screen.getByText("Haircut on Friday at 3"));
  await userEvent.press(screen.getByLabelText("Close"));
  expect(screen.queryByLabelText("Message")).toBeNull();
});

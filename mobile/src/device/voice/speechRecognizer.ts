import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from "expo-speech-recognition";
import { Platform } from "react-native";

export type RecognitionFailure = "denied" | "unavailable" | "noSpeech" | "interrupted";

interface RecognitionOptions {
  language: string;
  /** Words that the engine should favour, such as the members' names. */
  expectedWords: string[];
  onTranscript: (transcript: string) => void;
  /** Called once, unless the session is aborted. `transcript` holds whatever was heard, also after a failure. */
  onEnd: (transcript: string, failure?: RecognitionFailure) => void;
}

export interface RecognitionSession {
  /** Stops listening. The last words may still arrive before `onEnd`. */
  stop: () => void;
  abort: () => void;
}

const FAILURES_BY_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
  "audio-capture": "unavailable",
  "no-speech": "noSpeech",
  "speech-timeout": "noSpeech",
};

/** Recognition activates iOS's audio session, which pauses other apps' audio, and the library never deactivates it. */
function releaseAudioSession(): void {
  if (Platform.OS !== "ios") return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS throws while the session is in use, as during a call. That must not cost the transcript.
  }
}

function startSession({
  language,
  expectedWords,
  onTranscript,
  onEnd,
}: RecognitionOptions): RecognitionSession {
  // In continuous mode each final result closes a segment, and later results hold only the words after it.
  let finalSegments = "";
  let transcript = "";
  let failure: RecognitionFailure | undefined;
  let isAborted = false;

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener("result", ({ results, isFinal }) => {
      transcript = `${finalSegments} ${results[0]?.transcript.trim() ?? ""}`.trim();
      if (isFinal) finalSegments = transcript;
      onTranscript(transcript);
    }),
    ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
      failure = FAILURES_BY_CODE[error] ?? "interrupted";
    }),
    ExpoSpeechRecognitionModule.addListener("end", () => {
      for (const subscription of subscriptions) subscription.remove();
      releaseAudioSession();
      if (!isAborted) onEnd(transcript, failure);
    }),
  ];

  ExpoSpeechRecognitionModule.start({
    lang: language,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: expectedWords,
  });
  return {
    stop: () => ExpoSpeechRecognitionModule.stop(),
    abort() {
      isAborted = true;
      ExpoSpeechRecognitionModule.abort();
    },
  };
}

export function createSpeechRecognizer(isBrowser: boolean) {
  return {
    /** Asks for permission if needed. Resolves to the reason why `startSession` would fail, if there is one. */
    async requestAccess(): Promise<RecognitionFailure | undefined> {
      if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return "unavailable";
      // A browser asks when recognition starts, and reports a refusal as an error event.
      if (isBrowser) return undefined;
      // On Android even a request that is already granted opens a system activity, which can end the press on the mic.
      if ((await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted) return undefined;
      return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted ? undefined : "denied";
    },
    startSession,
  };
}

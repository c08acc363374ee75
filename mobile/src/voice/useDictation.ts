import { useEffect, useRef, useState } from "react";
import type { RecognitionFailure, RecognitionSession } from "../device/voice/speechRecognizer";
import { useDevice } from "../hooks/useDevice";
import { useHousehold } from "../hooks/useHousehold";
import { useSpeechLanguage } from "./useSpeechLanguage";

/** Listens between `start` and `stop`, and calls `onFinish` with the transcript unless it is empty. */
export function useDictation(onFinish: (transcript: string) => void) {
  const { speechRecognizer } = useDevice();
  const { members } = useHousehold();
  const language = useSpeechLanguage();
  /** Null while not listening. */
  const [liveTranscript, setLiveTranscript] = useState<string | null>(null);
  const [failure, setFailure] = useState<RecognitionFailure>();
  /** `session` is unset while the permission request is open. */
  const attemptRef = useRef<{ session?: RecognitionSession } | null>(null);

  useEffect(
    () => () => {
      attemptRef.current?.session?.abort();
      attemptRef.current = null;
    },
    [],
  );

  function endAttempt(reason?: RecognitionFailure) {
    attemptRef.current = null;
    setLiveTranscript(null);
    setFailure(reason);
  }

  async function start() {
    if (attemptRef.current) return;
    const attempt: { session?: RecognitionSession } = {};
    attemptRef.current = attempt;
    setFailure(undefined);
    setLiveTranscript("");

    const refusal = await speechRecognizer.requestAccess();
    if (refusal) return endAttempt(refusal);
    if (attemptRef.current !== attempt) return;
    attempt.session = speechRecognizer.startSession({
      language,
      expectedWords: members.map(({ displayName }) => displayName),
      onTranscript: setLiveTranscript,
      onEnd(transcript, reason = "noSpeech") {
        if (attemptRef.current !== attempt) return;
        endAttempt(transcript ? undefined : reason);
        if (transcript) onFinish(transcript);
      },
    });
  }

  function stop() {
    if (attemptRef.current?.session) attemptRef.current.session.stop();
    else if (attemptRef.current) endAttempt();
  }

  return { liveTranscript, failure, start, stop, clearFailure: () => setFailure(undefined) };
}

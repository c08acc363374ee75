import { describeError } from "@wrenhouse/client";
import { draftCollection, type VoiceResponse } from "@wrenhouse/domain";
import { useRef, useState } from "react";
import { useDevice } from "../hooks/useDevice";
import { DRAFT_REQUEST_TIMEOUT_MS } from "../hooks/useDraftRequest";
import { useReaderWarmUp } from "../hooks/useReaderWarmUp";
import { useSyncEngine } from "../hooks/useSyncEngine";

export interface Exchange {
  transcript: string;
  response: VoiceResponse;
}

/** Sends transcripts one at a time. `onUnsent` gets back the text of a request that failed or was cancelled. */
export function useConversation(onUnsent: (transcript: string) => void) {
  const engine = useSyncEngine();
  const { createId, clock } = useDevice();
  const [conversationId] = useState(createId);
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [pendingTranscript, setPendingTranscript] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController | null>(null);
  useReaderWarmUp("voice");

  async function send(transcript: string): Promise<void> {
    if (controllerRef.current) return onUnsent(transcript);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const deadlineMs = clock.now() + DRAFT_REQUEST_TIMEOUT_MS;
    setErrorMessage(undefined);
    setPendingTranscript(transcript);
    try {
      const response = await engine.connection.request<VoiceResponse>({
        method: "POST",
        path: "/ai/voice",
        body: { transcript, conversationId },
        timeoutMs: DRAFT_REQUEST_TIMEOUT_MS,
        signal,
      });
      setExchanges((earlier) => [...earlier, { transcript, response }]);
      if (response.drafts.length > 0) void engine.pull([draftCollection]);
    } catch (error) {
      onUnsent(transcript);
      const hasTimedOut = clock.now() >= deadlineMs;
      if (!signal.aborted)
        setErrorMessage(hasTimedOut ? "That took too long. Please try again." : describeError(error));
      // A failed request marks the app as offline, and only another request can clear that.
      void engine.synchronize();
    } finally {
      controllerRef.current = null;
      setPendingTranscript(null);
    }
  }

  return { exchanges, pendingTranscript, errorMessage, send, cancel: () => controllerRef.current?.abort() };
}

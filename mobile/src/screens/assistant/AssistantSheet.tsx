import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { SPACING } from "@wrenhouse/ui";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Column } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { SheetScreen } from "../../components/SheetScreen";
import type { RecognitionFailure } from "../../device/voice/speechRecognizer";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useDevice } from "../../hooks/useDevice";
import { useIsOnline } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../routeParams";
import { useConversation } from "../../voice/useConversation";
import { useDictation } from "../../voice/useDictation";
import { useSpokenReplies } from "../../voice/useSpokenReplies";
import { AiAllowancePill } from "../plans/AiAllowancePill";
import { Composer } from "./Composer";
import { ExchangeList } from "./ExchangeList";
import { ProgressBubble, SpeakerBubble } from "./MessageBubbles";
import { SpokenRepliesSwitch } from "./SpokenRepliesSwitch";
import { Suggestions } from "./Suggestions";

const FAILURE_MESSAGES: Record<RecognitionFailure, string> = {
  denied: "The microphone is off for Wrenhouse. Type instead, or allow it in your settings.",
  unavailable: "This device can't turn speech into text. Type instead.",
  noSpeech: "I didn't hear anything. Hold the mic while you talk.",
  interrupted: "Listening stopped. Try again, or type instead.",
};

export function AssistantSheet({ route }: ScreenProps<"Assistant">) {
  const { speechSynthesizer } = useDevice();
  const isOnline = useIsOnline();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [prefilledText, setPrefilledText] = useState(route.params?.initialText ?? "");
  const [text, setText] = useState(prefilledText);
  const conversation = useConversation((unsent) => setText((typed) => `${unsent} ${typed}`.trim()));
  const { exchanges, pendingTranscript, errorMessage } = conversation;
  const spokenReplies = useSpokenReplies(exchanges.at(-1)?.response);

  function prefillText(suggestion: string) {
    setPrefilledText(suggestion);
    setText(suggestion);
  }

  function sendText(spokenText = "") {
    setText("");
    void conversation.send(`${text.trim()} ${spokenText}`.trim());
  }

  const dictation = useDictation(sendText);
  const { liveTranscript, failure } = dictation;
  const isIdle = pendingTranscript === null && liveTranscript === null;
  useAnnouncement(failure && FAILURE_MESSAGES[failure]);

  const footer = (
    <>
      {!isOnline && (
        <Notice icon="cloud-offline" message={`${NEEDS_CONNECTION}. You can still add things by hand.`} />
      )}
      {isOnline && errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {failure && <Notice icon="mic-off" message={FAILURE_MESSAGES[failure]} />}
      <Composer
        text={text}
        onChangeText={setText}
        onSend={() => {
          dictation.clearFailure();
          sendText();
        }}
        isListening={liveTranscript !== null}
        isDisabled={!isOnline || pendingTranscript !== null}
        isSpeechBlocked={failure === "denied" || failure === "unavailable"}
        onStartListening={() => {
          speechSynthesizer.stop();
          void dictation.start();
        }}
        onStopListening={dictation.stop}
      />
    </>
  );
  const headerActions = (
    <>
      <AiAllowancePill />
      <SpokenRepliesSwitch isEnabled={spokenReplies.isEnabled} onToggle={spokenReplies.toggle} />
    </>
  );

  return (
    <SheetScreen
      title="Assistant"
      isScrollable={false}
      hasUnsavedInput={text.trim() !== "" && text !== prefilledText}
      headerActions={headerActions}
      footer={footer}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {exchanges.length === 0 && isIdle && <Suggestions onSelect={prefillText} />}
        <Column
          gap="md"
          role="log"
          onLayout={() => (exchanges.length > 0 || !isIdle) && scrollRef.current?.scrollToEnd()}
        >
          <ExchangeList exchanges={exchanges} onChoose={isIdle && isOnline ? conversation.send : undefined} />
          {liveTranscript !== null && <SpeakerBubble text={liveTranscript || "Listening…"} isLive />}
          {pendingTranscript !== null && (
            <>
              <SpeakerBubble text={pendingTranscript} />
              <ProgressBubble onCancel={conversation.cancel} />
            </>
          )}
        </Column>
      </BottomSheetScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs } });

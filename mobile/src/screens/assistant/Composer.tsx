import { MAX_TRANSCRIPT_LENGTH } from "@wrenhouse/domain";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@wrenhouse/ui";
import { useEffect, useRef } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { IconButton } from "../../controls/IconButton";
import { Row } from "../../components/layout";
import { TextBox } from "../../components/TextBox";
import { MicButton } from "./MicButton";

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  isListening: boolean;
  /** Text can still be typed, but nothing can be sent or said. */
  isDisabled: boolean;
  /** Moves the focus to the text box. */
  isSpeechBlocked: boolean;
  onStartListening: () => void;
  onStopListening: () => void;
}

export function Composer({
  text,
  onChangeText,
  onSend,
  isListening,
  isDisabled,
  isSpeechBlocked,
  onStartListening,
  onStopListening,
}: Props) {
  const inputRef = useRef<TextInput>(null);
  const hasText = text.trim() !== "";
  const idlePlaceholder = isSpeechBlocked ? "Type here" : "Type, or hold the mic to talk";
  const canSend = hasText && !isDisabled && !isListening;

  useEffect(() => {
    if (isSpeechBlocked) inputRef.current?.focus();
  }, [isSpeechBlocked]);

  return (
    <Row gap="md">
      <View style={styles.field}>
        <TextBox
          ref={inputRef}
          isInSheet
          label="Message"
          placeholder={isListening ? "Listening…" : idlePlaceholder}
          value={text}
          onChangeText={onChangeText}
          editable={!isListening}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={() => canSend && onSend()}
          isInvalid={text.length > MAX_TRANSCRIPT_LENGTH}
          style={[styles.input, hasText && styles.inputWithButton]}
        />
        {hasText && (
          <View style={styles.sendButton}>
            <IconButton icon="send" label="Send" isDisabled={!canSend} onPress={onSend} />
          </View>
        )}
      </View>
      <MicButton
        isListening={isListening}
        isDisabled={isDisabled && !isListening}
        onStart={onStartListening}
        onStop={onStopListening}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: "center" },
  input: { minHeight: 52, borderRadius: RADIUS.round },
  inputWithButton: { paddingRight: MIN_TOUCH_SIZE + SPACING.sm },
  sendButton: { position: "absolute", right: SPACING.xs },
});

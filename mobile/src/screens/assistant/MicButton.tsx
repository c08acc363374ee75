import { createThemedStyles, Icon, RADIUS } from "@wrenhouse/ui";
import { useRef } from "react";
import { Pressable } from "react-native";

const HOLD_DELAY_MS = 350;
/** A thumb drifts while its owner talks. */
const PRESS_RETENTION_OFFSET = 200;

interface Props {
  isListening: boolean;
  isDisabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Listens while held. A short tap, which is all that a screen reader can send, listens until the next tap. */
export function MicButton({ isListening, isDisabled, onStart, onStop }: Props) {
  const styles = useStyles();
  const gestureRef = useRef<"none" | "pressed" | "held">("none");
  const toggleListening = isListening ? onStop : onStart;

  return (
    <Pressable
      role="button"
      aria-label={isListening ? "Stop and send" : "Hold to talk"}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => {
        gestureRef.current = "pressed";
        toggleListening();
      }}
      onLongPress={() => {
        gestureRef.current = "held";
      }}
      onPressOut={() => {
        if (gestureRef.current !== "held") return;
        gestureRef.current = "none";
        onStop();
      }}
      onPress={() => {
        // TalkBack sends a press with no press-in before it.
        if (gestureRef.current === "none") toggleListening();
        gestureRef.current = "none";
      }}
      style={[styles.button, isListening && styles.listening, isDisabled && styles.disabled]}
    >
      <Icon name={isListening ? "stop" : "mic"} size={28} color={isDisabled ? "outline" : "onAccent"} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
    userSelect: "none",
  },
  listening: { backgroundColor: colors.danger, boxShadow: `0 0 0 8px ${colors.dangerTint}` },
  disabled: { backgroundColor: colors.fill },
}));

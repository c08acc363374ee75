import { Icon, MIN_TOUCH_SIZE } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { Touchable } from "../../controls/Touchable";
import type { PressHandler } from "../../controls/useAsyncPress";

export function SpokenRepliesSwitch({ isEnabled, onToggle }: { isEnabled: boolean; onToggle: PressHandler }) {
  return (
    <Touchable
      role="switch"
      aria-label="Read replies aloud"
      aria-checked={isEnabled}
      onPress={onToggle}
      style={styles.button}
    >
      <Icon
        name={isEnabled ? "volume-high" : "volume-mute-outline"}
        size={24}
        color={isEnabled ? "accent" : "secondary"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "flex-end", justifyContent: "center" },
});

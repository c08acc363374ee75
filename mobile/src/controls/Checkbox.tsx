import { Icon, MIN_TOUCH_SIZE } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import type { PressHandler } from "./useAsyncPress";
import { Touchable } from "./Touchable";

export function Checkbox({
  label,
  isChecked,
  onPress,
}: {
  label: string;
  isChecked: boolean;
  onPress: PressHandler;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isChecked ? "success" : "outline"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});

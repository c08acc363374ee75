import { Icon, MIN_TOUCH_SIZE, type ColorName, type IconName } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import type { PressHandler } from "./useAsyncPress";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = "accent", isDisabled }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={24} color={isDisabled ? "outline" : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});

import {
  Icon,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  Text,
  TONES,
  useTheme,
  type IconName,
  type Tone,
} from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import type { PressHandler } from "../controls/useAsyncPress";
import { Touchable } from "../controls/Touchable";

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: PressHandler;
}

/** A tinted line of status, warning or error text. */
export function Notice({ message, tone = "warning", icon = "alert-circle", onPress }: Props) {
  const { foreground, background } = TONES[tone];
  const isError = tone === "danger";
  useAnnouncement(isError && !onPress ? message : undefined);
  const style = [styles.notice, { backgroundColor: useTheme().colors[background] }];
  const content = (
    <>
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View role={isError ? "alert" : "status"} aria-live={isError ? undefined : "polite"} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-forward" size={16} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1 },
});

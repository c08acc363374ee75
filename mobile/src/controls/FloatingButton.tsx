import { createThemedStyles, Icon, RADIUS, type IconName } from "@wrenhouse/ui";
import type { PressHandler } from "./useAsyncPress";
import { Touchable } from "./Touchable";

/** The space that scrolling content leaves at its end, so that floating buttons hide none of it. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface Props {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  isSecondary?: boolean;
}

export function FloatingButton({ icon, label, onPress, isSecondary }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isSecondary && styles.secondary]}>
      <Icon name={icon} size={isSecondary ? 22 : 28} color={isSecondary ? "accent" : "onAccent"} />
    </Touchable>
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
    boxShadow: "0 4px 14px rgba(23, 24, 38, 0.25)",
  },
  secondary: {
    width: 48,
    height: 48,
    backgroundColor: colors.raised,
    borderColor: colors.edge,
    borderWidth: 1,
  },
}));

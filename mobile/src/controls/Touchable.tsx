import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useAsyncPress, type PressHandler } from "./useAsyncPress";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

const PRESSED_STYLE = { opacity: 0.6 };

interface Props extends Omit<PressableProps, "onPress" | "style" | "children"> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** The base of every control: it shows the press, and handles an asynchronous `onPress`. */
export function Touchable({ onPress, style, children, ...pressableProps }: Props) {
  const { isBusy, handlePress } = useAsyncPress(onPress);
  const pressProps = useDoubleTapGuard(handlePress);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...pressableProps}
      {...pressProps}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      {typeof children === "function" ? children(isBusy) : children}
    </Pressable>
  );
}

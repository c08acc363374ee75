import { Text } from "@wrenhouse/ui";
import type { ComponentProps } from "react";
import { WALL_TYPOGRAPHY } from "../theme";

type Props = Omit<ComponentProps<typeof Text>, "variant"> & { variant: keyof typeof WALL_TYPOGRAPHY };

/** Its size follows the screen's size, so the system's text size does not apply. */
export function WallText({ variant, style, ...textProps }: Props) {
  return <Text {...textProps} allowFontScaling={false} style={[WALL_TYPOGRAPHY[variant], style]} />;
}

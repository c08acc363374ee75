import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../theme/theme";
import type { ColorName } from "../theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = "accent" }: Props) {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
});

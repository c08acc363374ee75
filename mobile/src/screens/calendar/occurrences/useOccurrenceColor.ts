import type { Occurrence } from "@wrenhouse/domain";
import { useTheme } from "@wrenhouse/ui";
import { useHousehold } from "../../../hooks/useHousehold";

/** Returns the colour of the occurrence's first member, or grey if it has none. */
export function useOccurrenceColor({ memberIds }: Occurrence): string {
  const { colors, getMemberColor } = useTheme();
  const member = useHousehold().members.find(({ id }) => id === memberIds[0]);
  return member ? getMemberColor(member.color) : colors.secondary;
}

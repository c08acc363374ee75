import { Avatar } from "@wrenhouse/ui";
import { useHousehold } from "../../hooks/useHousehold";

/** Returns the family's members as options for a choice field. */
export function useMemberOptions() {
  return useHousehold().members.map((member) => ({
    value: member.id,
    label: member.displayName,
    leading: <Avatar member={member} />,
  }));
}

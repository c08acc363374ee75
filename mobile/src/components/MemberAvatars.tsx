import { AvatarGroup } from "@wrenhouse/ui";
import { useHousehold } from "../hooks/useHousehold";

export function MemberAvatars({ memberIds }: { memberIds: readonly (string | null)[] }) {
  return <AvatarGroup members={useHousehold().members.filter((member) => memberIds.includes(member.id))} />;
}

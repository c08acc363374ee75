import { selectMembers } from "@wrenhouse/domain";
import { AvatarGroup } from "@wrenhouse/ui";
import { useHousehold } from "../hooks/useHousehold";

export function MemberAvatars({ memberIds }: { memberIds: readonly (string | null)[] }) {
  return <AvatarGroup members={selectMembers(useHousehold().members, memberIds)} />;
}

import { StackActions, useNavigation } from "@react-navigation/native";
import { isAdult } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { useHousehold } from "../../hooks/useHousehold";
import { useSession } from "../../hooks/useSession";

/** For the profile sheet: each row replaces the sheet with its screen. */
export function ChildModeCard() {
  const navigation = useNavigation();
  const { members, currentMember } = useHousehold();
  const { session } = useSession();
  const childMembers = members.filter((member) => !isAdult(member));

  if (session?.isChildMode) {
    return (
      <ListCard>
        <ListRow
          title="Leave child mode"
          leading={<IconTile icon="lock-closed" />}
          onPress={() => navigation.dispatch(StackActions.replace("LeaveChildMode"))}
        />
      </ListCard>
    );
  }
  if (!isAdult(currentMember) || childMembers.length === 0) return null;
  return (
    <ListCard>
      {childMembers.map((child) => (
        <ListRow
          key={child.id}
          title={`Hand over to ${child.displayName}`}
          leading={<Avatar member={child} size={40} />}
          onPress={() => navigation.dispatch(StackActions.replace("HandOver", { memberId: child.id }))}
        />
      ))}
    </ListCard>
  );
}

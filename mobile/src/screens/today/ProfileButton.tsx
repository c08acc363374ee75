import { useNavigation } from "@react-navigation/native";
import { Avatar, MIN_TOUCH_SIZE } from "@wrenhouse/ui";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";

const AVATAR_SIZE = 36;

export function ProfileButton() {
  const navigation = useNavigation();
  const { currentMember } = useHousehold();
  return (
    <Touchable
      aria-label={`${currentMember.displayName}'s profile`}
      onPress={() => navigation.navigate("Profile")}
      style={{ padding: (MIN_TOUCH_SIZE - AVATAR_SIZE) / 2 }}
    >
      <Avatar member={currentMember} size={AVATAR_SIZE} />
    </Touchable>
  );
}

import { isAdult } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { SheetScreen } from "../../components/SheetScreen";
import { useHousehold } from "../../hooks/useHousehold";
import { useSession } from "../../hooks/useSession";
import { useSignOut } from "../../hooks/useSignOut";
import type { ScreenProps } from "../../routeParams";
import { ChildModeCard } from "../child/ChildModeCard";
import { ROLE_LABELS } from "./roles";

export function ProfileSheet({ navigation }: ScreenProps<"Profile">) {
  const { family, currentMember } = useHousehold();
  const { session } = useSession();
  const { signOut } = useSignOut();
  return (
    <SheetScreen title={family.name} isFitted>
      <ListRow
        title={currentMember.displayName}
        detail={ROLE_LABELS[currentMember.role]}
        leading={<Avatar member={currentMember} size={40} />}
      />
      <ChildModeCard />
      <ListCard>
        {isAdult(currentMember) && (
          <ListRow
            title="Family & Settings"
            leading={<IconTile icon="settings" />}
            onPress={() => navigation.replace("Settings")}
          />
        )}
        {!isAdult(currentMember) && !session?.isChildMode && (
          <ListRow
            title="Your data"
            leading={<IconTile icon="shield-checkmark" />}
            onPress={() => navigation.replace("YourData")}
          />
        )}
        <ListRow title="Sign out" leading={<IconTile icon="log-out" tone="neutral" />} onPress={signOut} />
      </ListCard>
    </SheetScreen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { isAdult } from "@wrenhouse/domain";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";

const DESTINATIONS = [
  {
    route: "Settings",
    title: "Family & Settings",
    detail: "Members, invites and your account",
    icon: "settings",
    isAdultsOnly: true,
  },
] as const;

export function MoreScreen() {
  const navigation = useNavigation();
  const { currentMember } = useHousehold();
  return (
    <Screen title="More" isTab>
      <ListCard>
        {DESTINATIONS.filter(({ isAdultsOnly }) => !isAdultsOnly || isAdult(currentMember)).map(
          ({ route, title, detail, icon }) => (
            <ListRow
              key={route}
              title={title}
              detail={detail}
              leading={<IconTile icon={icon} />}
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </ListCard>
    </Screen>
  );
}

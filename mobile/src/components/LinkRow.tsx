import { CommonActions, useNavigation } from "@react-navigation/native";
import type { IconName } from "@wrenhouse/ui";
import type { RouteName, RouteParams } from "../routeParams";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListCard";

type RouteWithoutParams = {
  [Name in RouteName]: RouteParams[Name] extends undefined ? Name : never;
}[RouteName];

export interface MenuLink {
  route: RouteWithoutParams;
  icon: IconName;
  title: string;
  detail?: string;
}

/** A menu row that opens a screen. */
export function LinkRow({ route, icon, title, detail }: MenuLink) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      detail={detail}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.dispatch(CommonActions.navigate(route))}
    />
  );
}

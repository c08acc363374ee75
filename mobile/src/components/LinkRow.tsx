import { CommonActions, useNavigation } from "@react-navigation/native";
import type { IconName } from "@wrenhouse/ui";
import type { RouteParams } from "../navigation/routes";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListCard";

type RouteWithoutParams = {
  [Name in keyof RouteParams]: RouteParams[Name] extends undefined ? Name : never;
}[keyof RouteParams];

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

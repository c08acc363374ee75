import { isAdult } from "@wrenhouse/domain";
import { useIsWideWindow } from "@wrenhouse/ui";
import { LinkRow, type MenuLink } from "../../components/LinkRow";
import { ListCard } from "../../components/ListCard";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";
import { LinkGrid } from "./LinkGrid";

const LIST_LINKS: MenuLink[] = [
  { route: "ShoppingList", icon: "cart", title: "Shopping list", detail: "Sorted by aisle" },
  { route: "Rewards", icon: "gift", title: "Rewards", detail: "Points, and what they buy" },
  { route: "Reminders", icon: "notifications", title: "Reminders", detail: "Everything that's coming up" },
];

const ARCHIVE_LINKS: MenuLink[] = [
  { route: "Album", icon: "images", title: "Album", detail: "Family photos and artwork" },
  { route: "Memory", icon: "bookmark", title: "Memory", detail: "Codes, sizes and other details" },
];

const ADULT_LINK_GROUPS: MenuLink[][] = [
  LIST_LINKS,
  [
    ...ARCHIVE_LINKS,
    { route: "Inbox", icon: "mail", title: "Inbox", detail: "Forward an email, get its dates" },
  ],
  [
    {
      route: "Settings",
      icon: "settings",
      title: "Family & Settings",
      detail: "Members, calendars, account",
    },
  ],
];

const CHILD_LINK_GROUPS: MenuLink[][] = [
  LIST_LINKS,
  ARCHIVE_LINKS,
  [{ route: "Notifications", icon: "alarm", title: "Notifications", detail: "What this device tells you" }],
];

export function MoreScreen() {
  const linkGroups = isAdult(useHousehold().currentMember) ? ADULT_LINK_GROUPS : CHILD_LINK_GROUPS;
  const isWideWindow = useIsWideWindow();
  return (
    <Screen title="More" isTab>
      {isWideWindow ? (
        <LinkGrid links={linkGroups.flat()} />
      ) : (
        linkGroups.map((links, index) => (
          <ListCard key={index}>
            {links.map((link) => (
              <LinkRow key={link.route} {...link} />
            ))}
          </ListCard>
        ))
      )}
    </Screen>
  );
}

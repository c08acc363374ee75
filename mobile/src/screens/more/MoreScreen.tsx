import { isAdult } from "@wrenhouse/domain";
import { LinkRow } from "../../components/LinkRow";
import { ListCard } from "../../components/ListCard";
import { Pane, Panes } from "../../components/Panes";
import { Screen } from "../../components/Screen";
import { useHousehold } from "../../hooks/useHousehold";

export function MoreScreen() {
  const isAdultMember = isAdult(useHousehold().currentMember);
  return (
    <Screen title="More" isTab>
      <Panes>
        <Pane>
          <ListCard>
            <LinkRow route="ShoppingList" icon="cart" title="Shopping list" detail="Sorted by aisle" />
            <LinkRow route="Rewards" icon="gift" title="Rewards" detail="Points, and what they buy" />
            <LinkRow
              route="Reminders"
              icon="notifications"
              title="Reminders"
              detail="Everything that's coming up"
            />
          </ListCard>
        </Pane>
        <Pane>
          <ListCard>
            <LinkRow route="Album" icon="images" title="Album" detail="Family photos and artwork" />
            <LinkRow route="Memory" icon="bookmark" title="Memory" detail="Codes, sizes and other details" />
            {isAdultMember && (
              <LinkRow route="Inbox" icon="mail" title="Inbox" detail="Forward an email, get its dates" />
            )}
          </ListCard>
          <ListCard>
            {isAdultMember ? (
              <LinkRow
                route="Settings"
                icon="settings"
                title="Family & Settings"
                detail="Members, calendars, account"
              />
            ) : (
              <LinkRow route="Notifications" icon="alarm" title="Notifications" />
            )}
          </ListCard>
        </Pane>
      </Panes>
    </Screen>
  );
}

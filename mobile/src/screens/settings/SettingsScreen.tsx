import type { Member } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/layout";
import { LinkRow } from "../../components/LinkRow";
import { ListCard, ListRow } from "../../components/ListCard";
import { Pane, Panes } from "../../components/Panes";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { useSession } from "../../hooks/useSession";
import { useSignOut } from "../../hooks/useSignOut";
import type { ScreenProps } from "../../routeParams";
import { PinSection } from "../child/PinSection";
import { ROLE_LABELS } from "./roles";

function describeMember(member: Member, currentMember: Member): string {
  const role = ROLE_LABELS[member.role];
  if (member.id === currentMember.id) return `${role} · You`;
  return member.userId === null ? `${role} · No sign-in` : role;
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { family, members, currentMember } = useHousehold();
  const { session } = useSession();
  const { signOut } = useSignOut();
  return (
    <Screen title="Family & Settings" isFullWidth>
      <Panes>
        <Pane>
          <Section title="Your family">
            <ListCard>
              <LinkRow
                route="FamilyEditor"
                icon="home"
                title={family.name}
                detail="Name, time zone and date format"
              />
            </ListCard>
          </Section>
          <Section title="Members">
            <ListCard>
              {members.map((member) => (
                <ListRow
                  key={member.id}
                  title={member.displayName}
                  detail={describeMember(member, currentMember)}
                  leading={<Avatar member={member} size={40} />}
                  onPress={() => navigation.navigate("MemberEditor", { memberId: member.id })}
                />
              ))}
            </ListCard>
            <Row>
              <Button
                label="Add member"
                icon="add"
                variant="secondary"
                isFlexible
                onPress={() => navigation.navigate("MemberEditor", {})}
              />
              <Button
                label="Invite"
                icon="paper-plane-outline"
                variant="secondary"
                isFlexible
                onPress={() => navigation.navigate("Invite", {})}
              />
            </Row>
          </Section>
          <PinSection />
        </Pane>
        <Pane>
          <Section title="Around the house">
            <ListCard>
              <LinkRow
                route="Connections"
                icon="calendar"
                title="Connected Calendars"
                detail="Work, school and team calendars"
              />
              <LinkRow
                route="FamilyFeed"
                icon="share-social"
                title="Share your calendar"
                detail="A private link for relatives"
              />
              <LinkRow route="Dashboards" icon="tv" title="Wall screens" />
              <LinkRow route="GroceryService" icon="cart" title="Grocery service" />
            </ListCard>
          </Section>
          <Section title="Account">
            <ListCard>
              <LinkRow route="Notifications" icon="notifications" title="Notifications" />
              <LinkRow
                route="Subscription"
                icon="sparkles"
                title="Subscription"
                detail={family.plan === "premium" ? "Premium" : "Free plan"}
              />
              <LinkRow
                route="AiServers"
                icon="hardware-chip"
                title="AI server"
                detail="Choose what is sent"
              />
              <LinkRow route="YourData" icon="shield-checkmark" title="Your data" detail="Export or delete" />
              <ListRow
                title="Sign out"
                detail={session?.email}
                leading={<IconTile icon="log-out" tone="neutral" />}
                onPress={signOut}
              />
            </ListCard>
          </Section>
        </Pane>
      </Panes>
    </Screen>
  );
}

import type { Member } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";
import { useSession } from "../../hooks/useSession";
import { useSignOut } from "../../hooks/useSignOut";
import type { ScreenProps } from "../../navigation/screenRegistry";
import { ROLE_LABELS } from "./roles";

function describeMember(member: Member, currentMember: Member): string {
  const role = ROLE_LABELS[member.role];
  if (member.id === currentMember.id) return `${role} · You`;
  return member.userId === null ? `${role} · No sign-in` : role;
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { family, members, currentMember } = useHousehold();
  const { session } = useSession();
  const signOut = useSignOut();
  return (
    <Screen title="Family & Settings">
      <ListCard>
        <ListRow
          title={family.name}
          detail="Name, time zone and date format"
          leading={<IconTile icon="home" />}
          onPress={() => navigation.navigate("FamilyEditor")}
        />
      </ListCard>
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
      <Section title="Account">
        <ListCard>
          <ListRow
            title="Sign out"
            detail={session?.email}
            leading={<IconTile icon="log-out" tone="neutral" />}
            onPress={signOut}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

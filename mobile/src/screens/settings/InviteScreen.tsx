import { canManageRole, INVITE_LIFETIME_DAYS, type Invite, type Role } from "@wrenhouse/domain";
import { Avatar, Card, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../controls/SegmentedControl";
import { showToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../routeParams";
import { listAssignableRoles, ROLE_DESCRIPTIONS } from "./roles";

function InviteCard({ code }: { code: string }) {
  const { textSharing, serverUrl } = useDevice();
  const { copyText, shareText } = textSharing;
  const { family } = useHousehold();
  const invitation = `Join ${family.name} on Wrenhouse: sign in at ${serverUrl} and enter the code ${code}.`;
  return (
    <Card>
      <Text variant="largeTitle" align="center" selectable style={{ letterSpacing: 6 }}>
        {code}
      </Text>
      <Text color="secondary" align="center">
        They sign in with their own email, choose “Join with a code” and enter this. It works once, for{" "}
        {INVITE_LIFETIME_DAYS} days.
      </Text>
      <Row>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="secondary"
          isFlexible
          onPress={() => copyText(code).then(() => showToast("Code copied"))}
        />
        {shareText && (
          <Button label="Share" icon="share-outline" isFlexible onPress={() => shareText(invitation)} />
        )}
      </Row>
    </Card>
  );
}

/** A general code would add a second member of the same name, without the profile's tasks and points. */
function ProfileInvites({ onSelect }: { onSelect: (memberId: string) => void }) {
  const { members, currentMember } = useHousehold();
  const profiles = members.filter(
    ({ userId, role }) => userId === null && canManageRole(currentMember, role),
  );
  if (profiles.length === 0) return null;
  return (
    <Section title="Already in the family?">
      <ListCard>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            title={`Invite ${profile.displayName}`}
            detail="Keeps their tasks and points"
            leading={<Avatar member={profile} size={40} />}
            onPress={() => onSelect(profile.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function InviteScreen({ route, navigation }: ScreenProps<"Invite">) {
  const { connection } = useSyncEngine();
  const { members, currentMember } = useHousehold();
  const profile = members.find((member) => member.id === route.params.memberId);
  const [role, setRole] = useState<Role>(profile?.role ?? "adult");
  const [codesByRole, setCodesByRole] = useState<Partial<Record<Role, string>>>({});
  const code = codesByRole[role];

  async function createInvite() {
    const invite = await connection.post<Invite>("/families/invite", { role, memberId: profile?.id });
    setCodesByRole((codes) => ({ ...codes, [role]: invite.code }));
  }

  return (
    <Screen title={profile ? `Invite ${profile.displayName}` : "Invite someone"}>
      {profile ? (
        <Text>{profile.displayName} gets their own sign-in, and keeps their tasks and points.</Text>
      ) : (
        <SegmentedControl
          label="Role"
          options={listAssignableRoles(currentMember)}
          value={role}
          onChange={setRole}
        />
      )}
      <Text color="secondary">{ROLE_DESCRIPTIONS[role]}</Text>
      {code ? <InviteCard code={code} /> : <OnlineButton label="Create invite code" onPress={createInvite} />}
      {!profile && <ProfileInvites onSelect={(memberId) => navigation.replace("Invite", { memberId })} />}
    </Screen>
  );
}

import { compareByCreation, inboxSenderCollection } from "@wrenhouse/domain";
import { Card, Pill, Text } from "@wrenhouse/ui";
import { IconButton } from "../../controls/IconButton";
import { Column, Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { MemberAvatars } from "../../components/MemberAvatars";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { showToast } from "../../toasts";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useDevice } from "../../hooks/useDevice";
import { useInboxActions } from "../../hooks/useInbox";
import { useRecords } from "../../hooks/useRecords";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../routeParams";

const AUTOMATIC_FORWARDING_STEPS = [
  "In your mail settings, add your family's address as a forwarding address.",
  "If a confirmation is sent, it shows in this Inbox as rejected. Open it to copy the code or link.",
  "Make a filter that forwards mail from your school or club.",
];

export function InboxSettingsScreen({ navigation }: ScreenProps<"InboxSettings">) {
  const closeScreen = useCloseScreen();
  const { dialogs } = useDevice();
  const { session } = useSession();
  const { replaceAddress } = useInboxActions();
  const deleteWithUndo = useDeleteWithUndo();
  const senders = [...useRecords(inboxSenderCollection)].sort(compareByCreation);

  async function confirmAndReplaceAddress() {
    const isConfirmed = await dialogs.confirm({
      title: "Replace your family's address?",
      message: "The old address stops working at once, also for automatic forwarding.",
      confirmLabel: "Replace",
    });
    if (!isConfirmed) return;
    await replaceAddress();
    showToast("Your family has a new address");
    closeScreen();
  }

  return (
    <Screen title="Forwarding">
      <Section title="Who can forward">
        <ListCard>
          <ListRow title="Each adult's sign-in address" detail={`Yours is ${session?.email}`} />
          {senders.map(({ id, email, memberId }) => (
            <ListRow
              key={id}
              title={email}
              leading={<MemberAvatars memberIds={[memberId]} />}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="secondary"
                  label={`Remove ${email}`}
                  onPress={() => deleteWithUndo(inboxSenderCollection, id, "Address removed")}
                />
              }
            />
          ))}
        </ListCard>
        <OnlineButton
          label="Add another address"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate("AddInboxSender", {})}
        />
      </Section>

      <Section title="Forward automatically">
        <Card>
          {AUTOMATIC_FORWARDING_STEPS.map((step, index) => (
            <Row key={step} gap="md">
              <Pill label={String(index + 1)} tone="accent" />
              <Column isFlexible>
                <Text>{step}</Text>
              </Column>
            </Row>
          ))}
        </Card>
      </Section>

      <Section title="Getting unwanted mail?">
        <OnlineButton
          label="Replace your family's address"
          variant="danger"
          onPress={confirmAndReplaceAddress}
        />
      </Section>
    </Screen>
  );
}

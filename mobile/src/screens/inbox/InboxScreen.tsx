import { compareByCreation, inboundEmailCollection, type InboundEmail } from "@wrenhouse/domain";
import { Card, Icon, SPACING } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { IconButton } from "../../controls/IconButton";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../routeParams";
import { AddressCard } from "./AddressCard";
import { EmailSummary } from "./EmailSummary";

const UNAVAILABLE_MESSAGE =
  "This Wrenhouse server isn't set up to receive email. Whoever runs it can turn that on.";

function EmptyInbox() {
  const { session } = useSession();
  const { family } = useHousehold();
  if (!useIsLoaded(inboundEmailCollection)) return <LoadingView />;
  return family.inboxAddress ? (
    <EmptyView
      icon="mail"
      title="Nothing forwarded yet"
      message={`Forward from ${session?.email}. Write “this is for” and a name on top, and the events go to that person.`}
    />
  ) : (
    <EmptyView icon="mail" title="Forwarding is off" message={UNAVAILABLE_MESSAGE} />
  );
}

export function InboxScreen({ navigation }: ScreenProps<"Inbox">) {
  const { inboxAddress } = useHousehold().family;
  const emails = [...useRecords(inboundEmailCollection)].sort(compareByCreation).reverse();

  const renderEmail = (email: InboundEmail) => (
    <Touchable onPress={() => navigation.navigate("InboxEmail", { emailId: email.id })} style={styles.item}>
      <Card style={styles.card}>
        <EmailSummary email={email} />
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Card>
    </Touchable>
  );
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Forwarding settings"
      onPress={() => navigation.navigate("InboxSettings")}
    />
  );
  const unavailableNotice = emails.length > 0 ? <Notice message={UNAVAILABLE_MESSAGE} /> : null;

  const list = (
    <ScreenList
      data={emails}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderEmail(item)}
      ListHeaderComponent={inboxAddress ? <AddressCard address={inboxAddress} /> : unavailableNotice}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={EmptyInbox}
    />
  );

  return <Screen title="Inbox" list={list} headerActions={inboxAddress !== null && settingsButton} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg },
  item: { marginBottom: SPACING.sm },
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
});

import { useNavigation } from "@react-navigation/native";
import type { InboundEmail } from "@wrenhouse/domain";
import { Card, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { useInboxActions } from "../../hooks/useInbox";
import { describeEmailStatus } from "./emailStatus";
import { EmailSummary } from "./EmailSummary";

/** What became of an email, and what can be done about it. */
export function EmailOverview({ email, hasDrafts }: { email: InboundEmail; hasDrafts: boolean }) {
  const navigation = useNavigation();
  const { retryEmail } = useInboxActions();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <EmailSummary email={email} />
      </Row>
      {!hasDrafts && <Text>{describeEmailStatus(email, []).explanation}</Text>}
      {email.notices.map((notice) => (
        <Notice key={notice} icon="attach" message={notice} />
      ))}
      {email.reason === "plan_limit" && (
        <Button label="See Premium" onPress={() => navigation.navigate("Upgrade", { limit: "aiActions" })} />
      )}
      {email.reason === "unknown_sender" && (
        <Button
          label="This is my address"
          variant="secondary"
          onPress={() => navigation.navigate("AddInboxSender", { email: email.from })}
        />
      )}
      {email.isRetryable && (
        <OnlineButton label="Retry" icon="refresh" variant="secondary" onPress={() => retryEmail(email.id)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });

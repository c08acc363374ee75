import { useNavigation } from "@react-navigation/native";
import {
  formatCount,
  isConnectionOwner,
  isOAuthProvider,
  PROVIDER_NAMES,
  type CalendarConnection,
} from "@wrenhouse/domain";
import { Card, Text } from "@wrenhouse/ui";
import { Column, Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { useConnectionActions } from "../../hooks/useCalendarConnections";
import { useHousehold } from "../../hooks/useHousehold";
import { ConnectionSummary } from "./ConnectionSummary";

function ProblemNotice({ connection }: { connection: CalendarConnection }) {
  const { currentMember, members } = useHousehold();
  const { state, error, skippedCount } = connection;
  if (state === "revoked") {
    const owner = members.find((member) => isConnectionOwner(member, connection));
    const advice =
      owner && owner.id !== currentMember.id
        ? `Ask ${owner.displayName} to reconnect it.`
        : "Reconnect to get new events.";
    return <Notice tone="danger" message={`${error} ${advice}`} />;
  }
  if (state === "error") return <Notice message={`${error} We'll keep trying.`} />;
  if (skippedCount === 0) return null;
  return <Notice message={`${formatCount(skippedCount, "event")} couldn't be read. The rest are shown.`} />;
}

export function ConnectionStatusCard({ connection }: { connection: CalendarConnection }) {
  const navigation = useNavigation();
  const { currentMember, family } = useHousehold();
  const { resyncCalendar, reconnectCalendar, signInWithOAuth } = useConnectionActions();
  const { id, provider, state, eventCount, lastSyncAt } = connection;
  const canReconnect =
    isConnectionOwner(currentMember, connection) && (state === "revoked" || state === "error");

  async function startReconnect() {
    if (!isOAuthProvider(provider))
      return navigation.navigate("ReconnectCalendar", { connectionId: id, provider });
    const signIn = await signInWithOAuth(provider, { isReconnect: true });
    if (signIn) await reconnectCalendar(id, signIn);
  }

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <ConnectionSummary connection={connection} title={PROVIDER_NAMES[provider]} />
        {lastSyncAt !== null && (
          <Column>
            <Text variant="title" align="right">
              {eventCount.toLocaleString(family.locale)}
            </Text>
            <Text variant="caption" color="secondary" align="right">
              {eventCount === 1 ? "event" : "events"}
            </Text>
          </Column>
        )}
      </Row>
      <ProblemNotice connection={connection} />
      <Row>
        <OnlineButton
          label="Resync"
          icon="refresh"
          variant="secondary"
          isFlexible
          isDisabled={state === "syncing"}
          onPress={() => resyncCalendar(id)}
        />
        {canReconnect && (
          <OnlineButton
            label={provider === "ics_feed" ? "Change link" : "Reconnect"}
            variant={state === "revoked" ? "primary" : "secondary"}
            isFlexible
            onPress={startReconnect}
          />
        )}
      </Row>
    </Card>
  );
}

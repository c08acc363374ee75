import { connectionCollection, PROVIDER_NAMES, type CalendarProvider } from "@wrenhouse/domain";
import { Icon, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { MemberAvatars } from "../../components/MemberAvatars";
import { Pane, Panes } from "../../components/Panes";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Touchable } from "../../controls/Touchable";
import { useCalendarConnections, useOAuthProviders } from "../../hooks/useCalendarConnections";
import { useIsLoaded } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { ConnectionSummary } from "./ConnectionSummary";
import { PROVIDERS } from "./providers";

function ConnectionList({ onOpen }: { onOpen: (connectionId: string) => void }) {
  const connections = useCalendarConnections();
  const isLoaded = useIsLoaded(connectionCollection);
  if (!isLoaded) return <LoadingView />;
  if (connections.length === 0) {
    return (
      <EmptyView
        icon="calendar"
        title="Every calendar in one place"
        message="Add work, school and team calendars. Their events show on every phone and the wall."
      />
    );
  }
  return (
    <Section title="Your calendars">
      <ListCard>
        {connections.map((connection) => (
          <Touchable key={connection.id} onPress={() => onOpen(connection.id)}>
            <Row gap="md" style={styles.row}>
              <ConnectionSummary connection={connection} title={connection.displayName} />
              <MemberAvatars memberIds={connection.memberIds} />
              <Icon name="chevron-forward" size={18} color="secondary" />
            </Row>
          </Touchable>
        ))}
      </ListCard>
    </Section>
  );
}

export function ConnectionsScreen({ navigation }: ScreenProps<"Connections">) {
  const providers: CalendarProvider[] = ["ics_feed", "caldav", ...useOAuthProviders()];
  return (
    <Screen title="Connected Calendars" isFullWidth>
      <Panes>
        <Pane>
          <ConnectionList
            onOpen={(connectionId) => navigation.navigate("ConnectionDetail", { connectionId })}
          />
        </Pane>
        <Pane>
          <Section title="Add a calendar">
            <ListCard>
              {providers.map((provider) => (
                <ListRow
                  key={provider}
                  title={PROVIDER_NAMES[provider]}
                  detail={PROVIDERS[provider].description}
                  leading={<IconTile icon={PROVIDERS[provider].icon} tone="neutral" />}
                  trailing={<Icon name="add-circle" size={24} color="accent" />}
                  onPress={() => navigation.navigate("ConnectCalendar", { provider })}
                />
              ))}
            </ListCard>
            <Text variant="caption" color="secondary">
              Wrenhouse checks for changes every 15 minutes. It never edits these calendars.
            </Text>
          </Section>
        </Pane>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

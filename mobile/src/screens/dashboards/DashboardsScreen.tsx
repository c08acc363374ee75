import { compareByCreation, dashboardCollection, formatElapsed, isRecentlySeen } from "@wrenhouse/domain";
import type { Dashboard } from "@wrenhouse/domain";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { useNow } from "../../hooks/useNow";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";

function describeLastSeen(dashboard: Dashboard, nowMs: number): string {
  if (dashboard.lastSeenAt === null) return "Waiting for the screen to connect";
  if (isRecentlySeen(dashboard, nowMs)) return "Seen in the last few minutes";
  return `Last seen ${formatElapsed(dashboard.lastSeenAt, nowMs)}`;
}

function DashboardList({ onOpen }: { onOpen: (dashboardId: string) => void }) {
  const dashboards = [...useRecords(dashboardCollection)].sort(compareByCreation);
  const isLoaded = useIsLoaded(dashboardCollection);
  const nowMs = useNow();

  if (!isLoaded) return <LoadingView />;
  if (dashboards.length === 0) {
    return (
      <EmptyView
        icon="tv"
        title="No wall screens yet"
        message="Turn a tablet or a TV into a live view of your family's events, tasks, reminders and dinner."
      />
    );
  }
  return (
    <ListCard>
      {dashboards.map((dashboard) => (
        <ListRow
          key={dashboard.id}
          title={dashboard.name}
          detail={describeLastSeen(dashboard, nowMs)}
          leading={<IconTile icon="tv" tone={isRecentlySeen(dashboard, nowMs) ? "success" : "neutral"} />}
          onPress={() => onOpen(dashboard.id)}
        />
      ))}
    </ListCard>
  );
}

export function DashboardsScreen({ navigation }: ScreenProps<"Dashboards">) {
  return (
    <Screen
      title="Wall screens"
      footer={
        <OnlineButton
          label="Pair a screen"
          icon="add"
          onPress={() => navigation.navigate("DashboardPairing")}
        />
      }
    >
      <DashboardList onOpen={(dashboardId) => navigation.navigate("DashboardEditor", { dashboardId })} />
    </Screen>
  );
}

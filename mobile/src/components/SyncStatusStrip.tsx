import { useNavigation, useRoute } from "@react-navigation/native";
import { formatCount } from "@wrenhouse/domain";
import { SPACING } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useIsOnline, useSyncEngine } from "../hooks/useSyncEngine";
import { Column } from "./layout";
import { Notice } from "./Notice";

function describeOfflineState(waitingCount: number): string {
  if (waitingCount === 0) return "Offline. You can keep making changes.";
  return `Offline. ${formatCount(waitingCount, "change")} will sync when you're back.`;
}

export function SyncStatusStrip() {
  const navigation = useNavigation();
  const route = useRoute();
  const { outbox, sender } = useSyncEngine();
  const isOnline = useIsOnline();
  const waitingCount = useStore(outbox.store, () => outbox.countWaiting());
  const refusedCount = useStore(
    outbox.store,
    ({ entries }) => entries.filter((entry) => entry.status === "refused").length,
  );
  const isStalled = useStore(sender.store, (state) => state.isStalled);
  const showsBacklog = isOnline && isStalled && waitingCount > 0;
  const showsRefusals = refusedCount > 0 && route.name !== "RefusedChanges";

  if (isOnline && !showsBacklog && !showsRefusals) return null;
  return (
    <Column gap="sm" style={styles.strip}>
      {!isOnline && <Notice icon="cloud-offline-outline" message={describeOfflineState(waitingCount)} />}
      {showsBacklog && (
        <Notice
          tone="neutral"
          icon="sync"
          message={`${formatCount(waitingCount, "change")} waiting to sync.`}
        />
      )}
      {showsRefusals && (
        <Notice
          tone="danger"
          message={`${formatCount(refusedCount, "change")} couldn't be saved.`}
          onPress={() => navigation.navigate("RefusedChanges")}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });

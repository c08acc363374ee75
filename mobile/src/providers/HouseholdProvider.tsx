import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { compareByCreation, familyCollection, memberCollection } from "@wrenhouse/domain";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { SplashView } from "../components/SplashView";
import { useDevice } from "../hooks/useDevice";
import { HouseholdContext } from "../hooks/useHousehold";
import { useRecord, useRecords } from "../hooks/useRecords";
import { useSession } from "../hooks/useSession";
import { SyncEngineContext, useIsOnline, useSyncEngine } from "../hooks/useSyncEngine";
import { SyncEngine, type SyncIdentity } from "../offline/syncEngine";

function LoadedHousehold({ children }: { children: ReactNode }) {
  const { identity, synchronize } = useSyncEngine();
  const isOnline = useIsOnline();
  const family = useRecord(familyCollection, identity.familyId);
  const currentMember = useRecord(memberCollection, identity.memberId);
  const members = useRecords(memberCollection);
  const household = useMemo(
    () => family && currentMember && { family, currentMember, members: [...members].sort(compareByCreation) },
    [family, currentMember, members],
  );

  if (household) return <HouseholdContext value={household}>{children}</HouseholdContext>;
  if (isOnline) return <SplashView />;
  return (
    <SplashView
      message="Wrenhouse needs a connection once, to load your family."
      action={{ label: "Try again", onPress: synchronize }}
    />
  );
}

/** Runs the sync engine for one member. Give it a `key` that changes with `identity`. */
export function HouseholdProvider({ identity, children }: { identity: SyncIdentity; children: ReactNode }) {
  const device = useDevice();
  const { clearSession } = useSession();
  const [engine] = useState(() => new SyncEngine(device, identity, () => void clearSession()));
  // For requests outside the record cache. Their own failures decide whether the device is offline.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: "always", retry: false },
          mutations: { networkMode: "always", gcTime: 0 },
        },
      }),
  );
  const [restoreStatus, setRestoreStatus] = useState<"pending" | "restored" | "failed">("pending");

  useEffect(() => {
    if (restoreStatus !== "pending") return;
    engine.restore().then(
      () => setRestoreStatus("restored"),
      () => setRestoreStatus("failed"),
    );
  }, [engine, restoreStatus]);

  useEffect(() => {
    if (restoreStatus !== "restored") return;
    engine.start();
    const unsubscribe = device.lifecycle.onResume(() => void engine.synchronize());
    return () => {
      unsubscribe();
      engine.stop();
      queryClient.clear();
    };
  }, [engine, device, queryClient, restoreStatus]);

  if (restoreStatus === "pending") return <SplashView />;
  if (restoreStatus === "failed") {
    return (
      <SplashView
        message="Wrenhouse couldn't read what is saved on this device."
        action={{ label: "Try again", onPress: () => setRestoreStatus("pending") }}
      />
    );
  }
  return (
    <SyncEngineContext value={engine}>
      <QueryClientProvider client={queryClient}>
        <LoadedHousehold>{children}</LoadedHousehold>
      </QueryClientProvider>
    </SyncEngineContext>
  );
}

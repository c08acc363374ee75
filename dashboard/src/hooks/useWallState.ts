import { useQuery } from "@tanstack/react-query";
import { throttleRuns } from "@wrenhouse/client";
import { DASHBOARD_VIEW_HINTS } from "@wrenhouse/domain";
import { useEffect, useState } from "react";
import type { Device } from "../device";
import { WallLoader } from "../state/wallLoader";

const PAIRING_POLL_INTERVAL_MS = 2000;
/** Polling goes on while the socket is connected, because a dead link can look connected for 45 seconds. */
const VIEW_POLL_INTERVAL_MS = 10_000;

export function useWallState(device: Device) {
  const [loader] = useState(() => new WallLoader(device));
  const storedQuery = useQuery({
    queryKey: ["stored state"],
    queryFn: () => loader.readStoredState(),
    staleTime: Infinity,
  });
  const { data, isSuccess, isError, refetch } = useQuery({
    queryKey: ["server state"],
    queryFn: () => loader.fetchState(),
    refetchInterval: (query) =>
      query.state.data?.status === "unpaired" ? PAIRING_POLL_INTERVAL_MS : VIEW_POLL_INTERVAL_MS,
  });
  const state = data ?? storedQuery.data;
  const token = state?.status === "paired" ? state.token : undefined;

  useEffect(() => {
    if (token === undefined) return;
    const refreshState = throttleRuns(refetch);
    return device.connectSocket(token, {
      onConnect: refreshState,
      // A request tells a lost network from a removed screen.
      onDisconnect: refreshState,
      onHint(hintName) {
        if (DASHBOARD_VIEW_HINTS.includes(hintName)) refreshState();
      },
    });
  }, [device, token, refetch]);

  return { state, isCurrent: isSuccess, hasFailed: isError };
}

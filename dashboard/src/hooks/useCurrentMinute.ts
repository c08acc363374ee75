import type { Clock } from "@wrenhouse/domain";
import { floorToMinute } from "@wrenhouse/domain";
import { useSyncExternalStore } from "react";

const CLOCK_POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the start of the current minute by the server's clock, in epoch milliseconds. */
export function useCurrentMinute(clock: Clock, clockOffsetMs: number): number {
  return useSyncExternalStore(subscribeToClock, () => floorToMinute(clock.now() + clockOffsetMs));
}

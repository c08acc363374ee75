import { floorToMinute, getDayAt, type Day } from "@wrenhouse/domain";
import { useCallback, useSyncExternalStore } from "react";
import { useDevice } from "./useDevice";
import { useHousehold } from "./useHousehold";

const CLOCK_POLL_INTERVAL_MS = 5000;

/** Re-renders only when the value that `select` derives from the time changes. */
function useClockValue<T extends string | number>(select: (nowMs: number) => T): T {
  const { clock, lifecycle } = useDevice();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.onResume(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** Returns the start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useClockValue(floorToMinute);
}

/** Returns the current day in the family's zone. */
export function useToday(): Day {
  const { timeZone } = useHousehold().family;
  return useClockValue((nowMs) => getDayAt(nowMs, timeZone));
}

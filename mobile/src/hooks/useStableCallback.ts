import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns an event handler that keeps its identity and calls the latest `callback`, for a memoized child. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
): (...values: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}

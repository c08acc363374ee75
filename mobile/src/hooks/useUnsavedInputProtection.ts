import { useEffect } from "react";
import { useDevice } from "./useDevice";

/** While `hasUnsavedInput`, a browser asks before this tab is closed, reloaded or replaced by another tab. */
export function useUnsavedInputProtection(hasUnsavedInput: boolean): void {
  const { instanceLock } = useDevice();
  useEffect(() => {
    if (hasUnsavedInput) return instanceLock.protectUnsavedInput();
  }, [instanceLock, hasUnsavedInput]);
}

import { useCallback, useEffect, useState, type ReactNode } from "react";
import { SplashView } from "../../components/SplashView";
import { useDevice } from "../../hooks/useDevice";

/** Runs the app only while this instance owns the device's outbox. The most recently opened browser tab owns it. */
export function InstanceGate({ children }: { children: ReactNode }) {
  const { instanceLock } = useDevice();
  const [lockStatus, setLockStatus] = useState<"pending" | "held" | "lost">("pending");
  const acquireLock = useCallback(
    () => instanceLock.acquire(() => setLockStatus("lost")).then(() => setLockStatus("held")),
    [instanceLock],
  );
  useEffect(() => void acquireLock(), [acquireLock]);

  if (lockStatus === "held") return children;
  if (lockStatus === "pending") return <SplashView />;
  return (
    <SplashView
      message="Wrenhouse is open in another tab."
      action={{ label: "Use it here", onPress: acquireLock }}
    />
  );
}

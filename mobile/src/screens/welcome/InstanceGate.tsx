import { useCallback, useEffect, useState, type ReactNode } from "react";
import { SplashView } from "../../components/SplashView";
import { useDevice } from "../../hooks/useDevice";

const OTHER_TAB_MESSAGES = {
  lost: "Wrenhouse is open in another tab.",
  protected: "Wrenhouse is open in another tab, with unsaved changes. Using it here discards them.",
};

type LockStatus = "pending" | "held" | "unavailable" | keyof typeof OTHER_TAB_MESSAGES;

/**
 * Runs the app only while this instance owns the device's outbox. A new browser tab takes it over, and asks first if
 * the owner has unsaved input.
 */
export function InstanceGate({ children }: { children: ReactNode }) {
  const { instanceLock } = useDevice();
  const [lockStatus, setLockStatus] = useState<LockStatus>("pending");
  const acquireLock = useCallback(
    () => instanceLock.acquire(() => setLockStatus("lost")).then(() => setLockStatus("held")),
    [instanceLock],
  );
  useEffect(() => {
    instanceLock
      .hasUnsavedInput()
      .then((isProtected) => (isProtected ? setLockStatus("protected") : acquireLock()))
      .catch(() => setLockStatus("unavailable"));
  }, [instanceLock, acquireLock]);

  if (lockStatus === "held") return children;
  if (lockStatus === "pending") return <SplashView />;
  if (lockStatus === "unavailable")
    return (
      <SplashView message="Wrenhouse needs an https:// address, and a browser that lets it store data." />
    );
  return (
    <SplashView
      message={OTHER_TAB_MESSAGES[lockStatus]}
      action={{ label: "Use it here", onPress: acquireLock }}
    />
  );
}

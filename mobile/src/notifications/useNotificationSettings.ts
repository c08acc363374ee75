import { useQuery } from "@tanstack/react-query";
import type { NotificationKind } from "@wrenhouse/domain";
import { useEffect } from "react";
import { useDevice } from "../hooks/useDevice";
import { useSyncEngine } from "../hooks/useSyncEngine";
import { mountedApp } from "./mountedApp";
import { readNotificationSetting, writeNotificationSetting } from "./notificationSettings";

export function useNotificationSettings() {
  const { notifications, lifecycle } = useDevice();
  const { storage } = useSyncEngine();
  const { data: settings, refetch } = useQuery({
    queryKey: ["notification settings"],
    queryFn: async () => ({
      ...(await notifications.getPermission()),
      disabledKinds: await readNotificationSetting(storage, "disabledKinds"),
    }),
  });
  // The user may come back from changing the permission in the system's settings.
  useEffect(() => lifecycle.onResume(() => void refetch()), [lifecycle, refetch]);

  const applyChange = () => Promise.all([refetch(), mountedApp.getState().scheduler?.refresh()]);

  return {
    settings,
    setKindEnabled: async (kind: NotificationKind, isEnabled: boolean) => {
      const otherKinds = (await readNotificationSetting(storage, "disabledKinds")).filter(
        (other) => other !== kind,
      );
      await writeNotificationSetting(
        storage,
        "disabledKinds",
        isEnabled ? otherKinds : [...otherKinds, kind],
      );
      await applyChange();
    },
    enableNotifications: async () => {
      await notifications.requestPermission();
      // The system does not ask again after a refusal.
      if (!(await notifications.getPermission()).isGranted)
        await notifications.openSystemSettings?.("notifications");
      await applyChange();
    },
  };
}

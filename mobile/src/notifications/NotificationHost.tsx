import { HOUR_MS } from "@wrenhouse/domain";
import { useEffect, useEffectEvent } from "react";
import { readStoredSession } from "../auth/storedSession";
import { showBanner } from "../components/Banner";
import { dismissAllToasts, showErrorToast } from "../components/toasts";
import { createTimerChannel } from "../device/notifications/timerChannel";
import { useDevice } from "../hooks/useDevice";
import { useOpenRecord } from "../hooks/useOpenRecord";
import { useSyncEngine } from "../hooks/useSyncEngine";
import { activeScheduler } from "./backgroundSync";
import { NotificationScheduler } from "./notificationScheduler";

/** Gathers a burst of changes into one refresh, and keeps planning out of the frame that paints a tap. */
const REFRESH_DELAY_MS = 500;

/** Refreshes notifications while a member is signed in, and opens the record of one that is tapped. */
export function NotificationHost() {
  const device = useDevice();
  const engine = useSyncEngine();
  const openRecord = useEffectEvent(useOpenRecord());

  useEffect(() => {
    const bannerChannel = createTimerChannel(device.clock, ({ title, body, link }) =>
      showBanner(title, body, () => openRecord(link)),
    );
    const scheduler = new NotificationScheduler(device, engine, bannerChannel);
    activeScheduler.current = scheduler;

    let refreshTimer: ReturnType<typeof setTimeout> | undefined;
    function requestRefresh() {
      clearTimeout(refreshTimer);
      refreshTimer = setTimeout(() => void scheduler.refresh().catch(showErrorToast), REFRESH_DELAY_MS);
    }
    requestRefresh();
    const refillTimer = setInterval(requestRefresh, HOUR_MS);
    const unsubscribeFunctions = [
      engine.views.subscribe(requestRefresh),
      device.lifecycle.onResume(requestRefresh),
      device.notifications.onOpen((link) => openRecord(link)),
    ];

    return () => {
      clearTimeout(refreshTimer);
      clearInterval(refillTimer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      activeScheduler.current = undefined;
      void bannerChannel.replaceSchedule([]);
      dismissAllToasts();
      // Android also unmounts the app when its activity closes, and then the schedule must stay.
      void readStoredSession(device.secretStorage).then((session) =>
        session?.membership?.memberId === engine.identity.memberId ? undefined : scheduler.cancel(),
      );
    };
  }, [device, engine]);

  return null;
}

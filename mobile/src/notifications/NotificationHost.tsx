import { HOUR_MS } from "@wrenhouse/domain";
import { useEffect, useEffectEvent } from "react";
import { hasSessionEnded } from "../auth/storedSession";
import { dismissBanner, showBanner } from "../components/Banner";
import { dismissAllToasts, showErrorToast } from "../toasts";
import { createTimerChannel } from "../device/notifications/timerChannel";
import { useDevice } from "../hooks/useDevice";
import { useOpenRecord } from "../hooks/useOpenRecord";
import { useSyncEngine } from "../hooks/useSyncEngine";
import { mountedApp } from "./mountedApp";
import { NotificationScheduler } from "./notificationScheduler";

/** Keeps planning out of start-up. A phone still holds the previous schedule meanwhile. */
const FIRST_REFRESH_DELAY_MS = 2000;
/** Gathers a burst of changes into one refresh, and keeps planning out of the frame that paints a tap. */
const REFRESH_DELAY_MS = 500;

/** Refreshes notifications while a member is signed in, and opens the record of one that is tapped. */
export function NotificationHost() {
  const device = useDevice();
  const engine = useSyncEngine();
  const openRecord = useEffectEvent(useOpenRecord());

  useEffect(() => {
    const bannerChannel = createTimerChannel(
      device.clock,
      (notification) => showBanner(notification, () => openRecord(notification.link)),
      dismissBanner,
    );
    const scheduler = new NotificationScheduler(device, engine, bannerChannel);
    mountedApp.setState({ scheduler });

    let refreshTimer: ReturnType<typeof setTimeout> | undefined = setTimeout(
      refreshNow,
      FIRST_REFRESH_DELAY_MS,
    );
    function refreshNow() {
      clearTimeout(refreshTimer);
      refreshTimer = undefined;
      if (scheduler.isStale()) scheduler.refresh().catch(showErrorToast);
    }
    function requestRefresh() {
      refreshTimer ??= setTimeout(refreshNow, REFRESH_DELAY_MS);
    }
    function invalidateSchedule() {
      scheduler.markStale();
      requestRefresh();
    }

    const refillTimer = setInterval(invalidateSchedule, HOUR_MS);
    const unsubscribeFunctions = [
      engine.views.subscribe(requestRefresh),
      device.lifecycle.onResume(invalidateSchedule),
      device.lifecycle.onSuspend(refreshNow),
      device.notifications.onOpen((link) => openRecord(link)),
    ];

    return () => {
      clearTimeout(refreshTimer);
      clearInterval(refillTimer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      mountedApp.setState({ scheduler: undefined });
      void bannerChannel.replaceSchedule([]);
      dismissAllToasts();
      void hasSessionEnded(device.secretStorage, engine.identity.memberId).then(async (hasEnded) => {
        if (hasEnded) await scheduler.cancel();
      });
    };
  }, [device, engine]);

  return null;
}

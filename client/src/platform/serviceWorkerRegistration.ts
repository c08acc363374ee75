import { HOUR_MS } from "@wrenhouse/domain";
import { Platform } from "react-native";

/**
 * Lets a browser build load with no network. A new release is stored in the background and runs from the next page
 * load; `onNewRelease` is called once it is ready.
 */
export function registerServiceWorker(onNewRelease?: () => void): void {
  // Browsers offer service workers only on HTTPS and on loopback.
  if (Platform.OS !== "web" || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;

  let controllerUrl = serviceWorker.controller?.scriptURL;
  serviceWorker.addEventListener("controllerchange", () => {
    // Otherwise this is the first installation, and the page already runs its release.
    if (serviceWorker.controller?.scriptURL === controllerUrl) onNewRelease?.();
    controllerUrl = serviceWorker.controller?.scriptURL;
  });

  function checkForRelease(): void {
    serviceWorker
      .register("serviceWorker.js")
      .then((registration) => registration.update())
      // Offline the check fails, and the next one repeats it.
      .catch(() => undefined);
  }
  checkForRelease();
  setInterval(checkForRelease, HOUR_MS);
}

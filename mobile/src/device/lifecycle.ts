import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

type Subscribe = (listener: () => void) => () => void;

export interface Lifecycle {
  /** Fires when the app comes to the foreground or the network changes: the moments to try the server again. */
  onResume: Subscribe;
  onEscapeKey: Subscribe;
}

const subscribeToEscapeKey: Subscribe = (listener) => {
  const handleKey = (event: KeyboardEvent) => {
    if (event.key === "Escape") listener();
  };
  document.addEventListener("keyup", handleKey);
  return () => document.removeEventListener("keyup", handleKey);
};

export function createLifecycle(serverUrl: string, isBrowser: boolean): Lifecycle {
  // By default netinfo polls a third party's host on iOS. Real requests decide whether the server is reachable.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  return {
    onResume(listener) {
      const unsubscribeFromNetwork = NetInfo.addEventListener(listener);
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    },
    onEscapeKey: isBrowser ? subscribeToEscapeKey : () => () => {},
  };
}

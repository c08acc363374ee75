import NetInfo from "@react-native-community/netinfo";
import { AppState, BackHandler, type AppStateStatus } from "react-native";

type Subscribe = (listener: () => void) => () => void;

interface Lifecycle {
  /** Fires when the app comes to the foreground or the network changes: the moments to try the server again. */
  onResume: Subscribe;
  /** Fires when the app goes to the background, where a phone pauses its timers. */
  onSuspend: Subscribe;
  onEscapeKey: Subscribe;
  /** Takes over Android's Back, for a screen outside the navigator. */
  onBackButton: Subscribe;
}

const subscribeToNothing: Subscribe = () => () => {};

const subscribeToEscapeKey: Subscribe = (listener) => {
  const handleKey = (event: KeyboardEvent) => {
    if (event.key === "Escape") listener();
  };
  document.addEventListener("keyup", handleKey);
  return () => document.removeEventListener("keyup", handleKey);
};

const subscribeToBackButton: Subscribe = (listener) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};

/** netinfo also calls a new listener with the current state, and on Android reports each change of signal strength. */
const subscribeToNetworkChange: Subscribe = (listener) => {
  let previousNetwork: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    const network = [type, isConnected, isInternetReachable].join();
    const hasChanged = previousNetwork !== undefined && previousNetwork !== network;
    previousNetwork = network;
    if (hasChanged) listener();
  });
};

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export function createLifecycle(serverUrl: string, isBrowser: boolean): Lifecycle {
  // By default netinfo polls a third party's host on iOS. Real requests decide whether the server is reachable.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  return {
    onResume(listener) {
      const unsubscribeFromNetwork = subscribeToNetworkChange(listener);
      const unsubscribeFromAppState = subscribeToAppState("active", listener);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
      };
    },
    onSuspend: (listener) => subscribeToAppState("background", listener),
    onEscapeKey: isBrowser ? subscribeToEscapeKey : subscribeToNothing,
    onBackButton: isBrowser ? subscribeToNothing : subscribeToBackButton,
  };
}

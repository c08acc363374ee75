import { getServerUrl, registerServiceWorker } from "@wrenhouse/client/src/platform";
import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { createDevice } from "./src/device";

const device = createDevice(getServerUrl());

// Nobody reloads a wall screen by hand, and a reload loses nothing on it.
registerServiceWorker(() => window.location.reload());
registerRootComponent(() => <App device={device} />);

import { getServerUrl, registerServiceWorker } from "@wrenhouse/client/src/platform";
import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { createDevice } from "./src/device";
import { registerBackgroundSync } from "./src/notifications/backgroundSync";

const device = createDevice(getServerUrl());

// A new release waits for the next start, because a reload could discard a half-typed form.
registerServiceWorker();
registerBackgroundSync(device);
registerRootComponent(() => <App device={device} />);

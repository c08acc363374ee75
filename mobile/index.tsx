import { getServerUrl, registerServiceWorker } from "@wrenhouse/client/src/platform";
import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { createDevice } from "./src/device";

const device = createDevice(getServerUrl());

// A new release waits for the next start, because a reload could discard a half-typed form.
registerServiceWorker();
registerRootComponent(() => <App device={device} />);

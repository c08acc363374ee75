import { App } from "@wrenhouse/dashboard/src/App";
import { createDevice } from "@wrenhouse/dashboard/src/device";
import { registerRootComponent } from "expo";
import { getDevUrl } from "../phone/devHost";
import { DEV_PORTS } from "../ports";

const device = createDevice(getDevUrl(DEV_PORTS.server));

registerRootComponent(() => <App device={device} />);

import { App } from "@wrenhouse/dashboard/src/App";
import { createDevice } from "@wrenhouse/dashboard/src/device";
import { registerRootComponent } from "expo";
import { getDevUrl } from "../phone/devHost";
import { DEV_PORTS } from "../ports";
import { addDemoPairing } from "./demoPairing";

const realDevice = createDevice(getDevUrl(DEV_PORTS.server));
const device = { ...realDevice, transport: addDemoPairing(realDevice.transport, getDevUrl(DEV_PORTS.tools)) };

registerRootComponent(() => <App device={device} />);

import { App } from "@wrenhouse/mobile/src/App";
import { createDevice, type Device } from "@wrenhouse/mobile/src/device";
import { registerRootComponent } from "expo";
import { DEV_PORTS } from "../ports";
import { getDevUrl } from "./devHost";
import { TestLoginButtons } from "./TestLoginButtons";

const device: Device = createDevice(getDevUrl(DEV_PORTS.server));

registerRootComponent(() => <App device={device} welcomeFooter={<TestLoginButtons />} />);

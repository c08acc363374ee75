import { App } from "@wrenhouse/mobile/src/App";
import { createDevice, type Device } from "@wrenhouse/mobile/src/device";
import { registerBackgroundSync } from "@wrenhouse/mobile/src/notifications/backgroundSync";
import { registerRootComponent } from "expo";
import { DEV_PORTS } from "../ports";
import { getDevUrl } from "./devHost";
import { createInMemoryBilling } from "./inMemoryBilling";
import { TestLoginButtons } from "./TestLoginButtons";

const realDevice = createDevice(getDevUrl(DEV_PORTS.server));
const device: Device = {
  ...realDevice,
  wallUrl: getDevUrl(DEV_PORTS.wall),
  billing: createInMemoryBilling(realDevice.createId),
};

registerBackgroundSync(device);
registerRootComponent(() => <App device={device} welcomeFooter={<TestLoginButtons />} />);

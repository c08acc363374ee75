import { DEV_PORTS } from "../../ports";
import type { StandIn } from "../standIn";
import { startProviderServer } from "./providerServer";

/** The port is fixed, because the demo family's stored feed address must still work after a restart. */
export async function startCalendarStandIn(): Promise<StandIn> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { settings, adapters } = await startProviderServer(Date.now(), timeZone, DEV_PORTS.calendars);
  return { settings, createAdapters: () => adapters };
}

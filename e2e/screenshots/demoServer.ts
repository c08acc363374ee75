import { createInboxOptions, waitForSettledInbox } from "../../backend/tests/inbox/support";
import {
  createTestClock,
  startTestServer,
  TEST_NOW,
  TEST_TIME_ZONE,
} from "../../backend/tests/support/testServer";
import { seedDemoFamilies } from "../../dev/demo";
import { startProviderServer } from "../../dev/standIns/calendars/providerServer";
import { LOOPBACK_SPF_RECORD } from "../../dev/standIns/inbox/dnsStandIn";
import { TEST_LOGINS } from "../../dev/testLogins";
import { WEB_ROOTS } from "../support/app";

/** Starts a test server that holds the demo families of `npm run dev`, with the calendar and inbox stand-ins. */
export async function startDemoServer({ settings = {}, startInstant = TEST_NOW }) {
  const providers = await startProviderServer(Date.parse(startInstant), TEST_TIME_ZONE);
  const inbox = await createInboxOptions({ "wrenhouse.test": LOOPBACK_SPF_RECORD });
  const server = await startTestServer({
    clock: createTestClock(startInstant, true),
    webRoots: WEB_ROOTS,
    settings: { ...providers.settings, ...inbox.settings, RATE_LIMIT_PER_MINUTE: "100000", ...settings },
    adapters: { ...providers.adapters, ...inbox.adapters },
  });
  await seedDemoFamilies(server.context, server.url, TEST_TIME_ZONE);
  const clients = Object.fromEntries(
    Object.entries(TEST_LOGINS).map(([name, { email }]) => [name, server.signIn(email)]),
  );
  await waitForSettledInbox(clients.dana);

  async function stop() {
    await server.stop();
    await providers.stop();
  }
  return { ...server, providers, clients, stop };
}

import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import {
  buildCalendar,
  connectCalendar,
  CONNECTION_TEST_SETTINGS,
  resyncCalendar,
} from "../connections/support";
import { setUpInstallation } from "./support";

const installation = setUpInstallation(CONNECTION_TEST_SETTINGS);
const { reconnectClient } = installation;

async function restartServer(changedSettings) {
  await installation.stopServer();
  await installation.startServer(changedSettings);
}

test("a calendar that a wrong APP_SECRET cut off syncs again with the right one", async () => {
  const feedServer = await startLoopbackServer((_request, response) => response.end(buildCalendar()));
  const parent = await installation.server.createFamily();
  const connection = await connectCalendar(parent, { provider: "ics_feed", url: feedServer.url });

  await restartServer({ APP_SECRET: "another secret that is long enough to be valid" });
  const { state: stateWithWrongSecret } = await resyncCalendar(reconnectClient(parent), connection);
  await restartServer();
  await installation.server.runJobs();
  const [{ state: stateWithRightSecret }] = await reconnectClient(parent).list("/connections");
  await feedServer.stop();

  expect([stateWithWrongSecret, stateWithRightSecret]).toEqual(["revoked", "active"]);
});

import { setTimeout as sleep } from "node:timers/promises";
import { setUpServer } from "../../../backend/tests/support/setUpServer";
import { TEST_NOW } from "../../../backend/tests/support/testServer";
import { startDevice } from "./support/testDevice";

/** The clocks of the server and the device run this many times faster than real time, to keep the test short. */
const TIME_SCALE = 10;
const ONE_WAY_LATENCY_MS = 1000;
const PARTNER_EDIT_INTERVAL_MS = 700;

const clock = { now: () => Date.parse(TEST_NOW) + Math.round(performance.now() * TIME_SCALE) };
const sleepScaled = (durationMs) => sleep(durationMs / TIME_SCALE);
const server = setUpServer({ clock });

async function sendWithLatency(_request, send) {
  await sleepScaled(ONE_WAY_LATENCY_MS);
  const response = await send();
  await sleepScaled(ONE_WAY_LATENCY_MS);
  return response;
}

test("ten quick edits at 2 s latency never flip back while a partner edits the same task", async () => {
  const parent = await server.createFamily();
  const partner = await server.joinFamily(parent, "adult", "Alex");
  const { id } = await parent.post("/tasks", { title: "Title 0" });
  const device = await startDevice(server, parent, { hasSocket: true });
  device.network = sendWithLatency;
  const shownPoints = [];
  device.engine.views.subscribe(() => shownPoints.push(device.listRecords()[0].points));

  for (let points = 1; points <= 10; points += 1) await device.editTask(id, { points });
  let partnerEditCount = 0;
  while (device.engine.outbox.entries.length > 0) {
    partnerEditCount += 1;
    await partner.patch(`/tasks/${id}`, { title: `Title ${partnerEditCount}` });
    await sleepScaled(PARTNER_EDIT_INTERVAL_MS);
  }
  await device.reconnect();

  expect(shownPoints).toEqual(shownPoints.toSorted((left, right) => left - right));
  expect(device.listRecords()).toMatchObject([{ title: `Title ${partnerEditCount}`, points: 10 }]);
});

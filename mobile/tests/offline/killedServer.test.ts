import { rmSync } from "node:fs";
import { loadSettings } from "../../../backend/src/config/settings";
import { seedHousehold } from "../../../bench/harness/seeding";
import { createDataDirectory, spawnServer } from "../../../bench/harness/serverProcess";
import { reservePort } from "../../../dev/reservePort";
import { RestClient } from "../../../dev/restClient";
import { listTitles, NETWORKS, startDevice } from "./support/testDevice";

const DEVICE_COUNT = 4;
const EDITS_PER_DEVICE = 25;
const ACKNOWLEDGEMENTS_BEFORE_KILL = 40;

let environment;
let serverProcess;
beforeEach(async () => {
  const port = await reservePort();
  environment = {
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DATA_DIR: createDataDirectory(),
    APP_SECRET: "x".repeat(32),
    // The test sends no mail.
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "hello@example.com",
    LOG_LEVEL: "error",
  };
});
afterEach(async () => {
  await serverProcess?.kill();
  rmSync(environment.DATA_DIR, { recursive: true });
});

async function startServerProcess() {
  const nodeArguments = ["--import", "tsx", require.resolve("../../../backend/src/main.ts")];
  serverProcess = await spawnServer(environment.PUBLIC_URL, nodeArguments, environment);
}

async function startDeviceWithWaitingEdits(parent, deviceIndex) {
  const device = await startDevice({ url: environment.PUBLIC_URL, clock: Date }, parent);
  device.network = NETWORKS.offline;
  for (let index = 0; index < EDITS_PER_DEVICE; index += 1)
    await device.addTask(`Task ${deviceIndex}.${index}`);
  return device;
}

test("a server killed during writes keeps every acknowledged one, and the rest land once", async () => {
  const { token, family, members } = seedHousehold(loadSettings(environment), { scale: 0 });
  const parent = Object.assign(new RestClient(environment.PUBLIC_URL, token), { family, member: members[0] });
  await startServerProcess();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, (_, index) => startDeviceWithWaitingEdits(parent, index)),
  );
  const allTitles = listTitles(devices.flatMap((device) => device.listRecords()));

  const acknowledgedTitles = [];
  async function sendUntilKilled(request, send) {
    const response = await send();
    if (request.method === "POST") acknowledgedTitles.push(response.body.title);
    if (acknowledgedTitles.length === ACKNOWLEDGEMENTS_BEFORE_KILL) await serverProcess.kill("SIGKILL");
    return response;
  }
  for (const device of devices) device.network = sendUntilKilled;
  await Promise.all(devices.map((device) => device.engine.synchronize()));
  for (const device of devices) device.network = NETWORKS.offline;

  await startServerProcess();
  expect(acknowledgedTitles.length).toBeLessThan(allTitles.length);
  expect(listTitles(await parent.list("/tasks"))).toEqual(expect.arrayContaining(acknowledgedTitles));
  for (const device of devices) await device.reconnect();
  expect(listTitles(await parent.list("/tasks"))).toEqual(allTitles);
});

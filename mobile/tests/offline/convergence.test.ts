// Three real engines against the real server, compared with a model in which the latest edit of each field wins.
import { HOUR_MS, taskCollection } from "@wrenhouse/domain";
import fc from "fast-check";
import { setUpServer } from "../../../backend/tests/support/setUpServer";
import { buildDeleteEffect } from "../../src/offline/outboxEntry";
import { NETWORKS, startDevice, stopDevices } from "./support/testDevice";

const CLOCK_SKEWS_MS = [0, 3 * HOUR_MS, -26 * HOUR_MS];
const STEP_INTERVAL_MS = 1000;
const server = setUpServer();

function combineNetworks(readNetwork, writeNetwork) {
  return (request, send) => NETWORKS[request.method === "GET" ? readNetwork : writeNetwork](request, send);
}

function pickVisibleTask({ device, model, step }) {
  const visibleIds = device.listRecords().map((task) => task.id);
  const candidateIds = [...model.tasks.keys()].filter((id) => visibleIds.includes(id));
  return candidateIds[step.targetIndex % candidateIds.length];
}

const ACTIONS = {
  async create({ device, model, stepIndex }) {
    const { id, title, points } = await device.addTask(`Created at step ${stepIndex}`);
    model.tasks.set(id, { id, title, points });
  },
  async edit(context) {
    const { device, model, step, stepIndex } = context;
    const id = pickVisibleTask(context);
    if (!id) return;
    const changes = step.field === "title" ? { title: `Edited at step ${stepIndex}` } : { points: stepIndex };
    await device.editTask(id, changes);
    Object.assign(model.tasks.get(id), changes);
  },
  async delete(context) {
    const id = pickVisibleTask(context);
    if (!id) return;
    const effects = [buildDeleteEffect(taskCollection, id)];
    await context.device.engine.writer.enqueueCommand({
      method: "DELETE",
      path: `/tasks/${id}`,
      label: "Delete",
      effects,
    });
    context.model.deletedIds.add(id);
  },
  switchNetwork: ({ device, step }) =>
    void (device.network = combineNetworks(step.readNetwork, step.writeNetwork)),
  restart: ({ device }) => device.restart(),
  send: ({ device }) => Promise.allSettled([device.engine.sender.sendEntries()]),
  pull: ({ device }) => device.engine.pull([taskCollection]),
  synchronize: ({ device }) => device.engine.synchronize(),
};

const networkName = fc.constantFrom("healthy", ...Object.keys(NETWORKS));
const scenario = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), "edit", "edit", "edit", "pull"),
    deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
    targetIndex: fc.nat(5),
    field: fc.constantFrom("title", "points"),
    readNetwork: networkName,
    writeNetwork: networkName,
  }),
  { minLength: 30, maxLength: 60 },
);

async function runScenario(steps) {
  const parent = await server.createFamily();
  const clients = [parent, parent, await server.joinFamily(parent, "adult", "Alex")];
  const model = { tasks: new Map(), deletedIds: new Set() };
  for (const title of ["A", "B", "C", "D", "E"]) {
    const { id, points } = await parent.post("/tasks", { title });
    model.tasks.set(id, { id, title, points });
  }
  const devices = await Promise.all(
    clients.map((client, index) => startDevice(server, client, { clockSkewMs: CLOCK_SKEWS_MS[index] })),
  );

  for (const [stepIndex, step] of steps.entries()) {
    server.clock.advance(STEP_INTERVAL_MS);
    await ACTIONS[step.action]({ device: devices[step.deviceIndex], model, step, stepIndex });
  }
  for (const device of devices) {
    device.network = NETWORKS.healthy;
    await device.engine.sender.sendEntries();
  }
  for (const device of devices) await device.engine.synchronize();
  return {
    parent,
    devices,
    expectedTasks: [...model.tasks.values()].filter(({ id }) => !model.deletedIds.has(id)),
  };
}

const indexById = (tasks) =>
  Object.fromEntries(tasks.map(({ id, title, points }) => [id, { title, points }]));

test("devices with skewed clocks, lost messages and restarts converge on the last write of each field", async () => {
  const convergence = fc.asyncProperty(scenario, async (steps) => {
    const { parent, devices, expectedTasks } = await runScenario(steps);
    expect(indexById(await parent.list("/tasks"))).toEqual(indexById(expectedTasks));
    for (const device of devices) {
      await device.restart();
      expect(indexById(device.listRecords())).toEqual(indexById(expectedTasks));
      expect(device.engine.outbox.countWaiting()).toBe(0);
    }
  });
  // Shrinking runs against the real server, and would outlast the test's timeout.
  await fc.assert(convergence.afterEach(stopDevices), { seed: 20270310, numRuns: 15, endOnFailure: true });
});

import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { createAxiosTransport, createSocketConnector } from "@wrenhouse/client";
import { taskCollection } from "@wrenhouse/domain";
import { createMemoryStorage } from "../../../../dev/memoryStorage";
import { SyncEngine } from "../../../src/offline/syncEngine";

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 50_000;

/** A network is a function of the request and of `send`, which delivers it to the real server. */
export const NETWORKS = {
  healthy: (_request, send) => send(),
  offline: () => Promise.reject(new Error("The request was lost")),
  losingReplies: (_request, send) => send().then(() => Promise.reject(new Error("The reply was lost"))),
};

const runningDevices = new Set();
export function stopDevices() {
  for (const device of runningDevices) device.engine.stop();
  runningDevices.clear();
}
afterEach(stopDevices);

/** The real sync engine, transport and socket, on memory storage and a replaceable network. */
class TestDevice {
  network = NETWORKS.healthy;
  storage = createMemoryStorage();
  isSignedOut = false;

  constructor(server, { clockSkewMs = 0, hasSocket = false }) {
    const transport = createAxiosTransport(server.url);
    this.clockSkewMs = clockSkewMs;
    this.adapters = {
      clock: { now: () => server.clock.now() + this.clockSkewMs },
      createId: randomUUID,
      transport: (request) => this.network(request, () => transport(request)),
      connectSocket: hasSocket ? createSocketConnector(server.url) : () => () => {},
    };
  }

  /** Replaces the engine. The old one keeps a detached copy of the storage, as if its process had been killed. */
  async signIn(client) {
    this.engine?.stop();
    this.client = client;
    this.storage = createMemoryStorage(new Map(this.storage.values));
    const identity = { token: client.token, memberId: client.member.id, familyId: client.family.id };
    this.engine = new SyncEngine(
      { ...this.adapters, storage: this.storage },
      identity,
      () => (this.isSignedOut = true),
    );
    await this.engine.restore();
  }

  restart() {
    return this.signIn(this.client);
  }

  /** Restores the network, and resolves once the outbox has been sent and its results pulled. */
  async reconnect() {
    this.network = NETWORKS.healthy;
    await this.engine.synchronize();
    await this.engine.synchronize();
  }

  addTask(title, fields = {}) {
    return this.engine.writer.createRecord(taskCollection, { title, ...fields });
  }

  editTask(id, changes) {
    return this.engine.writer.editRecord(taskCollection, id, changes);
  }

  listRecords(collection = taskCollection) {
    return this.engine.views.getView(collection).records;
  }

  listRefusals() {
    return this.engine.outbox.entries.filter((entry) => entry.status === "refused");
  }

  dumpStorage() {
    return [...this.storage.values.values()].join("\n");
  }
}

/** Returns a device that is signed in as `client` and up to date. Options: `clockSkewMs`, `hasSocket`. */
export async function startDevice(server, client, options = {}) {
  const device = new TestDevice(server, options);
  await device.signIn(client);
  runningDevices.add(device);
  device.engine.start();
  await device.engine.synchronize();
  return device;
}

/** Returns an offline device that has opened `storedValues`, an object of storage keys and values, as `client`. */
export async function restoreDevice(server, client, storedValues) {
  const device = new TestDevice(server, {});
  device.network = NETWORKS.offline;
  device.storage = createMemoryStorage(new Map(Object.entries(storedValues)));
  await device.signIn(client);
  runningDevices.add(device);
  return device;
}

export function listTitles(records) {
  return records.map((record) => record.title).sort();
}

export async function waitUntil(condition) {
  for (let waitedMs = 0; !(await condition()); waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs > WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting for ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

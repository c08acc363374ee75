import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { captureCollection, SERVER_TIME_HEADER } from "@wrenhouse/domain";
import { startTestServer } from "../../../backend/tests/support/testServer";
import { drawPage } from "../../../dev/pageImages";
import { SyncEngine } from "../../src/offline/syncEngine";
import { UploadQueue } from "../../src/uploads/uploadQueue";

const REQUEST = {
  path: "/ai/photo",
  fields: { intent: "memory" },
  collectionNames: [captureCollection.name],
};

let server;
let pickedFiles;
let parent;
let device;
beforeAll(async () => {
  server = await startTestServer();
  pickedFiles = {
    "photo.jpg": await drawPage([{ text: "Bike lock 2580", y: 300 }]),
    "notes.txt": "not a picture",
  };
});
beforeEach(async () => {
  parent = await server.createFamily();
  device = { values: new Map(), files: new Map(), network: "online", services: [] };
});
afterEach(() => Promise.all(device.services.map((service) => service.stop())));
afterAll(() => server.stop());

async function sendRequest({ method, path, body, headers, signal }) {
  if (device.network === "hangs") {
    device.onHangingRequest(signal);
    await once(signal, "abort");
    throw new Error("The request was aborted");
  }
  if (device.network === "offline") throw new Error("The network is down");
  const response = await server.anonymous.send(method, path, body, headers);
  if (device.network === "losesResponses") throw new Error("The response was lost");
  return { ...response, serverTimeMs: Number(response.headers.get(SERVER_TIME_HEADER)) };
}

/** Starts a queue on what `device` has stored, as opening the app does. */
async function startQueue() {
  const { values, files } = device;
  const storage = {
    listKeys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key)),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  const uploadFiles = {
    saveFile: async (id, uri) => files.set(id, pickedFiles[uri]),
    listIds: async () => [...files.keys()],
    getUri: async (id) => id,
    getFormPart: async (id) => new Blob([files.get(id)]),
    deleteFile: async (id) => files.delete(id),
  };
  const identity = { token: parent.token, memberId: parent.member.id, familyId: parent.family.id };
  const engine = new SyncEngine(
    { clock: server.clock, createId: randomUUID, storage, transport: sendRequest },
    identity,
  );
  const queue = new UploadQueue(engine, uploadFiles, randomUUID);
  device.services.push(engine, queue);
  await queue.start();
  return { engine, queue };
}

/** Resolves to the queue's uploads once none is being sent. */
function waitUntilIdle({ store }) {
  return new Promise((resolve) => {
    const resolveIfIdle = ({ uploads }) =>
      uploads.every(({ progress }) => progress === null) && resolve(uploads);
    store.subscribe(resolveIfIdle);
    resolveIfIdle(store.getState());
  });
}

async function attemptUpload(network, uri = "photo.jpg") {
  device.network = network;
  const { engine, queue } = await startQueue();
  await queue.enqueueUpload(REQUEST, uri);
  const uploads = await waitUntilIdle(queue);
  device.network = "online";
  return { engine, queue, uploads };
}

test("an upload leaves the device once its record is in the cache", async () => {
  const { engine, queue, uploads } = await attemptUpload("online");
  expect(uploads).toEqual([]);
  expect(engine.views.getView(captureCollection).records).toHaveLength(1);
  await queue.stop();
  expect(device.files.size).toBe(0);
});

test("a photo queued offline is sent after a restart", async () => {
  await (await attemptUpload("offline")).queue.stop();
  await waitUntilIdle((await startQueue()).queue);
  expect(await parent.list("/captures")).toHaveLength(1);
});

test("a retry after a lost response makes no copy", async () => {
  const { engine, queue } = await attemptUpload("losesResponses");
  await engine.connection.get("/health");
  expect(await waitUntilIdle(queue)).toEqual([]);
  expect(await parent.list("/drafts")).toHaveLength(1);
});

test("a refused upload stays with its reason, and does not block the next", async () => {
  const { queue } = await attemptUpload("online", "notes.txt");
  await queue.enqueueUpload(REQUEST, "photo.jpg");
  expect(await waitUntilIdle(queue)).toMatchObject([
    { failureMessage: expect.stringContaining("isn't a JPEG") },
  ]);
});

test("discarding an upload aborts its request", async () => {
  device.network = "hangs";
  const signalPromise = new Promise((resolve) => (device.onHangingRequest = resolve));
  const { queue } = await startQueue();
  const id = await queue.enqueueUpload(REQUEST, "photo.jpg");
  const signal = await signalPromise;
  await queue.removeUpload(id);
  expect(signal.aborted).toBe(true);
});

test("signing out deletes the queued photos", async () => {
  const { engine, queue } = await attemptUpload("offline");
  await engine.wipe();
  await queue.stop();
  expect([device.values.size, device.files.size]).toEqual([0, 0]);
});

test("a photo that is queued after signing out is not stored", async () => {
  const { queue } = await startQueue();
  await queue.stop();
  await expect(queue.enqueueUpload(REQUEST, "photo.jpg")).rejects.toThrow("stopped");
  expect(device.files.size).toBe(0);
});

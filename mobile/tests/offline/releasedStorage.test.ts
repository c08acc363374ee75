// Release 0.1.0's own code wrote these fixtures, so they must never be regenerated with a later release. They hold two
// devices with unsent work, their server's database, and the records that 0.1.0 had once it had sent that work.
import { randomUUID } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { captureCollection, compareStrings, photoCollection, recipeCollection } from "@wrenhouse/domain";
import { drawStrip } from "../../../backend/tests/support/album";
import { setUpServer } from "../../../backend/tests/support/setUpServer";
import { createTestClock } from "../../../backend/tests/support/testServer";
import { readStoredSession } from "../../src/auth/storedSession";
import { UploadQueue } from "../../src/uploads/uploadQueue";
import fixture from "./fixtures/release-0.1.0.json";
import { listTitles, restoreDevice, waitUntil } from "./support/testDevice";

const databaseDirectory = mkdtempSync(path.join(tmpdir(), "wrenhouse-release-"));
afterAll(() => rmSync(databaseDirectory, { recursive: true }));

const server = setUpServer(() => {
  const databasePath = path.join(databaseDirectory, `${randomUUID()}.sqlite`);
  writeFileSync(
    databasePath,
    gunzipSync(readFileSync(path.join(__dirname, "fixtures/release-0.1.0.sqlite.gz"))),
  );
  return { databasePath, clock: createTestClock(fixture.savedAt) };
});

async function openSavedDevice({ secrets, storage }) {
  const { token, membership } = await readStoredSession({ get: async (key) => secrets[key] });
  const client = { token, member: { id: membership.memberId }, family: { id: membership.familyId } };
  return restoreDevice(server, client, storage);
}

let phone;
beforeEach(async () => {
  phone = await openSavedDevice(fixture.parentPhone);
});

test("the cache opens with no network", () => {
  expect(listTitles(phone.listRecords(recipeCollection))).toEqual(["Pancakes"]);
});

test("unsent edits are shown over the cache", () => {
  const oneOffTasks = phone.listRecords().filter((task) => task.repeat === "none");
  expect(listTitles(oneOffTasks)).toEqual(["Call the plumber", "Pay the water bill"]);
});

test("after a sync, only the notice of an earlier refusal is left in the outbox", async () => {
  await phone.reconnect();
  expect(phone.engine.outbox.entries).toMatchObject([
    { status: "refused", body: { title: "Book the dentist" } },
  ]);
});

test("the outboxes leave the same records as they did in that release", async () => {
  const tablet = await openSavedDevice(fixture.childTablet);
  await tablet.reconnect();
  await phone.reconnect();
  const sortById = (records) => [...records].sort((left, right) => compareStrings(left.id, right.id));
  for (const [name, expectedRecords] of Object.entries(fixture.syncedRecords)) {
    const { items } = await phone.engine.connection.get(`/${name}`);
    expect(sortById(items)).toMatchObject(sortById(expectedRecords));
  }
});

test("queued uploads are sent", async () => {
  const uploadFiles = {
    listIds: async () => [],
    getUri: async (id) => id,
    getFormPart: async () => new Blob([await drawStrip()]),
    deleteFile: async () => {},
  };
  await phone.reconnect();
  const queue = new UploadQueue(phone.engine, uploadFiles, randomUUID);
  await queue.start();
  await waitUntil(() => queue.store.getState().uploads.length === 0);
  await queue.stop();
  expect(phone.listRecords(photoCollection)).toHaveLength(1);
  expect(phone.listRecords(captureCollection)).toMatchObject([{ intent: "memory" }]);
});

import { expect } from "@playwright/test";
import { addPhoto } from "../backend/tests/support/album";
import { RestClient } from "../dev/restClient";
import { test } from "./support/operator";

let server;
let parent;
let backupDirectory;

test.beforeEach(async ({ operator }) => {
  server = await operator.startServer({ RATE_LIMIT_PER_MINUTE: "100000" });
  parent = await operator.signUp(server);
  backupDirectory = test.info().outputPath("backup");
});

async function runAdmin(operator, adminArguments, settings) {
  expect(await operator.runScript("admin", adminArguments, settings)).toMatchObject({
    status: 0,
    stderr: "",
  });
}

async function restoreIntoNewDirectory(operator) {
  const settings = { DATA_DIR: test.info().outputPath("restored") };
  await runAdmin(operator, ["restore", backupDirectory], settings);
  return new RestClient((await operator.startServer(settings)).url, parent.token);
}

test("a restored backup has the records of the running server", async ({ operator }) => {
  const note = await parent.post("/notes", { text: "locker code 4417" });
  await runAdmin(operator, ["backup", backupDirectory]);
  expect(await (await restoreIntoNewDirectory(operator)).list("/notes")).toEqual([note]);
});

test("a backup taken during uploads and deletes has both files of each of its photos", async ({
  operator,
}) => {
  await addPhoto(parent);
  let isBackupRunning = true;
  const backup = runAdmin(operator, ["backup", backupDirectory]).finally(() => (isBackupRunning = false));
  while (isBackupRunning) {
    await addPhoto(parent);
    await parent.delete(`/photos/${(await addPhoto(parent)).id}`);
  }
  await backup;

  const client = await restoreIntoNewDirectory(operator);
  const photos = await client.list("/photos");
  expect(photos).not.toEqual([]);
  for (const { storagePath, thumbPath, byteSize } of photos) {
    const [full, thumbnail] = await Promise.all([
      client.send("GET", storagePath),
      client.send("GET", thumbPath),
    ]);
    expect(full.bytes.length + thumbnail.bytes.length).toBe(byteSize);
  }
});

test("a restore makes phones pull everything again", async ({ operator }) => {
  const { cursor } = await parent.get("/notes");
  await runAdmin(operator, ["backup", backupDirectory]);
  const client = await restoreIntoNewDirectory(operator);
  expect((await client.send("GET", `/notes?since=${cursor}`)).status).toBe(410);
});

test("a restore over existing data needs --replace", async ({ operator }) => {
  await runAdmin(operator, ["backup", backupDirectory]);
  expect((await operator.runScript("admin", ["restore", backupDirectory])).stderr).toContain("is not empty");
});

test("a restore under a running server is refused", async ({ operator }) => {
  await runAdmin(operator, ["backup", backupDirectory]);
  const { stderr } = await operator.runScript("admin", ["restore", backupDirectory, "--replace"]);
  expect(stderr).toContain("a running server");
});

test("a family deleted since the backup stays deleted after --replace", async ({ operator }) => {
  await runAdmin(operator, ["backup", backupDirectory]);
  await parent.delete(`/families/${parent.family.id}?confirm=Test Home`);
  await server.sendSignal("SIGTERM");
  await runAdmin(operator, ["restore", backupDirectory, "--replace"]);
  const client = new RestClient((await operator.startServer()).url, parent.token);
  expect((await client.send("GET", "/me")).status).toBe(401);
});

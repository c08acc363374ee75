import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DATABASE_FILE_NAME } from "../../src/models/database";
import { findFamily } from "../../src/models/families";
import { reserveImage } from "../../src/models/images";
import { createBackup } from "../../src/services/operations/backup";
import { restoreBackup } from "../../src/services/operations/restore";
import { addPhoto, listMediaFiles } from "../support/album";
import { setUpInstallation } from "./support";

const installation = setUpInstallation();
const { reconnectClient } = installation;
let parent;
let adult;

beforeEach(async () => {
  parent = await installation.server.createFamily();
  adult = await installation.server.joinFamily(parent, "adult", "Alex");
});

const takeBackup = () => createBackup(installation.dataDirectory, installation.backupDirectory);
const deleteFamily = () => parent.delete(`/families/${parent.family.id}?confirm=Test Home`);
const damageDatabase = (directory) =>
  writeFileSync(path.join(directory, DATABASE_FILE_NAME), "not a database");

async function restoreAndRestart(sourceDirectory = installation.backupDirectory) {
  await installation.stopServer();
  try {
    return await restoreBackup(sourceDirectory, installation.dataDirectory, { canReplace: true });
  } finally {
    await installation.startServer();
  }
}

test("an account deleted since the backup stays deleted", async () => {
  await takeBackup();
  await adult.delete("/me");
  await restoreAndRestart();
  expect((await reconnectClient(adult).send("GET", "/me")).status).toBe(401);
});

test("the notes of an account deleted since the backup stay erased", async () => {
  await adult.post("/notes", { text: "locker code 4417" });
  await takeBackup();
  await adult.delete("/me");
  await restoreAndRestart();
  expect(await reconnectClient(parent).list("/notes")).toEqual([]);
});

test("the photos of a family deleted since the backup are erased again", async () => {
  await addPhoto(parent);
  await takeBackup();
  await deleteFamily();
  await restoreAndRestart();
  await installation.server.runJobs();
  expect(listMediaFiles(installation.server)).toEqual([]);
});

test("a deleted family stays deleted through a second restore", async () => {
  await takeBackup();
  await deleteFamily();
  await restoreAndRestart();
  await restoreAndRestart();
  expect(findFamily(installation.server.context.database, parent.family.id)).toBeUndefined();
});

test("a member who left before the family was deleted keeps their account", async () => {
  await takeBackup();
  await parent.delete(`/members/${adult.member.id}`);
  await deleteFamily();
  await restoreAndRestart();
  expect(await installation.server.signIn(adult.email).get("/me")).toMatchObject({
    user: adult.user,
    family: null,
  });
});

test("an adult becomes the parent if the backup's only parent has deleted their account", async () => {
  await takeBackup();
  await parent.patch(`/members/${adult.member.id}`, { role: "parent" });
  await parent.delete("/me");
  await restoreAndRestart();
  expect(await reconnectClient(adult).list("/members")).toMatchObject([
    { displayName: "Alex", role: "parent" },
  ]);
});

test("a restore over a new installation keeps every family", async () => {
  await takeBackup();
  await installation.stopServer();
  rmSync(installation.dataDirectory, { recursive: true });
  await installation.startServer();
  await restoreAndRestart();
  expect(await reconnectClient(parent).list("/members")).toHaveLength(2);
});

test("a restore over a damaged database reports that its erasures are unknown", async () => {
  await takeBackup();
  await installation.stopServer();
  damageDatabase(installation.dataDirectory);
  expect(await restoreAndRestart()).toMatchObject({ areErasuresKnown: false });
});

test("a damaged backup leaves the current data in place", async () => {
  await takeBackup();
  damageDatabase(installation.backupDirectory);
  await expect(restoreAndRestart()).rejects.toMatchObject({ code: "SQLITE_NOTADB" });
  expect(await reconnectClient(parent).list("/members")).toHaveLength(2);
});

test("restoring the replaced data undoes a restore", async () => {
  await takeBackup();
  const note = await parent.post("/notes", { text: "written after the backup" });
  const { replacedDirectory } = await restoreAndRestart();
  await restoreAndRestart(replacedDirectory);
  expect(await reconnectClient(parent).list("/notes")).toEqual([note]);
});

test("a restore counts the images that its backup lacks", async () => {
  await addPhoto(parent);
  await takeBackup();
  rmSync(path.join(installation.backupDirectory, "media"), { recursive: true });
  expect(await restoreAndRestart()).toMatchObject({ missingImageCount: 1 });
});

test("an upload that was unfinished during the backup does not count as missing", async () => {
  const { database, clock } = installation.server.context;
  await addPhoto(parent);
  reserveImage(database, parent.family.id, "unfinished upload", clock.now());
  await takeBackup();
  expect(await restoreAndRestart()).toMatchObject({ missingImageCount: 0 });
});

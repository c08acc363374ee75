import { readdirSync } from "node:fs";
import path from "node:path";
import { createBackup } from "../../src/services/operations/backup";
import { acquireBackupLock } from "../../src/services/operations/locks";
import { addPhoto, listMediaFiles } from "../support/album";
import { setUpInstallation } from "./support";

const installation = setUpInstallation();

async function addAndDeletePhoto() {
  const parent = await installation.server.createFamily();
  await parent.delete(`/photos/${(await addPhoto(parent)).id}`);
}

test("the server deletes no image while a backup runs", async () => {
  const lock = acquireBackupLock(installation.dataDirectory);
  await addAndDeletePhoto();
  await installation.server.runJobs();
  lock.release();
  expect(listMediaFiles(installation.server)).toHaveLength(2);
});

test("the server deletes images again after a backup", async () => {
  await addAndDeletePhoto();
  await createBackup(installation.dataDirectory, installation.backupDirectory);
  await installation.server.runJobs();
  expect(listMediaFiles(installation.server)).toEqual([]);
});

test("a backup leaves out an image that its database does not list", async () => {
  const { family } = await installation.server.createFamily();
  const image = { full: Buffer.from("pixels"), thumbnail: Buffer.from("pixels") };
  await installation.server.context.adapters.mediaFiles.writeImage(family.id, "late upload", image);
  await createBackup(installation.dataDirectory, installation.backupDirectory);
  expect(readdirSync(installation.backupDirectory)).toEqual(["wrenhouse.sqlite"]);
});

test("a backup never overwrites an earlier one", async () => {
  const { dataDirectory, backupDirectory } = installation;
  await createBackup(dataDirectory, backupDirectory);
  await expect(createBackup(dataDirectory, backupDirectory)).rejects.toThrow("is not empty");
});

test("a backup inside DATA_DIR is refused", async () => {
  const { dataDirectory } = installation;
  await expect(createBackup(dataDirectory, path.join(dataDirectory, "backup"))).rejects.toThrow("is inside");
});

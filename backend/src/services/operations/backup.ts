import { existsSync } from "node:fs";
import { cp, mkdir, readdir, rename } from "node:fs/promises";
import path from "node:path";
import { listImageFilePaths, MEDIA_DIRECTORY_NAME } from "../../adapters/media/mediaFiles";
import { DATABASE_FILE_NAME } from "../../models/database";
import { copyDatabase, listImagesInFile } from "../../models/snapshots";
import { acquireBackupLock } from "./locks";

export function assertHasDatabase(directory: string): void {
  if (!existsSync(path.join(directory, DATABASE_FILE_NAME)))
    throw new Error(`${directory} has no ${DATABASE_FILE_NAME}`);
}

async function copyImageFile(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await cp(sourcePath, targetPath);
  } catch (error) {
    // An image's row is stored before its files and deleted after them. No record holds it at those times.
    if (existsSync(sourcePath)) throw error;
  }
}

/** The database gets its name last, so an interrupted copy is never mistaken for a complete one. */
export async function copyDataDirectory(sourceDirectory: string, targetDirectory: string): Promise<void> {
  await mkdir(targetDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(targetDirectory)).length > 0) throw new Error(`${targetDirectory} is not empty`);

  const snapshotPath = path.join(targetDirectory, `${DATABASE_FILE_NAME}.partial`);
  copyDatabase(path.join(sourceDirectory, DATABASE_FILE_NAME), snapshotPath);
  for (const { familyId, id } of listImagesInFile(snapshotPath)) {
    for (const filePath of listImageFilePaths(MEDIA_DIRECTORY_NAME, familyId, id))
      await copyImageFile(path.join(sourceDirectory, filePath), path.join(targetDirectory, filePath));
  }
  await rename(snapshotPath, path.join(targetDirectory, DATABASE_FILE_NAME));
}

export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  assertHasDatabase(dataDirectory);
  if (backupDirectory.startsWith(dataDirectory + path.sep))
    throw new Error(`${backupDirectory} is inside ${dataDirectory}`);
  // The server deletes no image while this is held, so every image in the snapshot can still be copied.
  const lock = acquireBackupLock(dataDirectory);
  await copyDataDirectory(dataDirectory, backupDirectory).finally(lock.release);
}

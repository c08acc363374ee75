import { existsSync, statSync } from "node:fs";
import { cp, mkdir, readdir, rename } from "node:fs/promises";
import path from "node:path";
import { DATABASE_FILE_NAME } from "../../models/database";
import { copyDatabase, renewDatabaseEpoch } from "../../models/snapshots";

function getFileSize(filePath: string): number | undefined {
  return statSync(filePath, { throwIfNoEntry: false })?.size;
}

/** Skips a file whose copy has the same size. A media file only grows while it is written, and then never changes. */
async function copyMediaFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  for (const entry of await readdir(sourceDirectory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile() || entry.name.startsWith(DATABASE_FILE_NAME)) continue;
    const sourcePath = path.join(entry.parentPath, entry.name);
    const targetPath = path.join(targetDirectory, path.relative(sourceDirectory, sourcePath));
    if (getFileSize(targetPath) === getFileSize(sourcePath)) continue;
    try {
      await cp(sourcePath, targetPath);
    } catch (error) {
      // The running server may delete a photo between the listing and the copy.
      if (existsSync(sourcePath)) throw error;
    }
  }
}

/** The database gets its name last, so an interrupted copy is never mistaken for a complete one. */
async function copyDataDirectory(
  sourceDirectory: string,
  targetDirectory: string,
  prepareDatabase?: (databasePath: string) => void,
): Promise<void> {
  const sourcePath = path.join(sourceDirectory, DATABASE_FILE_NAME);
  const targetPath = path.join(targetDirectory, DATABASE_FILE_NAME);
  if (!existsSync(sourcePath)) throw new Error(`${sourceDirectory} has no ${DATABASE_FILE_NAME}`);
  if (targetDirectory.startsWith(sourceDirectory + path.sep))
    throw new Error(`${targetDirectory} is inside ${sourceDirectory}`);
  await mkdir(targetDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(targetDirectory)).length > 0) throw new Error(`${targetDirectory} is not empty`);

  // The first pass keeps files that are deleted after the snapshot, and the second adds those stored just before it.
  await copyMediaFiles(sourceDirectory, targetDirectory);
  copyDatabase(sourcePath, `${targetPath}.partial`);
  await copyMediaFiles(sourceDirectory, targetDirectory);
  prepareDatabase?.(`${targetPath}.partial`);
  await rename(`${targetPath}.partial`, targetPath);
}

export function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  return copyDataDirectory(dataDirectory, backupDirectory);
}

export function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<void> {
  return copyDataDirectory(backupDirectory, dataDirectory, renewDatabaseEpoch);
}

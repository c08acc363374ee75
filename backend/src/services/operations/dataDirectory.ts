import { existsSync, readdirSync, statSync } from "node:fs";
import { cp, mkdir, readdir, rename } from "node:fs/promises";
import path from "node:path";
import {
  isFamilyDirectoryName,
  listImageFilePaths,
  MEDIA_DIRECTORY_NAME,
} from "../../adapters/media/mediaFiles";
import { DATABASE_FILE_NAME, getDatabasePath } from "../../models/database";
import { copyDatabase, listImagesInFile } from "../../models/snapshots";

export interface CopyResult {
  /** How many images the source's database lists and its media directory lacks. */
  missingImageCount: number;
}

/** An empty file does not count, because SQLite would open it as a new database. */
function hasDatabase(directory: string): boolean {
  const databasePath = getDatabasePath(directory);
  return existsSync(databasePath) && statSync(databasePath).size > 0;
}

function hasMedia(directory: string): boolean {
  const mediaPath = path.join(directory, MEDIA_DIRECTORY_NAME);
  return existsSync(mediaPath) && readdirSync(mediaPath).some(isFamilyDirectoryName);
}

export function assertHasDatabase(directory: string): void {
  if (!hasDatabase(directory)) throw new Error(`${directory} has no ${DATABASE_FILE_NAME}`);
}

/** A new database has no families, so the cleanup job would delete every image. */
export function assertNoOrphanedMedia(dataDirectory: string): void {
  if (hasDatabase(dataDirectory) || !hasMedia(dataDirectory)) return;
  const advice = `Put it back, restore a backup, or remove ${MEDIA_DIRECTORY_NAME}/ to start with no data.`;
  throw new Error(`DATA_DIR: ${dataDirectory} has media but no ${DATABASE_FILE_NAME}. ${advice}`);
}

/** Returns false if `sourcePath` does not exist. One lost image must not stop the rest from being copied. */
async function copyImageFile(sourcePath: string, targetPath: string): Promise<boolean> {
  try {
    await cp(sourcePath, targetPath);
    return true;
  } catch (error) {
    if (existsSync(sourcePath)) throw error;
    return false;
  }
}

/** The database gets its name last, so an interrupted copy is never mistaken for a complete one. */
export async function copyDataDirectory(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<CopyResult> {
  await mkdir(targetDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(targetDirectory)).length > 0) throw new Error(`${targetDirectory} is not empty`);

  const snapshotPath = `${getDatabasePath(targetDirectory)}.partial`;
  copyDatabase(getDatabasePath(sourceDirectory), snapshotPath);
  const missingImageIds = new Set<string>();
  for (const { familyId, id } of listImagesInFile(snapshotPath)) {
    for (const filePath of listImageFilePaths(MEDIA_DIRECTORY_NAME, familyId, id)) {
      const isCopied = await copyImageFile(
        path.join(sourceDirectory, filePath),
        path.join(targetDirectory, filePath),
      );
      if (!isCopied) missingImageIds.add(id);
    }
  }
  await rename(snapshotPath, getDatabasePath(targetDirectory));
  return { missingImageCount: missingImageIds.size };
}

import { existsSync } from "node:fs";
import { mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";
import { MEDIA_DIRECTORY_NAME } from "../../adapters/media/mediaFiles";
import { DATABASE_FILE_NAME, getDatabasePath, openDatabase } from "../../models/database";
import { insertErasures } from "../../models/erasure";
import { listErasuresInFile, renewDatabaseEpoch } from "../../models/snapshots";
import { assertHasDatabase, copyDataDirectory, type CopyResult } from "./dataDirectory";
import { acquireServerLock } from "./locks";

/** In the order in which they are moved: a directory counts as complete once it has the database. */
const DATA_ENTRY_NAMES = [
  MEDIA_DIRECTORY_NAME,
  `${DATABASE_FILE_NAME}-shm`,
  `${DATABASE_FILE_NAME}-wal`,
  DATABASE_FILE_NAME,
];

interface RestoreResult extends CopyResult {
  /** Where the database and media that were in the data directory are now. */
  replacedDirectory?: string;
  /** False if there was no database to list the accounts and families deleted since the backup. */
  areErasuresKnown: boolean;
}

function listDataEntries(directory: string): string[] {
  return DATA_ENTRY_NAMES.filter((name) => existsSync(path.join(directory, name)));
}

async function moveDataEntries(sourceDirectory: string, targetDirectory: string): Promise<void> {
  for (const name of listDataEntries(sourceDirectory))
    await rename(path.join(sourceDirectory, name), path.join(targetDirectory, name));
}

/** Returns undefined if the database is missing, damaged, or from a release that kept no such list. */
function readErasures(dataDirectory: string): string[] | undefined {
  try {
    return listErasuresInFile(getDatabasePath(dataDirectory));
  } catch {
    return undefined;
  }
}

/** The server repeats `erasures` when it starts, before it accepts a request. */
function prepareRestoredDatabase(directory: string, erasures: string[]): void {
  const database = openDatabase(getDatabasePath(directory));
  renewDatabaseEpoch(database);
  insertErasures(database, erasures);
  database.close();
}

async function archiveCurrentData(dataDirectory: string): Promise<string | undefined> {
  if (listDataEntries(dataDirectory).length === 0) return undefined;
  const replacedDirectory = await mkdtemp(path.join(dataDirectory, "replaced-"));
  await moveDataEntries(dataDirectory, replacedDirectory);
  return replacedDirectory;
}

/** The current data moves only after the whole backup has been copied and opened. */
async function replaceData(backupDirectory: string, dataDirectory: string): Promise<RestoreResult> {
  const stagingDirectory = path.join(dataDirectory, "restoring");
  const removeStagingDirectory = () => rm(stagingDirectory, { recursive: true, force: true });
  await removeStagingDirectory();
  try {
    const { missingImageCount } = await copyDataDirectory(backupDirectory, stagingDirectory);
    const erasures = readErasures(dataDirectory);
    prepareRestoredDatabase(stagingDirectory, erasures ?? []);
    const replacedDirectory = await archiveCurrentData(dataDirectory);
    await moveDataEntries(stagingDirectory, dataDirectory);
    return { missingImageCount, replacedDirectory, areErasuresKnown: erasures !== undefined };
  } finally {
    await removeStagingDirectory();
  }
}

export async function restoreBackup(
  backupDirectory: string,
  dataDirectory: string,
  { canReplace = false } = {},
): Promise<RestoreResult> {
  assertHasDatabase(backupDirectory);
  if (!canReplace && listDataEntries(dataDirectory).length > 0)
    throw new Error(`DATA_DIR: ${dataDirectory} is not empty. Leave it as it is, and add --replace.`);
  const lock = acquireServerLock(dataDirectory);
  return replaceData(backupDirectory, dataDirectory).finally(lock.release);
}

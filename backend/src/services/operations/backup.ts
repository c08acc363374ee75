import path from "node:path";
import { assertHasDatabase, copyDataDirectory, type CopyResult } from "./dataDirectory";
import { acquireBackupLock } from "./locks";

export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<CopyResult> {
  assertHasDatabase(dataDirectory);
  if (backupDirectory.startsWith(dataDirectory + path.sep))
    throw new Error(`${backupDirectory} is inside ${dataDirectory}`);
  // The server deletes no image while this is held, so every image in the snapshot can still be copied.
  const lock = acquireBackupLock(dataDirectory);
  return copyDataDirectory(dataDirectory, backupDirectory).finally(lock.release);
}

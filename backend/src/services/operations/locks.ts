import { mkdirSync } from "node:fs";
import path from "node:path";
import { acquireFileLock, isFileLocked, type FileLock } from "../../models/fileLock";

const SERVER_LOCK_FILE_NAME = "server.lock";
const BACKUP_LOCK_FILE_NAME = "backup.lock";

/** Two servers on one directory would each run every job, and neither would hint at the other's changes. */
export function acquireServerLock(dataDirectory: string): FileLock {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const lock = acquireFileLock(path.join(dataDirectory, SERVER_LOCK_FILE_NAME));
  if (!lock) throw new Error(`DATA_DIR: a running server or restore is using ${dataDirectory}`);
  return lock;
}

export function acquireBackupLock(dataDirectory: string): FileLock {
  const lock = acquireFileLock(path.join(dataDirectory, BACKUP_LOCK_FILE_NAME));
  if (!lock) throw new Error(`DATA_DIR: another backup of ${dataDirectory} is running`);
  return lock;
}

export function isBackupRunning(dataDirectory: string): boolean {
  return isFileLocked(path.join(dataDirectory, BACKUP_LOCK_FILE_NAME));
}

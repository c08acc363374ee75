// Locks between processes, held on an empty SQLite file. The operating system releases them if their holder dies.
import { existsSync } from "node:fs";
import Sqlite from "better-sqlite3";

/** Long enough for a server that is shutting down with little to finish. */
const LOCK_TIMEOUT_MS = 2000;

export interface FileLock {
  release: () => void;
}

function isBusyError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === "SQLITE_BUSY";
}

/** Returns undefined if the lock is held. Keep a reference to the result: garbage collection releases it too. */
export function acquireFileLock(filePath: string): FileLock | undefined {
  const connection = new Sqlite(filePath, { timeout: LOCK_TIMEOUT_MS });
  try {
    connection.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
    return { release: () => connection.close() };
  } catch (error) {
    connection.close();
    if (isBusyError(error)) return undefined;
    throw error;
  }
}

/** Needs only read access, since another user may have created the file. */
export function isFileLocked(filePath: string): boolean {
  if (!existsSync(filePath)) return false;
  const connection = new Sqlite(filePath, { readonly: true, timeout: 0 });
  try {
    connection.pragma("schema_version");
    return false;
  } catch (error) {
    if (isBusyError(error)) return true;
    throw error;
  } finally {
    connection.close();
  }
}

import Sqlite from "better-sqlite3";
import type { Database } from "./database";

/** Unlike openDatabase, this runs no migration. */
function readDatabaseFile<T>(databasePath: string, read: (connection: Sqlite.Database) => T): T {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

/** Writes a consistent copy. SQLite's backup API would restart on each write by the running server. */
export function copyDatabase(sourcePath: string, targetPath: string): void {
  readDatabaseFile(sourcePath, (connection) => connection.prepare("VACUUM INTO ?").run(targetPath));
}

/** Leaves out the images that are still reserved: no record holds them, and their files may not exist. */
export function listImagesInFile(databasePath: string): { familyId: string; id: string }[] {
  const sql = "SELECT family_id AS familyId, id FROM images WHERE reserved_until_ms = 0";
  return readDatabaseFile(databasePath, (connection) =>
    connection.prepare<[], { familyId: string; id: string }>(sql).all(),
  );
}

export function listErasuresInFile(databasePath: string): string[] {
  return readDatabaseFile(databasePath, (connection) =>
    connection.prepare<[], string>("SELECT id_hash FROM erasures").pluck().all(),
  );
}

/** Invalidates every cursor, so that devices replace their caches with what this database holds. */
export function renewDatabaseEpoch(database: Database): void {
  database.prepare("UPDATE database_epoch SET epoch = lower(hex(randomblob(6)))").run();
}

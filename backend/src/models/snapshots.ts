import Sqlite from "better-sqlite3";

/** Writes a consistent copy. SQLite's backup API would restart on each write by the running server. */
export function copyDatabase(sourcePath: string, targetPath: string): void {
  const connection = new Sqlite(sourcePath, { fileMustExist: true });
  connection.prepare("VACUUM INTO ?").run(targetPath);
  connection.close();
}

/** Invalidates every cursor, so that devices replace their caches with what this database holds. */
export function renewDatabaseEpoch(databasePath: string): void {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  connection.exec("UPDATE database_epoch SET epoch = lower(hex(randomblob(6)))");
  connection.close();
}

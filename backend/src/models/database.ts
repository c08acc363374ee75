import path from "node:path";
import Sqlite from "better-sqlite3";
import { applyMigrations } from "./migrations";

export const DATABASE_FILE_NAME = "wrenhouse.sqlite";

/** One SQLite connection with cached statements and after-commit callbacks. */
export class Database {
  private readonly statements = new Map<string, Sqlite.Statement>();
  private readonly commitCallbacks = new Map<string, () => void>();
  private readonly runInTransaction: (work: () => unknown) => unknown;
  private readOnlyPeriod: Promise<void> | undefined;

  constructor(readonly connection: Sqlite.Database) {
    const transaction = connection.transaction((work: () => unknown) => work());
    this.runInTransaction = (work) => transaction.immediate(work);
  }

  prepare<Row = unknown>(sql: string): Sqlite.Statement<unknown[], Row> {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.connection.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement as Sqlite.Statement<unknown[], Row>;
  }

  /** Runs synchronous `work` in a transaction, or as part of the one that is already open. */
  transaction<T>(work: () => T): T {
    if (this.connection.inTransaction) return work();
    // Callbacks left by a transaction that rolled back must not run.
    this.commitCallbacks.clear();
    const result = this.runInTransaction(work) as T;
    for (const callback of [...this.commitCallbacks.values()]) callback();
    return result;
  }

  /** Runs `callback` once the open transaction has committed, and only once for each `key`. */
  afterCommit(key: string, callback: () => void): void {
    if (this.connection.inTransaction) this.commitCallbacks.set(key, callback);
    else callback();
  }

  get isReadOnly(): boolean {
    return this.readOnlyPeriod !== undefined;
  }

  /**
   * For `work` in which another process holds the write lock. Until it settles, a write throws SQLITE_READONLY at once,
   * where it would otherwise block the thread while it waits for that lock.
   */
  async stayReadOnlyDuring(work: () => Promise<void>): Promise<void> {
    this.connection.pragma("query_only = ON");
    this.readOnlyPeriod = work().finally(() => {
      this.readOnlyPeriod = undefined;
      // A shutdown may have closed the connection meanwhile.
      if (this.connection.open) this.connection.pragma("query_only = OFF");
    });
    await this.readOnlyPeriod;
  }

  async waitUntilWritable(): Promise<void> {
    await this.readOnlyPeriod?.catch(() => undefined);
  }

  close(): void {
    this.connection.close();
  }
}

export function getDatabasePath(directory: string): string {
  return path.join(directory, DATABASE_FILE_NAME);
}

export function openDatabase(filePath: string): Database {
  const connection = new Sqlite(filePath);
  connection.pragma("journal_mode = WAL");
  // WAL defaults to NORMAL, which can lose an acknowledged write in a power cut. The phone would not resend it.
  connection.pragma("synchronous = FULL");
  connection.pragma("secure_delete = ON");
  connection.pragma("foreign_keys = ON");
  applyMigrations(connection);
  return new Database(connection);
}

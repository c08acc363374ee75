import type { CalendarConnection, CalendarEvent } from "@wrenhouse/domain";
import type { Database } from "./database";
import { eventTable } from "./events";
import { RecordTable } from "./recordTable";

export const connectionTable = new RecordTable<CalendarConnection>("connections", {
  displayName: "scalar",
  memberIds: "json",
  detail: "scalar",
  calendarIds: "json",
  memberId: "scalar",
  provider: "scalar",
  state: "scalar",
  error: "scalar",
  lastSyncAt: "scalar",
  calendars: "json",
  eventCount: "scalar",
  skippedCount: "scalar",
});

/** A null `nextSyncAtMs` suspends the periodic sync. */
export function setNextSyncTime(database: Database, connectionId: string, nextSyncAtMs: number | null): void {
  database.prepare("UPDATE connections SET next_sync_at_ms = ? WHERE id = ?").run(nextSyncAtMs, connectionId);
}

export function resumeSuspendedSyncs(database: Database, nowMs: number): void {
  database.prepare("UPDATE connections SET next_sync_at_ms = ? WHERE next_sync_at_ms IS NULL").run(nowMs);
}

/** Returns the hash of the download that the stored events were read from, or null if they may differ from it. */
export function getContentHash(database: Database, connectionId: string): string | null {
  return (
    database
      .prepare<string | null>("SELECT content_hash FROM connections WHERE id = ?")
      .pluck()
      .get(connectionId) ?? null
  );
}

export function setContentHash(database: Database, connectionId: string, contentHash: string | null): void {
  database.prepare("UPDATE connections SET content_hash = ? WHERE id = ?").run(contentHash, connectionId);
}

/** An account id tells a provider's accounts apart. It is null until a sign-in or sync has listed the calendars. */
export function getAccountId(database: Database, connectionId: string): string | null {
  const sql = "SELECT account_id FROM connections WHERE id = ?";
  return database.prepare<string | null>(sql).pluck().get(connectionId) ?? null;
}

export function setAccountId(database: Database, connectionId: string, accountId: string | null): void {
  const sql =
    "UPDATE connections SET account_id = :accountId WHERE id = :connectionId AND account_id IS NOT :accountId";
  database.prepare(sql).run({ connectionId, accountId });
}

/** Looks in every family. */
export function hasConnectionToAccount(database: Database, accountId: string): boolean {
  return database.prepare("SELECT 1 FROM connections WHERE account_id = ?").get(accountId) !== undefined;
}

/** Looks in every family. */
export function listDueConnections(database: Database, nowMs: number): CalendarConnection[] {
  return connectionTable.select(database, "WHERE next_sync_at_ms <= ? ORDER BY next_sync_at_ms", nowMs);
}

/** Lists up to `limit` events of `connection` that were inserted after the event `afterEventId`. */
export function listConnectionEvents(
  database: Database,
  connection: Pick<CalendarConnection, "id" | "familyId">,
  afterEventId: string | null,
  limit: number,
): CalendarEvent[] {
  const clauses = `WHERE family_id = ? AND connection_id = ?
    AND rowid > coalesce((SELECT rowid FROM events WHERE id = ?), 0) ORDER BY rowid LIMIT ?`;
  return eventTable.select(database, clauses, connection.familyId, connection.id, afterEventId, limit);
}

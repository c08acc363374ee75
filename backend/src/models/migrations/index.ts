import type Sqlite from "better-sqlite3";
import accounts from "./001_accounts";
import drafts from "./002_drafts";
import dashboards from "./003_dashboards";
import calendar from "./004_calendar";
import connections from "./005_connections";
import chores from "./006_chores";
import reminders from "./007_reminders";
import meals from "./008_meals";
import notes from "./009_notes";
import assistant from "./010_assistant";
import plans from "./011_plans";
import media from "./012_media";
import inbox from "./013_inbox";
import erasure from "./014_erasure";
import album from "./015_album";
import model from "./016_model";
import identity from "./017_identity";
import idempotency from "./018_idempotency";
import lookupIndexes from "./019_lookupIndexes";
import operations from "./020_operations";
import grantRevocations from "./021_grantRevocations";

/** Append only: a database's `user_version` is the number of these that it has run. */
const MIGRATIONS = [
  accounts,
  drafts,
  dashboards,
  calendar,
  connections,
  chores,
  reminders,
  meals,
  notes,
  assistant,
  plans,
  media,
  inbox,
  erasure,
  album,
  model,
  identity,
  idempotency,
  lookupIndexes,
  operations,
  grantRevocations,
];

export function applyMigrations(connection: Sqlite.Database): void {
  const storedVersion = connection.pragma("user_version", { simple: true }) as number;
  if (storedVersion === MIGRATIONS.length) return;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `DATA_DIR: the database has schema version ${storedVersion}, but this release supports up to ${MIGRATIONS.length}`,
    );
  }
  connection.transaction(() => {
    for (const sql of MIGRATIONS.slice(storedVersion)) connection.exec(sql);
    connection.pragma(`user_version = ${MIGRATIONS.length}`);
  })();
}

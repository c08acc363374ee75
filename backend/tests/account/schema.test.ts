// Walks the schema, so that a new table fails here until export and erasure cover it.
import { FEATURES } from "../../src/features";
import { openDatabase } from "../../src/models/database";

const TABLES_NOT_EXPORTED = {
  "sync bookkeeping": ["database_epoch", "change_counters", "tombstones", "idempotency_keys"],
  "credentials and their limits": [
    "sessions",
    "sign_in_codes",
    "attempt_counters",
    "invites",
    "member_pins",
    "dashboard_tokens",
    "dashboard_pairings",
    "connection_credentials",
    "grant_revocations",
    "oauth_states",
    "pending_identities",
    "family_feeds",
    "suspended_inbox_addresses",
  ],
  "accounts, which are not the family's": ["users", "identities", "former_member_records"],
  "the store's proofs; the plan itself is on the family": ["purchases", "base_plans"],
  "temporary working data": ["conversations", "assistant_replies", "raw_emails", "compaction_requests"],
  "the server's own state": ["erasures", "secret_fingerprint"],
  "the index of media files, which are exported themselves": ["images"],
};
const TABLES_WITHOUT_USER_DATA = ["database_epoch", "compaction_requests", "erasures", "secret_fingerprint"];

const { connection } = openDatabase(":memory:");
const tableNames = connection.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
const collections = FEATURES.flatMap((feature) => feature.collections ?? []);
const listColumnNames = (tableName) =>
  connection.pragma(`table_info(${tableName})`).map((column) => column.name);

function cascadesFromOwner(tableName) {
  if (tableName === "families" || tableName === "users") return true;
  return connection
    .pragma(`foreign_key_list(${tableName})`)
    .some((key) => key.on_delete === "CASCADE" && key.table !== tableName && cascadesFromOwner(key.table));
}

test("every table is an exported collection, or has a reason not to be", () => {
  const accountedNames = [
    ...collections.map(({ table }) => table.name),
    ...Object.values(TABLES_NOT_EXPORTED).flat(),
  ];
  expect(tableNames.toSorted()).toEqual(accountedNames.toSorted());
});

test("every table's rows go with their family or account, or expire", () => {
  const survivingTables = tableNames.filter(
    (name) => !cascadesFromOwner(name) && !listColumnNames(name).includes("expires_at_ms"),
  );
  expect(survivingTables).toEqual(TABLES_WITHOUT_USER_DATA);
});

test.each(collections)(
  "every member column of $table.name is a declared reference",
  ({ table, references = [] }) => {
    const memberColumns = listColumnNames(table.name).filter((name) =>
      /member_ids?$|_by$|assignee/.test(name),
    );
    const declaredColumns = references.map(({ field }) => field.replace(/[A-Z]/g, "_$&").toLowerCase());
    expect(declaredColumns).toEqual(expect.arrayContaining(memberColumns));
  },
);

import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE dashboards (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  last_seen_at TEXT
) STRICT;
CREATE INDEX dashboards_by_change ON dashboards (family_id, change_number);

CREATE TABLE dashboard_tokens (
  token_hash TEXT PRIMARY KEY,
  dashboard_id TEXT NOT NULL UNIQUE REFERENCES dashboards (id) ON DELETE CASCADE
) STRICT;

CREATE TABLE dashboard_pairings (
  code_hash TEXT PRIMARY KEY,
  token_hash TEXT NOT NULL UNIQUE,
  expires_at_ms INTEGER NOT NULL
) STRICT;
`;

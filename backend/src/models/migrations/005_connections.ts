import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE connections (${RECORD_COLUMNS},
  display_name TEXT NOT NULL,
  member_ids TEXT NOT NULL,
  detail TEXT NOT NULL,
  calendar_ids TEXT NOT NULL,
  member_id TEXT NOT NULL,
  provider TEXT NOT NULL,
  state TEXT NOT NULL,
  error TEXT,
  last_sync_at TEXT,
  calendars TEXT NOT NULL,
  event_count INTEGER NOT NULL,
  skipped_count INTEGER NOT NULL,
  content_hash TEXT,
  next_sync_at_ms INTEGER
) STRICT;
CREATE INDEX connections_by_change ON connections (family_id, change_number);

CREATE TABLE connection_credentials (
  connection_id TEXT PRIMARY KEY REFERENCES connections (id) ON DELETE CASCADE,
  ciphertext BLOB NOT NULL
) STRICT;
`;

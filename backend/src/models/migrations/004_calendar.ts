import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE events (${RECORD_COLUMNS},
  title TEXT NOT NULL,
  start TEXT NOT NULL,
  end TEXT NOT NULL,
  all_day INTEGER NOT NULL,
  location TEXT,
  member_ids TEXT NOT NULL,
  reminder_minutes INTEGER,
  notes TEXT NOT NULL,
  rrule TEXT,
  source TEXT NOT NULL,
  connection_id TEXT,
  calendar_id TEXT,
  external_id TEXT,
  source_name TEXT,
  created_by TEXT,
  series_id TEXT,
  original_day TEXT,
  is_cancelled INTEGER NOT NULL
) STRICT;
CREATE INDEX events_by_change ON events (family_id, change_number);
CREATE INDEX events_by_connection ON events (family_id, connection_id) WHERE connection_id IS NOT NULL;
CREATE INDEX events_by_end ON events (family_id, end, start);
CREATE INDEX events_by_series ON events (family_id, series_id) WHERE rrule IS NOT NULL OR series_id IS NOT NULL;

CREATE TABLE family_feeds (
  family_id TEXT PRIMARY KEY REFERENCES families (id) ON DELETE CASCADE,
  id TEXT NOT NULL UNIQUE
) STRICT;
`;

/** The columns that every collection's table starts with. Released migrations contain this text: never edit it. */
export const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  edited_at TEXT NOT NULL,
  change_number INTEGER NOT NULL,
  field_clocks TEXT NOT NULL DEFAULT '{}'`;

import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE reminders (${RECORD_COLUMNS},
  title TEXT NOT NULL,
  remind_at TEXT,
  member_ids TEXT NOT NULL,
  repeat TEXT NOT NULL,
  weekdays TEXT NOT NULL,
  snoozed_until TEXT,
  done_at TEXT,
  source TEXT NOT NULL,
  created_by TEXT
) STRICT;
CREATE INDEX reminders_by_change ON reminders (family_id, change_number);
`;

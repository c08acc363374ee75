import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE tasks (${RECORD_COLUMNS},
  title TEXT NOT NULL,
  assignee_id TEXT,
  due_at TEXT,
  points INTEGER NOT NULL,
  repeat TEXT NOT NULL,
  weekdays TEXT NOT NULL,
  rotation TEXT NOT NULL,
  requires_approval INTEGER NOT NULL,
  status TEXT NOT NULL,
  completed_at TEXT,
  rejection_reason TEXT,
  series_start TEXT,
  available_from TEXT,
  next_instance_id TEXT,
  source TEXT NOT NULL,
  created_by TEXT
) STRICT;
CREATE INDEX tasks_by_change ON tasks (family_id, change_number);
CREATE INDEX outstanding_repeating_tasks ON tasks (due_at)
  WHERE repeat != 'none' AND status IN ('open', 'rejected');

CREATE TABLE rewards (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  emoji TEXT NOT NULL,
  cost INTEGER NOT NULL,
  stock INTEGER CHECK (stock >= 0),
  active INTEGER NOT NULL
) STRICT;
CREATE INDEX rewards_by_change ON rewards (family_id, change_number);

CREATE TABLE redemptions (${RECORD_COLUMNS},
  reward_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  status TEXT NOT NULL,
  created_by TEXT,
  decided_by TEXT,
  decided_at TEXT
) STRICT;
CREATE INDEX redemptions_by_change ON redemptions (family_id, change_number);

CREATE TABLE point_entries (${RECORD_COLUMNS},
  member_id TEXT NOT NULL,
  delta INTEGER NOT NULL,
  note TEXT,
  reason TEXT NOT NULL,
  ref_id TEXT
) STRICT;
CREATE INDEX point_entries_by_change ON point_entries (family_id, change_number);
CREATE INDEX point_entries_by_member ON point_entries (member_id, delta);
CREATE INDEX point_entries_by_reference ON point_entries (family_id, ref_id);

CREATE TABLE member_pins (
  member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE,
  pin_hash TEXT NOT NULL
) STRICT;
`;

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
  source TEXT NOT NULL,
  created_by TEXT
) STRICT;
CREATE INDEX tasks_by_change ON tasks (family_id, change_number);
`;

import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE notes (${RECORD_COLUMNS},
  text TEXT NOT NULL,
  tags TEXT NOT NULL,
  member_id TEXT,
  image_path TEXT,
  source TEXT NOT NULL
) STRICT;
CREATE INDEX notes_by_change ON notes (family_id, change_number);
`;

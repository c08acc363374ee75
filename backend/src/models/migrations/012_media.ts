import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE images (
  id TEXT PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  reserved_until_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX images_by_family ON images (family_id);

CREATE TABLE captures (${RECORD_COLUMNS},
  intent TEXT NOT NULL,
  image_path TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  is_truncated INTEGER NOT NULL,
  created_by TEXT NOT NULL
) STRICT;
CREATE INDEX captures_by_change ON captures (family_id, change_number);
`;

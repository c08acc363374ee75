export default `
CREATE TABLE former_member_records (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  PRIMARY KEY (user_id, collection, record_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE compaction_requests (requested_at_ms INTEGER NOT NULL) STRICT;
`;

export default `
ALTER TABLE idempotency_keys RENAME COLUMN record_id TO record_ids;

CREATE TABLE assistant_replies (
  member_id TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  key_hash TEXT NOT NULL,
  content TEXT NOT NULL,
  expires_at_ms INTEGER NOT NULL,
  PRIMARY KEY (member_id, key_hash)
) STRICT;
`;

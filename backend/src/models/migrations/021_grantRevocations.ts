export default `
ALTER TABLE connections ADD COLUMN account_id TEXT;

CREATE TABLE grant_revocations (
  id INTEGER PRIMARY KEY,
  connection_id TEXT NOT NULL,
  account_id TEXT,
  ciphertext BLOB NOT NULL,
  next_attempt_at_ms INTEGER NOT NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT;
`;

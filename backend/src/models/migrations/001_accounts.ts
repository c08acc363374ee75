import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE database_epoch (epoch TEXT NOT NULL) STRICT;
INSERT INTO database_epoch VALUES (lower(hex(randomblob(6))));

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE sign_in_codes (
  email_hash TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  failure_count INTEGER NOT NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE attempt_counters (
  key_hash TEXT PRIMARY KEY,
  attempt_count INTEGER NOT NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE families (${RECORD_COLUMNS},
  name TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  locale TEXT NOT NULL,
  grocery_url TEXT,
  plan TEXT NOT NULL,
  inbox_address TEXT UNIQUE
) STRICT;
CREATE INDEX families_by_change ON families (family_id, change_number);

CREATE TABLE members (${RECORD_COLUMNS},
  user_id TEXT UNIQUE REFERENCES users (id),
  display_name TEXT NOT NULL,
  role TEXT NOT NULL,
  role_version INTEGER NOT NULL,
  color TEXT NOT NULL,
  birthday TEXT,
  points_balance INTEGER NOT NULL,
  has_pin INTEGER NOT NULL
) STRICT;
CREATE INDEX members_by_change ON members (family_id, change_number);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  token_hash TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  acting_member_id TEXT REFERENCES members (id) ON DELETE CASCADE,
  expires_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_acting_member ON sessions (acting_member_id);

CREATE TABLE invites (
  code_hash TEXT PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  role TEXT NOT NULL,
  member_id TEXT REFERENCES members (id) ON DELETE CASCADE,
  created_by TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  expires_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE change_counters (
  family_id TEXT PRIMARY KEY REFERENCES families (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  change_number INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE tombstones (
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  change_number INTEGER NOT NULL,
  PRIMARY KEY (family_id, collection, record_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX tombstones_by_change ON tombstones (family_id, collection, change_number);

CREATE TABLE idempotency_keys (
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  key_hash TEXT NOT NULL,
  record_id TEXT,
  PRIMARY KEY (family_id, key_hash)
) STRICT, WITHOUT ROWID;
`;

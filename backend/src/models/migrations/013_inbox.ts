import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE inbound_emails (${RECORD_COLUMNS},
  "from" TEXT NOT NULL,
  subject TEXT NOT NULL,
  received_at TEXT NOT NULL,
  status TEXT NOT NULL,
  reason TEXT,
  notices TEXT NOT NULL,
  is_retryable INTEGER NOT NULL,
  draft_ids TEXT NOT NULL,
  member_id TEXT
) STRICT;
CREATE INDEX inbound_emails_by_change ON inbound_emails (family_id, change_number);
CREATE INDEX inbound_emails_by_status ON inbound_emails (status, family_id);
CREATE INDEX inbound_emails_by_arrival ON inbound_emails (received_at);

CREATE TABLE raw_emails (
  email_id TEXT PRIMARY KEY REFERENCES inbound_emails (id) ON DELETE CASCADE,
  content BLOB NOT NULL
) STRICT;

CREATE TABLE inbox_senders (${RECORD_COLUMNS},
  email TEXT NOT NULL,
  member_id TEXT NOT NULL,
  UNIQUE (family_id, email)
) STRICT;
CREATE INDEX inbox_senders_by_change ON inbox_senders (family_id, change_number);

CREATE TABLE suspended_inbox_addresses (
  family_id TEXT PRIMARY KEY REFERENCES families (id) ON DELETE CASCADE,
  address TEXT NOT NULL
) STRICT;
`;
